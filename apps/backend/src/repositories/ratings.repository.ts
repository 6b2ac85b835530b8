import { RATING_CRITERIA, type Page } from "@decivino/validators";
import { sql, type RawBuilder } from "kysely";
import type { Database } from "../database/tables";
import { upsertRows } from "../database/upsert-rows";
import type { RatingKey, RatingRecord, RatingTombstoneRecord } from "../models/records";
import { matchAnyValue } from "./conditions";
import { countRows } from "./count-rows";
import { selectChronologicalPage } from "./pagination";

export type RatingFilter = Partial<
  Pick<RatingRecord, "type" | "userId" | "venueId" | "wineId" | "hidden" | "isByOperator">
> & {
  /** Omits the ratings that this user has reported and those whose author they have blocked. */
  viewerId?: string;
};

/** A rating is written only while its wine, or for a venue rating its venue, is locked. */
export type RatingRepository = {
  findRating: (ratingId: string) => Promise<RatingRecord | undefined>;
  listRatings: (ratingIds: string[]) => Promise<RatingRecord[]>;
  findByKey: (key: RatingKey) => Promise<RatingRecord | undefined>;
  /** Newest first. */
  listByUser: (userId: string) => Promise<RatingRecord[]>;
  listByReplyAuthor: (userId: string) => Promise<RatingRecord[]>;
  /** Newest first. */
  listPage: (
    filter: RatingFilter,
    cursor?: string,
    pageSize?: number,
  ) => Promise<Page<RatingRecord>>;
  countCreatedAfter: (cutoff: Date) => Promise<number>;
  saveRatings: (ratings: RatingRecord[]) => Promise<void>;
  /** Also deletes the reports of the rating and of its reply. */
  deleteRating: (ratingId: string) => Promise<void>;
  insertTombstone: (tombstone: RatingTombstoneRecord) => Promise<void>;
  /** Returns the deleted tombstone. */
  deleteTombstone: (key: RatingKey) => Promise<RatingTombstoneRecord | undefined>;
};

const MUTABLE_COLUMNS = [
  "stars",
  "note",
  ...RATING_CRITERIA,
  "comment",
  "operatorReply",
  "replyAuthorId",
  "isReplyOutdated",
  "isByOperator",
  "hidden",
  "hiddenReason",
  "updatedAt",
] as const;

function matchKey({ userId, venueId, wineId }: RatingKey): RawBuilder<boolean> {
  const wineCondition = wineId === null ? sql`is null` : sql`= ${wineId}`;
  return sql`"userId" = ${userId} and "venueId" = ${venueId} and "wineId" ${wineCondition}`;
}

function matchVisibleToViewer(viewerId: string): RawBuilder<boolean> {
  return sql`
    "userId" not in (select "blockedUserId" from blocks where "userId" = ${viewerId})
    and id not in (
      select "targetId" from reports where "userId" = ${viewerId} and "targetType" = 'rating'
    )`;
}

export function createRatingRepository(database: Database): RatingRepository {
  // The table's check constraint guarantees the columns that each type of rating requires.
  const ratings = database.selectFrom("ratings").selectAll().$castTo<RatingRecord>();

  return {
    findRating: (ratingId) => ratings.where("id", "=", ratingId).executeTakeFirst(),

    listRatings: (ratingIds) => ratings.where(matchAnyValue("id", ratingIds)).execute(),

    findByKey: (key) => ratings.where(matchKey(key)).executeTakeFirst(),

    listByUser: (userId) =>
      ratings.where("userId", "=", userId).orderBy("createdAt", "desc").execute(),

    listByReplyAuthor: (userId) => ratings.where("replyAuthorId", "=", userId).execute(),

    listPage({ viewerId, ...columnValues }, cursor, pageSize) {
      let query = ratings.where((builder) => builder.and(columnValues));
      if (viewerId) query = query.where(matchVisibleToViewer(viewerId));
      return selectChronologicalPage(query, "desc", cursor, pageSize);
    },

    countCreatedAfter: (cutoff) =>
      countRows(database.selectFrom("ratings").where("createdAt", ">", cutoff.toISOString())),

    saveRatings: (rows) =>
      upsertRows(database, "ratings", {
        rows,
        insertOnlyColumns: ["id", "type", "userId", "venueId", "wineId", "createdAt"],
        updatedColumns: MUTABLE_COLUMNS,
      }),

    async deleteRating(ratingId) {
      await database.deleteFrom("ratings").where("id", "=", ratingId).execute();
    },

    async insertTombstone(tombstone) {
      await database.insertInto("ratingTombstones").values(tombstone).execute();
    },

    deleteTombstone: (key) =>
      database
        .deleteFrom("ratingTombstones")
        .where(matchKey(key))
        .returningAll()
        .executeTakeFirst(),
  };
}
