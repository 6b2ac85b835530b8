import type { VenueSummary } from "@decivino/validators";
import type { ReactElement, ReactNode } from "react";
import { Screen } from "@/components/kit/layout/Screen";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import type { QueryResult } from "@/runtime/query-cache/query-result";

type VenueSubscreenProps<Venue> = {
  title: string;
  query: QueryResult<Venue>;
  children: (venue: Venue) => ReactNode;
};

/** A screen below `/venue/[venueId]`, with the venue's name as its subtitle. */
export function VenueSubscreen<Venue extends VenueSummary>({
  title,
  query,
  children,
}: VenueSubscreenProps<Venue>): ReactElement {
  return (
    <Screen title={title} subtitle={query.data?.name}>
      <QueryBoundary query={query}>{children}</QueryBoundary>
    </Screen>
  );
}
