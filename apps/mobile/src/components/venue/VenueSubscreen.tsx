import type { VenueDetail } from "@decivino/validators";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/layout/Screen";
import { QueryBoundary } from "@/components/status/QueryBoundary";
import { useVenueQuery } from "@/hooks/venues/use-venue-query";

type VenueSubscreenProps = { title: string; children: (venue: VenueDetail) => ReactNode };

/** A screen below `/venue/[venueId]`, with the venue's name as its subtitle. */
export function VenueSubscreen({ title, children }: VenueSubscreenProps): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useVenueQuery(venueId);

  return (
    <Screen title={title} subtitle={venueQuery.data?.name}>
      <QueryBoundary query={venueQuery}>{children}</QueryBoundary>
    </Screen>
  );
}
