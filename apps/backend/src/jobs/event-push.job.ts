import { formatEventPeriod } from "@decivino/common";
import { LANGUAGES, type Language } from "@decivino/validators";
import { hasEventEnded } from "../controllers/events.controller";
import { findPublicVenue, isPublicVenue, lockVenue } from "../controllers/venues.controller";
import type { DataStore } from "../data-store/data-store";
import type { BackendDependencies, PushMessage } from "../dependencies";
import { PushDeliveryError } from "../errors";
import type { EventRecord, VenueLinkRecord, VenueRecord } from "../models/records";
import type { EventPushJob } from "../repositories/jobs.repository";
import { getTranslator } from "../translator";

export const PUSH_BATCH_SIZE = 500;

const RETRY_DELAY_SECONDS = 2;
/** Long, because a timed-out batch has only one more attempt. */
const TIMEOUT_RETRY_DELAY_SECONDS = 30;

function renderPushMessage(
  { change, weekCount = 1 }: EventPushJob,
  event: EventRecord,
  venue: VenueRecord,
  language: Language,
): PushMessage {
  const period = formatEventPeriod(event, venue.timeZone, "weekdayDayMonth", language);
  const titleKey = weekCount > 1 ? "publishedWeekly" : change;
  return {
    eventId: event.id,
    language,
    title: getTranslator(language)(`push.${titleKey}`, { title: event.title }),
    body: `${venue.name} · ${period}`,
  };
}

/** Whether the job of a later change notifies every subscriber instead. */
function isSuperseded({ change, revision = 0 }: EventPushJob, event: EventRecord): boolean {
  if (event.status === "cancelled") return change !== "cancelled";
  return change === "rescheduled" && revision < event.scheduleRevision;
}

/** Returns the venue if it is public, and otherwise withholds the job until it is restored. */
async function findVenueOrWithholdJob(
  dataStore: DataStore,
  venueId: string,
  job: EventPushJob,
): Promise<VenueRecord | undefined> {
  return (
    (await findPublicVenue(dataStore, venueId)) ??
    dataStore.runTransaction(async (transaction) => {
      const venue = await lockVenue(transaction, venueId);
      if (isPublicVenue(venue)) return venue;
      await transaction.jobs.withholdJob(venueId, job);
      return undefined;
    })
  );
}

/** A subscriber is notified in the language of each device, or else in that of the account. */
async function listRecipients(
  { users, pushTokens }: DataStore,
  subscriptions: VenueLinkRecord[],
): Promise<{ userId: string; language: Language }[]> {
  const subscribers = await users.listUsers(subscriptions.map(({ userId }) => userId));
  const accounts = subscribers
    .filter(({ notificationsEnabled }) => notificationsEnabled)
    .map(({ id, language }) => ({ userId: id, language }));
  const devices = await pushTokens.listByUsers(accounts.map(({ userId }) => userId));
  const deviceUserIds = new Set(devices.map(({ userId }) => userId));
  return [...devices, ...accounts.filter(({ userId }) => !deviceUserIds.has(userId))];
}

/** Enqueues jobs for only the failed subscriptions: a retry of `job` would notify the others again. */
async function retryFailures(
  { dataStore, logger }: BackendDependencies,
  job: EventPushJob,
  subscriptions: VenueLinkRecord[],
  error: PushDeliveryError,
): Promise<void> {
  async function enqueueRetry(userIds: string[], hasTimedOut: boolean): Promise<void> {
    if (userIds.length === 0) return;
    const undeliveredSubscriptionIds = subscriptions
      .filter(({ userId }) => userIds.includes(userId))
      .map(({ id }) => id);
    logger.warn({ error, job }, "job failed and will be retried");
    await dataStore.jobs.enqueueJob(
      { ...job, undeliveredSubscriptionIds, hasTimedOut: hasTimedOut || job.hasTimedOut },
      { delaySeconds: hasTimedOut ? TIMEOUT_RETRY_DELAY_SECONDS : RETRY_DELAY_SECONDS },
    );
  }

  await enqueueRetry(error.undeliveredUserIds, false);
  if (!job.hasTimedOut) await enqueueRetry(error.unconfirmedUserIds, true);
  else if (error.unconfirmedUserIds.length > 0) {
    logger.error({ error, job }, "job timed out twice and will not be retried");
  }
}

/** Enqueues the next batch of subscribers, so that it does not wait, and notifies this batch. */
export async function sendEventPushBatch(
  dependencies: BackendDependencies,
  job: EventPushJob,
): Promise<void> {
  const { dataStore, clock, pushSender } = dependencies;
  const { eventId, revision = 0, afterSubscriptionId, undeliveredSubscriptionIds } = job;
  // A notice of an earlier change that is still being sent could otherwise arrive last.
  const activeJobs = revision > 0 ? await dataStore.jobs.listActivePushJobs() : [];
  if (activeJobs.some((other) => other.eventId === eventId && (other.revision ?? 0) < revision)) {
    return dataStore.jobs.enqueueJob(job, { delaySeconds: RETRY_DELAY_SECONDS });
  }

  // Read for every batch, so that a late retry cannot announce what is no longer true.
  const event = await dataStore.events.findEvent(eventId);
  if (!event || hasEventEnded(event, clock.now()) || isSuperseded(job, event)) return;
  const venue = await findVenueOrWithholdJob(dataStore, event.venueId, job);
  if (!venue) return;

  const batch = await dataStore.subscriptions.listBatch(
    venue.id,
    afterSubscriptionId,
    PUSH_BATCH_SIZE,
  );
  const lastOfFullBatch = batch[PUSH_BATCH_SIZE - 1];
  if (lastOfFullBatch && !undeliveredSubscriptionIds) {
    await dataStore.jobs.enqueueJob(
      { ...job, afterSubscriptionId: lastOfFullBatch.id },
      { uniqueKey: JSON.stringify(job) },
    );
  }

  const subscriptions = batch.filter(({ id }) => undeliveredSubscriptionIds?.includes(id) ?? true);
  const recipients = await listRecipients(dataStore, subscriptions);
  await Promise.all(
    (job.language ? [job.language] : LANGUAGES).map(async (language) => {
      const matches = recipients.filter((recipient) => recipient.language === language);
      const userIds = [...new Set(matches.map(({ userId }) => userId))];
      if (userIds.length === 0) return;
      try {
        await pushSender.send(userIds, renderPushMessage(job, event, venue, language));
      } catch (cause) {
        const error =
          cause instanceof PushDeliveryError ? cause : new PushDeliveryError(userIds, [], cause);
        // When a retry reaches nobody, the queue repeats it with backoff.
        if (job.language && error.undeliveredUserIds.length === userIds.length) throw error;
        await retryFailures(dependencies, { ...job, language }, subscriptions, error);
      }
    }),
  );
}
