import { formatEventPeriod } from "@decivino/common";
import { LANGUAGES, type EventWithVenue, type Language } from "@decivino/validators";
import { findPublicEvent } from "../controllers/events.controller";
import type { BackendDependencies, PushMessage } from "../dependencies";
import { PushDeliveryError } from "../errors";
import type { EventChange, EventPushJob } from "../repositories/jobs.repository";
import { getTranslator } from "../translator";

export const PUSH_BATCH_SIZE = 500;

function renderPushMessage(
  event: EventWithVenue,
  change: EventChange,
  language: Language,
): PushMessage {
  const period = formatEventPeriod(event, event.venue.timeZone, "weekdayDayMonth", language);
  return {
    eventId: event.id,
    title: getTranslator(language)(`push.${change}`, { title: event.title }),
    body: `${event.venue.name} · ${period}`,
  };
}

/** Notifies one batch of subscribers, and returns the job for the next batch if there is one. */
export async function sendEventPushBatch(
  dependencies: BackendDependencies,
  job: EventPushJob,
): Promise<EventPushJob | undefined> {
  const { dataStore, pushSender } = dependencies;
  // Read for every batch, so that a late retry cannot announce a cancelled or finished event.
  const event = await findPublicEvent(dependencies, job.eventId);
  if (!event || (event.status === "cancelled" && job.change !== "cancelled")) return undefined;

  const { afterSubscriptionId, undeliveredSubscriptionIds } = job;
  const batch = await dataStore.subscriptions.listBatch(
    event.venueId,
    afterSubscriptionId,
    PUSH_BATCH_SIZE,
  );
  const subscriptions = batch.filter(({ id }) => undeliveredSubscriptionIds?.includes(id) ?? true);
  const subscribers = await dataStore.users.listUsers(subscriptions.map(({ userId }) => userId));
  const failures: PushDeliveryError[] = [];
  await Promise.all(
    LANGUAGES.map(async (language) => {
      const userIds = subscribers
        .filter((user) => user.notificationsEnabled && user.language === language)
        .map(({ id }) => id);
      if (userIds.length === 0) return;
      try {
        await pushSender.send(userIds, renderPushMessage(event, job.change, language));
      } catch (error) {
        failures.push(
          error instanceof PushDeliveryError ? error : new PushDeliveryError(userIds, error),
        );
      }
    }),
  );

  const [firstFailure] = failures;
  if (firstFailure) {
    const failedUserIds = new Set(failures.flatMap((failure) => failure.undeliveredUserIds));
    const failedIds = subscriptions
      .filter(({ userId }) => failedUserIds.has(userId))
      .map(({ id }) => id);
    if (failedIds.length === subscriptions.length) throw firstFailure;
    // A retry of this job would notify the other subscribers a second time.
    await dataStore.jobs.enqueueJob({ ...job, undeliveredSubscriptionIds: failedIds });
  }

  const lastOfFullBatch = subscriptions[PUSH_BATCH_SIZE - 1];
  return lastOfFullBatch && { ...job, afterSubscriptionId: lastOfFullBatch.id };
}
