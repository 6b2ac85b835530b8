import type { EventWithVenue } from "@decivino/validators";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useSeededQuery, type SeededQuery } from "@/hooks/use-seeded-query";
import { findEventInVenues } from "@/lib/query-cache/cached-records";
import { PERSISTED_QUERIES } from "@/lib/query-cache/persisted-queries";

export function useEventQuery(eventId: string): SeededQuery<EventWithVenue> {
  const { backendClient, queryClient } = useAppRuntime();

  return useSeededQuery(
    {
      queryKey: [...PERSISTED_QUERIES.event.keyPrefix, eventId],
      queryFn: () => backendClient.events.getEvent(eventId),
    },
    findEventInVenues(queryClient, eventId),
  );
}
