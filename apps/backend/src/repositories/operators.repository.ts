import type { TeamRole } from "@decivino/validators";
import type { Database } from "../database/tables";
import type { OperatorRecord, VenueLinkRecord } from "../models/records";
import { matchAnyValue } from "./conditions";

export type OperatorRepository = {
  /** Newest first. */
  listByUser: (userId: string) => Promise<OperatorRecord[]>;
  /** Oldest first. */
  listByVenues: (venueIds: string[]) => Promise<OperatorRecord[]>;
  /** Changes only the role of an existing link. The default role is `owner`. */
  addLink: (link: Omit<VenueLinkRecord, "id"> & { role?: TeamRole }) => Promise<void>;
  removeLink: (userId: string, venueId: string) => Promise<void>;
};

export function createOperatorRepository(database: Database): OperatorRepository {
  const operators = database.selectFrom("operators").selectAll();

  return {
    listByUser: (userId) => operators.where("userId", "=", userId).orderBy("id", "desc").execute(),

    listByVenues: (venueIds) =>
      operators.where(matchAnyValue("venueId", venueIds)).orderBy("id").execute(),

    async addLink({ role = "owner", ...link }) {
      await database
        .insertInto("operators")
        .values({ ...link, role })
        .onConflict((conflict) => conflict.columns(["userId", "venueId"]).doUpdateSet({ role }))
        .execute();
    },

    async removeLink(userId, venueId) {
      await database
        .deleteFrom("operators")
        .where((builder) => builder.and({ userId, venueId }))
        .execute();
    },
  };
}
