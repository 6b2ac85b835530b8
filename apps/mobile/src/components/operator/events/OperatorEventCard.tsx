import type { VenueEvent } from "@decivino/validators";
import type { ReactElement } from "react";
import { EventRow } from "@/components/event/EventRow";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";

type OperatorEventCardProps = { event: VenueEvent; timeZone: string };

export function OperatorEventCard({ event, timeZone }: OperatorEventCardProps): ReactElement {
  return (
    <SurfaceCard isPadded={false}>
      <EventRow
        event={event}
        timeZone={timeZone}
        href={`/operator/${event.venueId}/events/${event.id}`}
      />
    </SurfaceCard>
  );
}
