/** @jsxImportSource hono/jsx */
import { AMENITIES, type VenueDetail } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

export function VenueAmenities({ amenities }: Pick<VenueDetail, "amenities">): JSX.Element | null {
  const { t } = usePageRequest();
  const knownAmenities = AMENITIES.filter((amenity) => amenities[amenity] !== undefined);
  if (knownAmenities.length === 0) return null;

  return (
    <section>
      <h2>{t("venue.amenities.title")}</h2>
      <ul class="tags">
        {knownAmenities.map((amenity) => (
          <li class={amenities[amenity] ? "tag positive" : "tag"}>
            {t(`venue.amenities.${amenity}.${amenities[amenity] ? "yes" : "no"}`)}
          </li>
        ))}
      </ul>
    </section>
  );
}
