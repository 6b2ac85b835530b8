import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useCachedVenueSummary } from "@/hooks/venues/use-cached-venue-summary";
import { useVenueQuery } from "@/hooks/venues/use-venue-query";
import { VenuePhoto } from "./VenuePhoto";

type VenueCoverProps = { venue: VenueSummary };

/** Starts from the thumbnail that a list has already loaded. */
export function VenueCover({ venue }: VenueCoverProps): ReactElement {
  const summary = useCachedVenueSummary(venue.id);
  const { data: detail } = useVenueQuery(venue.id);

  return (
    <VenuePhoto
      venue={summary ?? venue}
      largePhotoUrl={detail?.photoUrl}
      style={StyleSheet.absoluteFill}
    />
  );
}
