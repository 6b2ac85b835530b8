import type { Database } from "../database/tables";
import type { SignInCodeRecord } from "../models/records";

export type SignInCodeRepository = {
  /** Locks the code until the transaction ends. */
  lockCode: (emailHash: string) => Promise<SignInCodeRecord | undefined>;
  saveCode: (code: SignInCodeRecord) => Promise<void>;
  deleteCode: (emailHash: string) => Promise<void>;
  deleteExpired: (now: Date) => Promise<void>;
};

export function createSignInCodeRepository(database: Database): SignInCodeRepository {
  return {
    lockCode: (emailHash) =>
      database
        .selectFrom("signInCodes")
        .selectAll()
        .where("emailHash", "=", emailHash)
        .forUpdate()
        .executeTakeFirst(),

    async saveCode({ emailHash, ...fields }) {
      await database
        .insertInto("signInCodes")
        .values({ emailHash, ...fields })
        .onConflict((conflict) => conflict.column("emailHash").doUpdateSet(fields))
        .execute();
    },

    async deleteCode(emailHash) {
      await database.deleteFrom("signInCodes").where("emailHash", "=", emailHash).execute();
    },

    async deleteExpired(now) {
      await database
        .deleteFrom("signInCodes")
        .where("expiresAt", "<=", now.toISOString())
        .execute();
    },
  };
}
