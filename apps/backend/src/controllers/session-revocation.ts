import type { StoreDependencies } from "../dependencies";

/** `tokenDigest` is the token's SHA-256 hash in hexadecimal. An unknown session counts as revoked. */
export async function revokeSessionByDigest(
  { dataStore }: StoreDependencies,
  tokenDigest: string,
): Promise<void> {
  const tokenHash = Buffer.from(tokenDigest, "hex").toString("base64url");
  const session = await dataStore.sessions.findSession(tokenHash);
  if (!session) return;
  await dataStore.runTransaction(async ({ users, sessions }) => {
    // The lock orders this after a push token registration that is in progress.
    await users.lockUser(session.user.id);
    await sessions.deleteSession(tokenHash);
  });
}
