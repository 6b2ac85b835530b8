import type { OperatorVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useOperatorEventQuery } from "@/hooks/operator/use-event-queries";
import { EventForm } from "./EventForm";

type EventCopyFormProps = { venue: OperatorVenue; templateId: string };

export function EventCopyForm({ venue, templateId }: EventCopyFormProps): ReactElement {
  return (
    <QueryBoundary query={useOperatorEventQuery(venue.id, templateId)}>
      {(template) => <EventForm venue={venue} template={template} />}
    </QueryBoundary>
  );
}
