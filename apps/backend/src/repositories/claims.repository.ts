import type { Page } from "@decivino/validators";
import type { Database } from "../database/tables";
import type { ClaimRecord } from "../models/records";
import { matchAnyValue } from "./conditions";
import { countRows } from "./count-rows";
import { selectChronologicalPage } from "./pagination";

export type ClaimRepository = {
  findClaim: (claimId: string) => Promise<ClaimRecord | undefined>;
  /** Newest first. */
  listByUser: (userId: string) => Promise<ClaimRecord[]>;
  /** Claims of any status. */
  listByVenues: (venueIds: string[]) => Promise<ClaimRecord[]>;
  /** Oldest first. */
  listPendingPage: (cursor: string | undefined) => Promise<Page<ClaimRecord>>;
  countPending: () => Promise<number>;
  saveClaim: (claim: ClaimRecord) => Promise<void>;
  deleteClaim: (claimId: string) => Promise<void>;
};

export function createClaimRepository(database: Database): ClaimRepository {
  const claims = database.selectFrom("claims");

  return {
    findClaim: (claimId) => claims.selectAll().where("id", "=", claimId).executeTakeFirst(),

    listByUser: (userId) =>
      claims.selectAll().where("userId", "=", userId).orderBy("createdAt", "desc").execute(),

    listByVenues: (venueIds) =>
      claims.selectAll().where(matchAnyValue("venueId", venueIds)).execute(),

    async deleteClaim(claimId) {
      await database.deleteFrom("claims").where("id", "=", claimId).execute();
    },

    listPendingPage: (cursor) =>
      selectChronologicalPage(claims.selectAll().where("status", "=", "pending"), "asc", cursor),

    countPending: () => countRows(claims.where("status", "=", "pending")),

    async saveClaim(claim) {
      await database
        .insertInto("claims")
        .values(claim)
        .onConflict((conflict) => conflict.column("id").doUpdateSet(claim))
        .execute();
    },
  };
}
