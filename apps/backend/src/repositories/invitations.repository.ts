import { sql } from "kysely";
import type { Database } from "../database/tables";
import { upsertRows } from "../database/upsert-rows";
import type { InvitationRecord, InvitedAddressRecord } from "../models/invitation.model";
import { matchAnyValue } from "./conditions";

type InvitationFilter = Partial<Record<"id" | "venueId" | "email" | "inviterId", string>>;

/** A venue's invitations are saved only while it is locked. */
export type InvitationRepository = {
  /** Selects by the values of one column, and orders by `expiresAt`. */
  listInvitations: (
    column: keyof InvitationFilter,
    values: string[],
  ) => Promise<InvitationRecord[]>;
  saveInvitations: (invitations: InvitationRecord[]) => Promise<void>;
  deleteInvitations: (filter: InvitationFilter) => Promise<void>;
  deleteExpiredBefore: (cutoff: Date) => Promise<void>;
  listAddressHashes: (venueIds: string[]) => Promise<string[]>;
  /** Keeps an existing record with the same hash. */
  addInvitedAddresses: (addresses: InvitedAddressRecord[]) => Promise<void>;
};

export function createInvitationRepository(database: Database): InvitationRepository {
  return {
    listInvitations: (column, values) =>
      database
        .selectFrom("invitations")
        .selectAll()
        .where(matchAnyValue(column, values))
        .orderBy("expiresAt")
        .orderBy("id")
        .execute(),

    saveInvitations: (rows) =>
      upsertRows(database, "invitations", {
        rows,
        insertOnlyColumns: ["id", "venueId", "email"],
        updatedColumns: ["role", "inviterId", "isAccepted", "expiresAt"],
      }),

    async deleteInvitations(filter) {
      await database
        .deleteFrom("invitations")
        .where((builder) => builder.and(filter))
        .execute();
    },

    async deleteExpiredBefore(cutoff) {
      await database
        .deleteFrom("invitations")
        .where("expiresAt", "<", cutoff.toISOString())
        .execute();
    },

    async listAddressHashes(venueIds) {
      const rows = await database
        .selectFrom("invitedAddresses")
        .select("addressHash")
        .where(matchAnyValue("venueId", venueIds))
        .execute();
      return rows.map(({ addressHash }) => addressHash);
    },

    async addInvitedAddresses(addresses) {
      await sql`
        insert into "invitedAddresses"
        select * from json_populate_recordset(null::"invitedAddresses", ${JSON.stringify(addresses)})
        on conflict do nothing
      `.execute(database);
    },
  };
}
