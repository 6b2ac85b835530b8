import type { CreateEventInput, EventWithVenue, UpdateEventInput } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { BackendConfig, BackendDependencies, StoreDependencies } from "../dependencies";
import { InvalidFieldError, NotFoundError, RequestError } from "../errors";
import type { EventRecord, VenueRecord } from "../models/records";
import { toVenueSummary } from "../models/venue.model";
import type { EventChange } from "../repositories/jobs.repository";
import { createRecordOnce } from "./idempotency";
import { consumeRateLimits } from "./rate-limits";
import { runUserTransaction } from "./user-transaction";
import { findPublicVenue, isPublicVenue, lockVenue } from "./venues.controller";

type PublicEvent = EventRecord & EventWithVenue;

/** An event is not found once it has ended, or while its venue is not public. */
export async function getPublicEvent(
  { dataStore, clock }: StoreDependencies,
  eventId: string,
): Promise<PublicEvent> {
  const event = await getEvent(dataStore, eventId);
  const hasEnded = event.endsAt <= clock.now().toISOString();
  const venue = hasEnded ? undefined : await findPublicVenue(dataStore, event.venueId);
  if (!venue) throw new NotFoundError("event", eventId);
  return { ...event, venue: { ...toVenueSummary(venue), phone: venue.phone } };
}

async function getEvent(repositories: Repositories, eventId: string): Promise<EventRecord> {
  const event = await repositories.events.findEvent(eventId);
  if (!event) throw new NotFoundError("event", eventId);
  return event;
}

/** Locks the event's venue, then reads the event's current state. */
async function lockEvent(
  transaction: Repositories,
  eventId: string,
): Promise<{ event: EventRecord; venue: VenueRecord }> {
  const { venueId } = await getEvent(transaction, eventId);
  const venue = await lockVenue(transaction, venueId);
  return { venue, event: await getEvent(transaction, eventId) };
}

async function authorizeAnnouncement(
  transaction: Repositories,
  config: BackendConfig,
  venue: VenueRecord,
): Promise<void> {
  if (!isPublicVenue(venue)) {
    throw new RequestError(
      "venue_not_approved",
      `venue status must be approved to publish or reschedule, received ${venue.status}`,
    );
  }
  await consumeRateLimits(transaction, config, { announcementsPerVenue: venue.id });
}

function enqueuePush(
  { jobs }: Repositories,
  { id: eventId, revision }: EventRecord,
  change: EventChange,
): Promise<void> {
  return jobs.enqueueJob({ type: "event_push", eventId, change, revision, afterSubscriptionId: 0 });
}

export function publishEvent(
  { dataStore, config }: BackendDependencies,
  userId: string,
  venueId: string,
  input: CreateEventInput,
): Promise<EventRecord> {
  return runUserTransaction(dataStore, userId, (transaction) =>
    createRecordOnce(transaction, {
      input,
      userId,
      scope: `event:${venueId}`,
      findRecord: transaction.events.findEvent,
      async createRecord(id) {
        await authorizeAnnouncement(transaction, config, await lockVenue(transaction, venueId));
        const event: EventRecord = {
          ...input,
          id,
          venueId,
          status: "scheduled",
          revision: 0,
          scheduleRevision: 0,
        };
        await transaction.events.saveEvent(event);
        await enqueuePush(transaction, event, "published");
        return event;
      },
      correctRecord: ({ id }) => editEvent(transaction, config, id, input),
    }),
  );
}

async function editEvent(
  transaction: Repositories,
  config: BackendConfig,
  eventId: string,
  changes: UpdateEventInput,
): Promise<EventRecord> {
  const { event, venue } = await lockEvent(transaction, eventId);
  if (event.status === "cancelled") {
    throw new RequestError("event_not_editable", `event with id ${eventId} is cancelled`);
  }
  const updatedEvent = { ...event, ...changes, revision: event.revision + 1 };
  if (updatedEvent.endsAt <= updatedEvent.startsAt) {
    throw new InvalidFieldError("endsAt", `must be later than startsAt ${updatedEvent.startsAt}`);
  }
  if (updatedEvent.startsAt !== event.startsAt || updatedEvent.endsAt !== event.endsAt) {
    await authorizeAnnouncement(transaction, config, venue);
    updatedEvent.scheduleRevision = updatedEvent.revision;
    await enqueuePush(transaction, updatedEvent, "rescheduled");
  }
  await transaction.events.saveEvent(updatedEvent);
  return updatedEvent;
}

export function updateEvent(
  { dataStore, config }: BackendDependencies,
  eventId: string,
  changes: UpdateEventInput,
): Promise<EventRecord> {
  return dataStore.runTransaction((transaction) =>
    editEvent(transaction, config, eventId, changes),
  );
}

export function cancelEvent(
  { dataStore }: StoreDependencies,
  eventId: string,
): Promise<EventRecord> {
  return dataStore.runTransaction(async (transaction) => {
    const { event } = await lockEvent(transaction, eventId);
    if (event.status === "cancelled") return event;
    const cancelledEvent: EventRecord = {
      ...event,
      status: "cancelled",
      revision: event.revision + 1,
    };
    await transaction.events.saveEvent(cancelledEvent);
    await enqueuePush(transaction, cancelledEvent, "cancelled");
    return cancelledEvent;
  });
}
