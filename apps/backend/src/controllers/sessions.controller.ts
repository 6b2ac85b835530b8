import { hash, randomBytes } from "node:crypto";
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { Language, PushToken, Session, User } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { RequestError } from "../errors";
import { createUserRecord } from "../models/user.model";
import { loadOperatedVenues } from "./teams.controller";
import { runUserTransaction } from "./user-transaction";

const TOKEN_BYTE_COUNT = 32;
const IDLE_TIMEOUT_MS = 90 * MILLISECONDS_PER_DAY;

/** `lastUsedAt` is written at most this often, so that most reads cause no write. */
const LAST_USED_RESOLUTION_MS = 60 * MILLISECONDS_PER_MINUTE;

export type ActiveSession = { tokenHash: string; user: User };

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

/** A session last used at or before the returned time has expired. */
export function getSessionExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - IDLE_TIMEOUT_MS);
}

/** Creates the member on first use. The caller has established that the client owns `email`. */
export async function createSession(
  repositories: Repositories,
  { email, language }: { email: string; language: Language },
  now: Date,
): Promise<Session> {
  const user = await repositories.users.findOrInsertUser(createUserRecord(email, language, now));
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  await repositories.sessions.insertSession({
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: now.toISOString(),
    lastUsedAt: now.toISOString(),
  });
  return { token, user: await loadOperatedVenues(repositories, user) };
}

export async function authenticateToken(
  { dataStore, clock }: StoreDependencies,
  token: string,
): Promise<ActiveSession | undefined> {
  const tokenHash = hashToken(token);
  const session = await dataStore.sessions.findSession(tokenHash);
  if (!session) return undefined;

  const now = clock.now();
  const idleTimeMs = now.getTime() - Date.parse(session.lastUsedAt);
  if (idleTimeMs >= IDLE_TIMEOUT_MS) return undefined;
  if (idleTimeMs >= LAST_USED_RESOLUTION_MS) await dataStore.sessions.markUsed(tokenHash, now);
  return { tokenHash, user: session.user };
}

/** An unknown session counts as revoked. */
export async function revokeSession(
  { dataStore }: StoreDependencies,
  tokenHash: string,
): Promise<void> {
  const session = await dataStore.sessions.findSession(tokenHash);
  if (!session) return;

  await dataStore.runTransaction(async ({ users, sessions }) => {
    // The lock orders this after a push token registration that is in progress.
    await users.lockUser(session.user.id);
    await sessions.deleteSession(tokenHash);
  });
}

export function registerPushToken(
  { dataStore }: StoreDependencies,
  { user, tokenHash }: ActiveSession,
  pushToken: PushToken,
): Promise<void> {
  return runUserTransaction(dataStore, user.id, async ({ sessions, pushTokens }) => {
    if (!(await sessions.findSession(tokenHash))) {
      throw new RequestError("unauthenticated", "the session has been revoked");
    }
    const language = pushToken.language ?? null;
    await pushTokens.saveToken({ ...pushToken, language, sessionTokenHash: tokenHash });
  });
}
