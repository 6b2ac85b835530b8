import { sql } from "kysely";
import type { Database } from "../database/tables";
import type { DigestRecord, VenueActivity } from "../models/notice.model";

/** Timestamps in ISO 8601. */
export type OperatorActivityQuery = {
  /** Omits the users who have had a digest since. */
  sentBefore: string;
  /** Omits older ratings and reports. */
  createdAfter: string;
  now: string;
  confirmationPeriodMs: number;
  userLimit: number;
};

export type DigestRepository = {
  listByUser: (userId: string) => Promise<DigestRecord[]>;
  /**
   * The active administrators with the digest enabled, whose last one precedes both `sentBefore`
   * and a pending claim or an open report.
   */
  listUninformedAdminIds: (sentBefore: string) => Promise<string[]>;
  /** For each operator with the digest enabled, the venues with activity since their last one. */
  listOperatorActivity: (
    query: OperatorActivityQuery,
  ) => Promise<{ userId: string; venues: VenueActivity[] }[]>;
  /** Returns false, and changes nothing, when the stored `sentAt` is later than `sentBefore`. */
  markSent: (digest: DigestRecord, sentBefore: string) => Promise<boolean>;
};

const LAST_SENT_AT = sql`coalesce(digests."sentAt", '-infinity')`;

export function createDigestRepository(database: Database): DigestRepository {
  return {
    listByUser: (userId) =>
      database.selectFrom("digests").selectAll().where("userId", "=", userId).execute(),

    async listUninformedAdminIds(sentBefore) {
      const { rows } = await sql<{ id: string }>`
        select id from users
        left join digests on "userId" = id and kind = 'adminDigest'
        where "isAdmin" and "adminDigestEnabled" and not suspended
          and ${LAST_SENT_AT} <= ${sentBefore}
          and ${LAST_SENT_AT} < greatest(
            (select max("updatedAt") from claims where status = 'pending'),
            (select max("createdAt") from reports where not resolved)
          )
      `.execute(database);
      return rows.map(({ id }) => id);
    },

    async listOperatorActivity({ sentBefore, createdAfter, now, confirmationPeriodMs, userLimit }) {
      const startTime = sql`greatest(${LAST_SENT_AT}, operators."createdAt", ${createdAfter})`;
      const dueTime = sql`"wineListConfirmedAt" + ${confirmationPeriodMs} * interval '1 ms'`;
      const { rows } = await sql<{ userId: string; venues: VenueActivity[] }>`
        select operators."userId", json_agg(activity order by operators.id) as venues
        from operators
        join users on users.id = operators."userId" and "operatorDigestEnabled"
        join venues on venues.id = operators."venueId" and status = 'approved'
        left join digests on digests."userId" = users.id and kind = 'operatorDigest'
        cross join lateral (
          select venues.id, name, address,
            (
              select count(*) from ratings
              where "venueId" = venues.id and type in ('venue', 'wine') and not hidden
                and not "isByOperator" and ratings."createdAt" > ${startTime}
            ) as "ratingCount",
            (
              select count(distinct ("targetId", reason)) from reports
              where "venueId" = venues.id and "targetType" in ('venue', 'wine') and not resolved
                and reports."createdAt" > ${startTime}
            ) as "reportCount",
            "activeWineCount" > 0
              and coalesce(${dueTime} > ${LAST_SENT_AT} and ${dueTime} <= ${now}, false)
              as "isConfirmationDue"
        ) activity
        where ${LAST_SENT_AT} <= ${sentBefore}
          and ("ratingCount" > 0 or "reportCount" > 0 or "isConfirmationDue")
        group by operators."userId"
        limit ${userLimit}
      `.execute(database);
      return rows;
    },

    async markSent(digest, sentBefore) {
      const row = await database
        .insertInto("digests")
        .values(digest)
        .onConflict((conflict) =>
          conflict
            .columns(["userId", "kind"])
            .doUpdateSet({ sentAt: digest.sentAt })
            .where("digests.sentAt", "<=", sentBefore),
        )
        .returning("userId")
        .executeTakeFirst();
      return row !== undefined;
    },
  };
}
