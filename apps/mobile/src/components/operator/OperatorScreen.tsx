import type { OperatorVenue } from "@decivino/validators";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/kit/layout/Screen";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useOperatedVenuesQuery, useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { formatBranchLabel } from "@/lib/operator/branch-label";

type OperatorScreenProps = {
  title: string;
  /** A function waits for the venue. Other content renders at once. */
  children: ReactNode | ((venue: OperatorVenue) => ReactNode);
};

/** A console screen for the route's `venueId`, with the venue's name under its title. */
export function OperatorScreen({ title, children }: OperatorScreenProps): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useOperatorVenueQuery(venueId);
  const { data: operatedVenues = [] } = useOperatedVenuesQuery();

  return (
    <Screen
      title={title}
      subtitle={venueQuery.data && formatBranchLabel(venueQuery.data, operatedVenues)}
    >
      {typeof children === "function" ? (
        <QueryBoundary query={venueQuery}>{children}</QueryBoundary>
      ) : (
        children
      )}
    </Screen>
  );
}
