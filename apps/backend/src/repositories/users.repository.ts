import type { Page } from "@decivino/validators";
import type { Database } from "../database/tables";
import type { UserRecord } from "../models/records";
import { matchAnyValue } from "./conditions";
import { selectChronologicalPage } from "./pagination";

export type UserRepository = {
  findByEmail: (email: string) => Promise<UserRecord | undefined>;
  listUsers: (userIds: string[]) => Promise<UserRecord[]>;
  /** Newest account first. */
  listSuspendedPage: (cursor: string | undefined) => Promise<Page<UserRecord>>;
  /** Locks the user until the transaction ends. */
  lockUser: (userId: string) => Promise<UserRecord | undefined>;
  /** Returns the stored user with `user.email`, after inserting `user` if there is none. */
  findOrInsertUser: (user: UserRecord) => Promise<UserRecord>;
  updateUser: (
    userId: string,
    changes: Partial<Omit<UserRecord, "id" | "email">>,
  ) => Promise<UserRecord | undefined>;
  /** Also deletes every record that belongs to the user. Rating totals are the caller's concern. */
  deleteUser: (userId: string) => Promise<void>;
};

export function createUserRepository(database: Database): UserRepository {
  return {
    findByEmail: (email) =>
      database.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst(),

    listUsers: (userIds) =>
      database.selectFrom("users").selectAll().where(matchAnyValue("id", userIds)).execute(),

    listSuspendedPage: (cursor) =>
      selectChronologicalPage(
        database.selectFrom("users").selectAll().where("suspended", "=", true),
        "desc",
        cursor,
      ),

    lockUser: (userId) =>
      database
        .selectFrom("users")
        .selectAll()
        .where("id", "=", userId)
        .forNoKeyUpdate()
        .executeTakeFirst(),

    findOrInsertUser: (user) =>
      database
        .insertInto("users")
        .values(user)
        // "do nothing" would not return the existing row.
        .onConflict((conflict) => conflict.column("email").doUpdateSet({ email: user.email }))
        .returningAll()
        .executeTakeFirstOrThrow(),

    updateUser: (userId, changes) =>
      database
        .updateTable("users")
        // Assigning id keeps the statement valid when changes is empty.
        .set({ ...changes, id: userId })
        .where("id", "=", userId)
        .returningAll()
        .executeTakeFirst(),

    async deleteUser(userId) {
      await database.deleteFrom("users").where("id", "=", userId).execute();
    },
  };
}
