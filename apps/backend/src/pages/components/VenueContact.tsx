/** @jsxImportSource hono/jsx */
import type { VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type VenueContactProps = { venue: VenueDetail };

export function VenueContact({
  venue: { phone, formattedPhone, website },
}: VenueContactProps): JSX.Element | null {
  const { t } = usePageRequest();
  if (!phone && !website) return null;

  return (
    <section>
      <h2>{t("legal.documents.contact.title")}</h2>
      <dl class="facts">
        {phone && (
          <div>
            <dt>{t("pages.venue.phone")}</dt>
            <dd>
              <a class="link" href={`tel:${phone}`}>
                {formattedPhone}
              </a>
            </dd>
          </div>
        )}
        {website && (
          <div>
            <dt>{t("pages.venue.website")}</dt>
            <dd>
              <a class="link" href={website} rel="nofollow ugc">
                {website.replace(/^https?:\/\/(www\.)?|\/$/g, "")}
              </a>
            </dd>
          </div>
        )}
      </dl>
    </section>
  );
}
