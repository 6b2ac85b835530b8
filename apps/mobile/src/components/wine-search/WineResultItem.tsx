import { formatDistance } from "@decivino/common";
import type { ReactElement } from "react";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { VenueStatusLine } from "@/components/wine/VenueStatusLine";
import type { RowCriteria, WineResult } from "@/lib/wine-search/wine-results";
import { useLanguage } from "@/stores/preferences-store";
import { VenueGroupHeading } from "./VenueGroupHeading";
import { WineResultRow } from "./WineResultRow";

type WineResultItemProps = RowCriteria & { result: WineResult };

export function WineResultItem({ result, sort, maxPriceMinor }: WineResultItemProps): ReactElement {
  const { venue, wines, distanceKm } = result;
  const distance = formatDistance(distanceKm, useLanguage());
  const isGroup = sort === "distance";

  return (
    <SurfaceCard isPadded={false}>
      {isGroup && (
        <VenueGroupHeading result={result}>
          <VenueStatusLine venue={venue} label={distance} />
        </VenueGroupHeading>
      )}
      {wines.map((wine, index) => (
        // The list recycles items, and an index lets it reuse their rows.
        <WineResultRow key={index} wine={wine} sort={sort} maxPriceMinor={maxPriceMinor}>
          {!isGroup && <VenueStatusLine venue={venue} label={`${venue.name} · ${distance}`} />}
        </WineResultRow>
      ))}
    </SurfaceCard>
  );
}
