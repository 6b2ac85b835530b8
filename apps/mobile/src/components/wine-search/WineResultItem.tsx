import { formatDistance } from "@decivino/common";
import type { ReactElement } from "react";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { VenueStatusLine } from "@/components/wine/VenueStatusLine";
import type { WineCriteria, WineResult } from "@/lib/wine-search/wine-results";
import { useLanguage } from "@/stores/preferences-store";
import { VenueGroupHeading } from "./VenueGroupHeading";
import { WineResultRow } from "./WineResultRow";

type WineResultItemProps = { result: WineResult; criteria: WineCriteria };

export function WineResultItem({ result, criteria }: WineResultItemProps): ReactElement {
  const { venue, wines, distanceKm } = result;
  const distance = formatDistance(distanceKm, useLanguage());
  const isGroup = criteria.sort === "distance";

  return (
    <SurfaceCard isPadded={false}>
      {isGroup && (
        <VenueGroupHeading result={result}>
          <VenueStatusLine venue={venue} label={distance} />
        </VenueGroupHeading>
      )}
      {wines.map((wine, index) => (
        // The list recycles items, and an index lets it reuse their rows.
        <WineResultRow key={index} wine={wine} criteria={criteria}>
          {!isGroup && <VenueStatusLine venue={venue} label={`${venue.name} · ${distance}`} />}
        </WineResultRow>
      ))}
    </SurfaceCard>
  );
}
