import type { WithDistance } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { VenueCard } from "@/components/venue/VenueCard";
import { getPlannedInstant } from "@/lib/discovery/open-filter";
import { useOpenFilter } from "@/stores/search-store";

type NearbyVenueCardProps = WithDistance<VenueSummary> & { isCompact?: boolean };

/** Under "Open at…", the card's status describes the planned time. */
export function NearbyVenueCard({ item, ...cardProps }: NearbyVenueCardProps): ReactElement {
  const statusInstant = getPlannedInstant(useOpenFilter(), item.timeZone);
  return <VenueCard venue={item} statusInstant={statusInstant} {...cardProps} />;
}
