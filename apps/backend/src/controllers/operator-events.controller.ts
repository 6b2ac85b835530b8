import { LIMITS, type CreateEventInput, type UpdateEventInput } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { BackendConfig, BackendDependencies } from "../dependencies";
import { InvalidFieldError, RequestError } from "../errors";
import { addWeeks } from "../models/event.model";
import type { EventRecord, VenueRecord } from "../models/records";
import type { EventPushJob } from "../repositories/jobs.repository";
import { getEvent } from "./events.controller";
import { createRecordOnce } from "./idempotency";
import { computeKeyedHash } from "./keyed-hash";
import { saveNextEvents } from "./next-events";
import { consumeRateLimits } from "./rate-limits";
import { runUserTransaction } from "./user-transaction";
import { isPublicVenue, lockVenue } from "./venues.controller";

/** A transaction that holds the lock of `venue`. */
type VenueScope = { transaction: Repositories; config: BackendConfig; venue: VenueRecord };

async function authorizeAnnouncement({ transaction, config, venue }: VenueScope): Promise<void> {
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
  notice: Pick<EventPushJob, "change" | "weekCount">,
): Promise<void> {
  return jobs.enqueueJob({
    type: "event_push",
    eventId,
    revision,
    afterSubscriptionId: 0,
    ...notice,
  });
}

async function editEvent(
  scope: VenueScope,
  event: EventRecord,
  changes: UpdateEventInput,
): Promise<EventRecord> {
  if (event.status === "cancelled") {
    throw new RequestError("event_not_editable", `event with id ${event.id} is cancelled`);
  }
  const updatedEvent = { ...event, ...changes, revision: event.revision + 1 };
  if (updatedEvent.endsAt <= updatedEvent.startsAt) {
    throw new InvalidFieldError("endsAt", `must be later than startsAt ${updatedEvent.startsAt}`);
  }
  if (updatedEvent.startsAt !== event.startsAt || updatedEvent.endsAt !== event.endsAt) {
    await authorizeAnnouncement(scope);
    updatedEvent.scheduleRevision = updatedEvent.revision;
    await enqueuePush(scope.transaction, updatedEvent, { change: "rescheduled" });
  }
  await scope.transaction.events.saveEvent(updatedEvent);
  return updatedEvent;
}

/** A repeated request derives the same IDs. The key stops a client from taking one in advance. */
function deriveRepetitionId(config: BackendConfig, eventId: string, weekIndex: number): string {
  return Buffer.from(computeKeyedHash(config, `${eventId} ${weekIndex}`), "base64url")
    .toString("hex", 0, 16)
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** Saves the weekly copies of `event`, and cancels those that a correction has removed. */
async function saveRepetitions(
  { transaction: { events }, config, venue }: VenueScope,
  event: EventRecord,
  weekCount: number,
): Promise<void> {
  for (let weekIndex = 1; weekIndex < LIMITS.eventWeekCount; weekIndex++) {
    const id = deriveRepetitionId(config, event.id, weekIndex);
    const storedCopy = await events.findEvent(id);
    if (!storedCopy && weekIndex >= weekCount) return;
    await events.saveEvent({
      ...event,
      ...addWeeks(event, weekIndex, venue.timeZone),
      id,
      status: weekIndex < weekCount ? "scheduled" : "cancelled",
      revision: storedCopy ? storedCopy.revision + 1 : 0,
    });
  }
}

/** Returns the first event of a weekly series, which is the only one that notifies subscribers. */
export function publishEvent(
  { dataStore, clock, config }: BackendDependencies,
  userId: string,
  venueId: string,
  input: CreateEventInput,
): Promise<EventRecord> {
  const { weekCount = 1, ...fields } = input;
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const scope = { transaction, config, venue: await lockVenue(transaction, venueId) };

    async function completeSeries(event: EventRecord): Promise<EventRecord> {
      await saveRepetitions(scope, event, weekCount);
      const { length: eventCount } = await transaction.events.listByVenues([venueId], clock.now());
      if (eventCount > LIMITS.upcomingEventsPerVenue) {
        const message = `a venue can have ${LIMITS.upcomingEventsPerVenue} upcoming events, not ${eventCount}`;
        throw new RequestError("event_limit_reached", message);
      }
      await saveNextEvents(transaction, [scope.venue], clock.now());
      return event;
    }

    return createRecordOnce(transaction, {
      input,
      userId,
      scope: `event:${venueId}`,
      findRecord: transaction.events.findEvent,
      async createRecord(id) {
        await authorizeAnnouncement(scope);
        const event: EventRecord = {
          ...fields,
          id,
          venueId,
          status: "scheduled",
          revision: 0,
          scheduleRevision: 0,
        };
        await transaction.events.saveEvent(event);
        await enqueuePush(transaction, event, { change: "published", weekCount });
        return completeSeries(event);
      },
      correctRecord: async (event) => completeSeries(await editEvent(scope, event, fields)),
    });
  });
}

/** Locks the event's venue, and passes the event's current state to `operation`. */
function changeEvent(
  { dataStore, clock, config }: BackendDependencies,
  eventId: string,
  operation: (scope: VenueScope, event: EventRecord) => Promise<EventRecord>,
): Promise<EventRecord> {
  return dataStore.runTransaction(async (transaction) => {
    const venue = await lockVenue(transaction, (await getEvent(transaction, eventId)).venueId);
    const event = await getEvent(transaction, eventId);
    const changedEvent = await operation({ transaction, config, venue }, event);
    await saveNextEvents(transaction, [venue], clock.now());
    return changedEvent;
  });
}

export function updateEvent(
  dependencies: BackendDependencies,
  eventId: string,
  changes: UpdateEventInput,
): Promise<EventRecord> {
  return changeEvent(dependencies, eventId, (scope, event) => editEvent(scope, event, changes));
}

export function cancelEvent(
  dependencies: BackendDependencies,
  eventId: string,
): Promise<EventRecord> {
  return changeEvent(dependencies, eventId, async ({ transaction }, event) => {
    if (event.status === "cancelled") return event;
    const cancelledEvent: EventRecord = {
      ...event,
      status: "cancelled",
      revision: event.revision + 1,
    };
    await transaction.events.saveEvent(cancelledEvent);
    await enqueuePush(transaction, cancelledEvent, { change: "cancelled" });
    return cancelledEvent;
  });
}
