import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import { CONFIRMATION_PERIOD_DAYS } from "@decivino/validators";
import { enqueueNotice } from "../controllers/notices";
import type { DataStore } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import type { DigestKind, Notice } from "../models/notice.model";

export const DIGEST_CHECK_INTERVAL_MS = 10 * MILLISECONDS_PER_MINUTE;

const MIN_INTERVAL_MS_BY_KIND: Record<DigestKind, number> = {
  // The next check after this interval is still within the hour.
  adminDigest: 50 * MILLISECONDS_PER_MINUTE,
  operatorDigest: MILLISECONDS_PER_DAY,
};

/** Older ratings and reports are not news, even in an operator's first digest. */
const MAX_ACTIVITY_AGE_MS = 7 * MILLISECONDS_PER_DAY;
const OPERATOR_BATCH_SIZE = 500;

function subtractDuration(now: Date, durationMs: number): string {
  return new Date(now.getTime() - durationMs).toISOString();
}

/** Queues nothing when another process has just queued this user's digest. */
function enqueueDigest(
  dataStore: DataStore,
  userId: string,
  digest: Notice & { kind: DigestKind },
  now: Date,
): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    if (!(await transaction.users.lockUser(userId))) return;
    const record = { userId, kind: digest.kind, sentAt: now.toISOString() };
    const sentBefore = subtractDuration(now, MIN_INTERVAL_MS_BY_KIND[digest.kind]);
    if (await transaction.digests.markSent(record, sentBefore)) {
      await enqueueNotice(transaction, userId, digest, now);
    }
  });
}

async function enqueueAdminDigests(dataStore: DataStore, now: Date): Promise<void> {
  const sentBefore = subtractDuration(now, MIN_INTERVAL_MS_BY_KIND.adminDigest);
  for (const userId of await dataStore.digests.listUninformedAdminIds(sentBefore)) {
    const claimCount = await dataStore.claims.countPending();
    const reportCount = await dataStore.reports.countGroups();
    await enqueueDigest(dataStore, userId, { kind: "adminDigest", claimCount, reportCount }, now);
  }
}

export async function enqueueDueDigests({ dataStore, clock }: StoreDependencies): Promise<void> {
  const now = clock.now();
  await enqueueAdminDigests(dataStore, now);

  const activity = await dataStore.digests.listOperatorActivity({
    sentBefore: subtractDuration(now, MIN_INTERVAL_MS_BY_KIND.operatorDigest),
    createdAfter: subtractDuration(now, MAX_ACTIVITY_AGE_MS),
    now: now.toISOString(),
    confirmationPeriodMs: CONFIRMATION_PERIOD_DAYS * MILLISECONDS_PER_DAY,
    userLimit: OPERATOR_BATCH_SIZE,
  });
  for (const { userId, venues } of activity) {
    await enqueueDigest(dataStore, userId, { kind: "operatorDigest", venues }, now);
  }
  if (activity.length === OPERATOR_BATCH_SIZE) await dataStore.jobs.enqueueJob({ type: "digest" });
}
