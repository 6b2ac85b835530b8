import { getSessionExpiryCutoff } from "../controllers/sessions.controller";
import type { StoreDependencies } from "../dependencies";

export async function purgeExpiredRecords({ dataStore, clock }: StoreDependencies): Promise<void> {
  const now = clock.now();
  await dataStore.signInCodes.deleteExpired(now);
  await dataStore.rateLimits.deleteExpired(now);
  await dataStore.sessions.deleteUnusedSince(getSessionExpiryCutoff(now));
}
