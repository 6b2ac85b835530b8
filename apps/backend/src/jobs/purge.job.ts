import { getSessionExpiryCutoff } from "../controllers/sessions.controller";
import type { StoreDependencies } from "../dependencies";
import { EXPIRED_INVITATION_RETENTION_MS } from "../models/invitation.model";
import { UNSENT_NOTICE_RETENTION_MS } from "../models/notice.model";

export async function purgeExpiredRecords({ dataStore, clock }: StoreDependencies): Promise<void> {
  const now = clock.now();
  await dataStore.signInCodes.deleteExpired(now);
  await dataStore.rateLimits.deleteExpired(now);
  await dataStore.sessions.deleteUnusedSince(getSessionExpiryCutoff(now));
  await dataStore.invitations.deleteExpiredBefore(
    new Date(now.getTime() - EXPIRED_INVITATION_RETENTION_MS),
  );
  await dataStore.notices.deleteCreatedBefore(new Date(now.getTime() - UNSENT_NOTICE_RETENTION_MS));
}
