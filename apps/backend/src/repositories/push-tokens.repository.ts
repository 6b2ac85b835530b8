import type { Language, PushToken } from "@decivino/validators";
import type { Database } from "../database/tables";
import type { PushTokenRecord } from "../models/records";
import { matchAnyValue } from "./conditions";

/** `language` is the account's if the device named none. */
export type UserPushToken = PushToken & { userId: string; language: Language };

export type PushTokenRepository = {
  listByUsers: (userIds: string[]) => Promise<UserPushToken[]>;
  /** Replaces the session's previous token, and takes the token from any other session. */
  saveToken: (pushToken: PushTokenRecord) => Promise<void>;
  deleteTokens: (tokens: string[]) => Promise<void>;
};

export function createPushTokenRepository(database: Database): PushTokenRepository {
  return {
    listByUsers: (userIds) =>
      database
        .selectFrom("pushTokens")
        .innerJoin("sessions", "sessions.tokenHash", "pushTokens.sessionTokenHash")
        .innerJoin("users", "users.id", "sessions.userId")
        .select(["userId", "token", "platform"])
        .select(({ fn }) => fn.coalesce("pushTokens.language", "users.language").as("language"))
        .where(matchAnyValue("userId", userIds))
        .execute(),

    async saveToken({ token, ...fields }) {
      await database
        .deleteFrom("pushTokens")
        .where("sessionTokenHash", "=", fields.sessionTokenHash)
        .execute();
      await database
        .insertInto("pushTokens")
        .values({ token, ...fields })
        .onConflict((conflict) => conflict.column("token").doUpdateSet(fields))
        .execute();
    },

    async deleteTokens(tokens) {
      await database.deleteFrom("pushTokens").where(matchAnyValue("token", tokens)).execute();
    },
  };
}
