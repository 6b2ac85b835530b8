/** @jsxImportSource hono/jsx */
import type { Coordinates } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type VenueActionsProps = { position: Coordinates; phone: string | null };

export function VenueActions({ position: { lat, lng }, phone }: VenueActionsProps): JSX.Element {
  const { t } = usePageRequest();

  return (
    <div class="actions">
      {phone && (
        <a class="button outlined" href={`tel:${phone}`}>
          {t("venue.call")}
        </a>
      )}
      <a
        class="button outlined"
        href={`https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`}
      >
        {t("venue.navigate")}
      </a>
    </div>
  );
}
