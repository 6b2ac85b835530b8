import type { OperatorVenue, VenueEvent } from "@decivino/validators";
import type { ReactElement } from "react";
import { PagedList } from "@/components/kit/layout/PagedList";
import { NotFoundMessage } from "@/components/kit/status/NotFoundMessage";
import { usePastEventsQuery } from "@/hooks/operator/use-event-queries";
import { OperatorEventCard } from "./OperatorEventCard";

type PastEventListProps = { venue: OperatorVenue; latestEvents: VenueEvent[] };

export function PastEventList({ venue, latestEvents }: PastEventListProps): ReactElement {
  return (
    <PagedList
      query={usePastEventsQuery(venue.id, latestEvents)}
      renderItem={({ item }) => <OperatorEventCard event={item} timeZone={venue.timeZone} />}
      emptyMessage={<NotFoundMessage />}
    />
  );
}
