import type { SessionRecord } from "@decivino/backend/models/records";
import { toUser } from "@decivino/backend/models/user.model";
import type { PushTokenRepository } from "@decivino/backend/repositories/push-tokens.repository";
import type { SessionRepository } from "@decivino/backend/repositories/sessions.repository";
import type { SignInCodeRepository } from "@decivino/backend/repositories/sign-in-codes.repository";
import type { UserRepository } from "@decivino/backend/repositories/users.repository";
import type {
  VenueLinkRepository,
  VenueLinkTableName,
} from "@decivino/backend/repositories/venue-links.repository";
import { createAsyncRepository } from "./async-repository";
import { paginateChronologically, sortRows } from "./memory-pagination";
import type { OpenTable } from "./memory-tables";

/** The tables, besides sessions, whose rows are deleted with their user. */
const USER_OWNED_TABLES = [
  "blocks",
  "claims",
  "digests",
  "favourites",
  "idempotencyKeys",
  "notices",
  "operators",
  "ratings",
  "ratingTombstones",
  "reports",
  "subscriptions",
] as const;

function deleteSessions(openTable: OpenTable, sessions: Pick<SessionRecord, "tokenHash">[]): void {
  const tokenHashes = sessions.map(({ tokenHash }) => tokenHash);
  openTable("sessions").deleteRows({ tokenHash: tokenHashes });
  openTable("pushTokens").deleteRows({ sessionTokenHash: tokenHashes });
}

export function createUserRepository(openTable: OpenTable): UserRepository {
  const users = openTable("users");

  return createAsyncRepository({
    findByEmail: (email) => users.findRow({ email }),
    listUsers: (ids) => users.listRows({ id: ids }),
    listSuspendedPage: (cursor) =>
      paginateChronologically(users.listRows({ suspended: true }), "desc", cursor),
    lockUser: (id) => users.findRow({ id }),
    findOrInsertUser(user) {
      const storedUser = users.findRow({ email: user.email });
      if (!storedUser) users.insertRow(user);
      return storedUser ?? user;
    },
    updateUser(id, changes) {
      users.updateRows({ id }, changes);
      return users.findRow({ id });
    },
    deleteUser(userId) {
      const ratings = openTable("ratings");
      const ratingIds = ratings.listRows({ userId }).map(({ id }) => id);
      openTable("reports").deleteRows({ targetId: ratingIds });
      ratings.updateRows({ replyAuthorId: userId }, { replyAuthorId: null });
      openTable("blocks").deleteRows({ blockedUserId: userId });
      openTable("invitations").deleteRows({ inviterId: userId });
      deleteSessions(openTable, openTable("sessions").listRows({ userId }));
      for (const tableName of USER_OWNED_TABLES) openTable(tableName).deleteRows({ userId });
      users.deleteRows({ id: userId });
    },
  });
}

export function createSessionRepository(openTable: OpenTable): SessionRepository {
  const sessions = openTable("sessions");

  return createAsyncRepository({
    findSession(tokenHash) {
      const session = sessions.findRow({ tokenHash });
      const user = session && openTable("users").findRow({ id: session.userId });
      if (!session || !user) return undefined;
      const operatorLinks = openTable("operators").listRows({ userId: user.id });
      const operatedVenueIds = operatorLinks.map(({ venueId }) => venueId);
      return { user: toUser(user, operatedVenueIds), lastUsedAt: session.lastUsedAt };
    },
    listByUser: (userId) => sessions.listRows({ userId }),
    insertSession: sessions.insertRow,
    markUsed: (tokenHash, now) =>
      sessions.updateRows({ tokenHash }, { lastUsedAt: now.toISOString() }),
    deleteSession: (tokenHash) => deleteSessions(openTable, [{ tokenHash }]),
    deleteUnusedSince: (cutoff) =>
      deleteSessions(
        openTable,
        sessions.listRows().filter(({ lastUsedAt }) => lastUsedAt <= cutoff.toISOString()),
      ),
  });
}

export function createPushTokenRepository(openTable: OpenTable): PushTokenRepository {
  const pushTokens = openTable("pushTokens");

  return createAsyncRepository({
    listByUsers: (userIds) =>
      openTable("sessions")
        .listRows({ userId: userIds })
        .flatMap(({ userId, tokenHash }) => {
          const user = openTable("users").findRow({ id: userId });
          const pushToken = pushTokens.findRow({ sessionTokenHash: tokenHash });
          if (!user || !pushToken) return [];
          const { token, platform, language } = pushToken;
          return { userId, token, platform, language: language ?? user.language };
        }),
    saveToken(pushToken) {
      pushTokens.deleteRows({ sessionTokenHash: pushToken.sessionTokenHash });
      pushTokens.replaceRows({ token: pushToken.token }, pushToken);
    },
    deleteTokens: (tokens) => pushTokens.deleteRows({ token: tokens }),
  });
}

export function createSignInCodeRepository(openTable: OpenTable): SignInCodeRepository {
  const codes = openTable("signInCodes");

  return createAsyncRepository({
    lockCode: (emailHash) => codes.findRow({ emailHash }),
    saveCode: (code) => codes.replaceRows({ emailHash: code.emailHash }, code),
    deleteCode: (emailHash) => codes.deleteRows({ emailHash }),
    deleteExpired: (now) => codes.deleteRows(({ expiresAt }) => expiresAt <= now.toISOString()),
  });
}

export function createVenueLinkRepository(
  openTable: OpenTable,
  tableName: VenueLinkTableName,
): VenueLinkRepository {
  const links = openTable(tableName);

  return createAsyncRepository({
    listByUser: (userId) => sortRows(links.listRows({ userId }), ({ id }) => [id], "desc"),
    listBatch: (venueId, afterId, limit) =>
      sortRows(links.listRows({ venueId }), ({ id }) => [id])
        .filter(({ id }) => id > afterId)
        .slice(0, limit),
    countByVenue: (venueId) => links.listRows({ venueId }).length,
    countNotifiable(venueId) {
      const tokenHash = openTable("pushTokens")
        .listRows()
        .map((token) => token.sessionTokenHash);
      return links
        .listRows({ venueId })
        .filter(({ userId }) => openTable("sessions").findRow({ userId, tokenHash }))
        .filter(({ userId: id }) => openTable("users").findRow({ id, notificationsEnabled: true }))
        .length;
    },
    addLink(link) {
      if (links.findRow({ userId: link.userId, venueId: link.venueId })) return;
      links.insertRow({ ...link, id: Math.max(0, ...links.listRows().map(({ id }) => id)) + 1 });
    },
    removeLink: (userId, venueId) => links.deleteRows({ userId, venueId }),
  });
}
