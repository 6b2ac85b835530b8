import type { OperatorVenue } from "@decivino/validators";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/kit/layout/Screen";
import type { TopBarProps } from "@/components/kit/layout/TopBar";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useOperatedVenuesQuery, useOperatorVenueQuery } from "@/hooks/operator/use-operator-venue";
import { formatBranchLabel } from "@/lib/operator/branch-label";

type OperatorScreenProps = Pick<TopBarProps, "title" | "actions"> & {
  /** Follows the venue's name. */
  subject?: string;
  /** A function waits for the venue. Other content renders at once. */
  children: ReactNode | ((venue: OperatorVenue) => ReactNode);
};

/** A console screen for the route's `venueId`, with the venue's name under its title. */
export function OperatorScreen({
  subject,
  children,
  ...topBarProps
}: OperatorScreenProps): ReactElement {
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useOperatorVenueQuery(venueId);
  const { data: operatedVenues = [] } = useOperatedVenuesQuery();
  const venueLabel = venueQuery.data && formatBranchLabel(venueQuery.data, operatedVenues);

  return (
    <Screen
      {...topBarProps}
      subtitle={venueLabel && [venueLabel, subject].filter(Boolean).join(" · ")}
    >
      {typeof children === "function" ? (
        <QueryBoundary query={venueQuery}>{children}</QueryBoundary>
      ) : (
        children
      )}
    </Screen>
  );
}
