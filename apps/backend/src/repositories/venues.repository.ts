import { normalizeSearchText } from "@decivino/common";
import {
  idSchema,
  newVenueSchema,
  type AdminVenueQuery,
  type Coordinates,
  type Page,
} from "@decivino/validators";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { truncateIndexedText } from "../database/indexed-text";
import type { Database, Tables } from "../database/tables";
import { upsertRows } from "../database/upsert-rows";
import type { VenueRecord } from "../models/records";
import { serializeAsciiJson } from "../models/serialized-json";
import { toVenueSummary } from "../models/venue.model";
import { escapeLikePattern, matchAnyValue } from "./conditions";
import { createPage, decodeCursor, PAGE_SIZE } from "./pagination";

export type VenueRepository = {
  findVenue: (venueId: string) => Promise<VenueRecord | undefined>;
  listVenues: (venueIds: string[]) => Promise<VenueRecord[]>;
  /** Locks the venues until the transaction ends. */
  lockVenues: (venueIds: string[]) => Promise<VenueRecord[]>;
  /** Locks the venues of any status with one of `names`, ignoring case and diacritics. */
  lockVenuesByName: (names: string[]) => Promise<VenueRecord[]>;
  listNearestApproved: (center: Coordinates, limit: number) => Promise<VenueRecord[]>;
  /** Names that start with `text` come first, then those that contain each of its words. */
  searchApproved: (text: string, limit: number) => Promise<VenueRecord[]>;
  /** Ordered by name. */
  listPage: (query: AdminVenueQuery) => Promise<Page<VenueRecord>>;
  /** Pending venues without a pending claim, matched and ordered as in `listPage`. */
  listUnclaimedPendingIds: (text: string | undefined, limit: number) => Promise<string[]>;
  countPending: () => Promise<number>;
  /** Inserts or replaces whole records, so lock an existing venue before deriving its replacement. */
  saveVenues: (venues: VenueRecord[]) => Promise<void>;
};

const MUTABLE_COLUMNS = [
  "status",
  "name",
  "address",
  "lat",
  "lng",
  "country",
  "timeZone",
  "description",
  "phone",
  "formattedPhone",
  "website",
  "hours",
  "closedDateRanges",
  "photoId",
  "ratingTotals",
  "activeWineCount",
  "wineListConfirmedAt",
  "updatedAt",
] as const;
export const VENUE_COLUMNS = ["id", ...MUTABLE_COLUMNS] as const;

const TRIGRAM_LENGTH = 3;
const TRIGRAM_INDEX_KEY = sql`"searchName" collate "POSIX"`;

export const venueNameKeySchema = z.tuple([newVenueSchema.shape.name, idSchema]);

function toSearchName(name: string): string {
  return truncateIndexedText(normalizeSearchText(name));
}

/** A word too short for the trigram index matches only at the start of a word, which is indexed. */
function matchNameWords(text: string): RawBuilder<boolean> {
  const conditions = toSearchName(text)
    .split(" ")
    .map((word) => {
      const pattern = escapeLikePattern(word);
      return word.length >= TRIGRAM_LENGTH
        ? sql`${TRIGRAM_INDEX_KEY} like ${`%${pattern}%`}`
        : sql`(${TRIGRAM_INDEX_KEY} like ${`${pattern}%`} or ${TRIGRAM_INDEX_KEY} like ${`% ${pattern}%`})`;
    });
  return sql`${sql.join(conditions, sql` and `)}`;
}

export function createVenueRepository(database: Database): VenueRepository {
  type VenueQuery = SelectQueryBuilder<Tables, "venues", VenueRecord>;
  const selectVenues = (): VenueQuery => database.selectFrom("venues").select(VENUE_COLUMNS);
  const selectApproved = (): VenueQuery => selectVenues().where("status", "=", "approved");
  const selectLocked = (): VenueQuery => selectVenues().orderBy("id").forNoKeyUpdate();

  return {
    findVenue: (venueId) => selectVenues().where("id", "=", venueId).executeTakeFirst(),

    listVenues: (venueIds) => selectVenues().where(matchAnyValue("id", venueIds)).execute(),

    lockVenues: (venueIds) => selectLocked().where(matchAnyValue("id", venueIds)).execute(),

    lockVenuesByName: (names) =>
      selectLocked()
        .where(matchAnyValue("searchName", names.map(toSearchName)))
        .execute(),

    listNearestApproved: ({ lat, lng }, limit) =>
      selectApproved()
        .orderBy(sql`"unitVector" <-> to_unit_vector(${lat}, ${lng})`)
        .limit(limit)
        .execute(),

    async searchApproved(text, limit) {
      const prefixPattern = `${escapeLikePattern(toSearchName(text))}%`;
      const prefixMatches = await selectApproved()
        .where("searchName", "like", prefixPattern)
        .orderBy("searchName")
        .limit(limit)
        .execute();
      if (prefixMatches.length === limit) return prefixMatches;
      // Materializing hides the limit from the planner, which would scan the table for common words.
      const wordMatches = await database
        .with(
          (cte) => cte("matches").materialized(),
          () =>
            selectApproved()
              .where("searchName", "not like", prefixPattern)
              .where(matchNameWords(text)),
        )
        .selectFrom("matches")
        .selectAll()
        .limit(limit - prefixMatches.length)
        .execute();
      // Sorted after the limit: sorting before it would read every match of a common word.
      wordMatches.sort((left, right) => left.name.localeCompare(right.name));
      return [...prefixMatches, ...wordMatches];
    },

    async listPage({ status, q, cursor }) {
      let query = selectVenues().orderBy("searchName").orderBy("id");
      if (status) query = query.where("status", "=", status);
      if (q) query = query.where(matchNameWords(q));
      if (cursor !== undefined) {
        const [name, id] = decodeCursor(cursor, venueNameKeySchema);
        query = query.where(sql<boolean>`("searchName", id) > (${toSearchName(name)}, ${id})`);
      }
      return createPage(await query.limit(PAGE_SIZE + 1).execute(), ({ name, id }) => [name, id]);
    },

    async listUnclaimedPendingIds(text, limit) {
      const claimedVenueIds = database
        .selectFrom("claims")
        .select("venueId")
        .where("status", "=", "pending");
      let query = database
        .selectFrom("venues")
        .select("id")
        .where("status", "=", "pending")
        .where("id", "not in", claimedVenueIds);
      if (text) query = query.where(matchNameWords(text));
      const rows = await query.orderBy("searchName").orderBy("id").limit(limit).execute();
      return rows.map(({ id }) => id);
    },

    async countPending() {
      const { count } = await database
        .selectFrom("venues")
        .select(database.fn.countAll<number>().as("count"))
        .where("status", "=", "pending")
        .executeTakeFirstOrThrow();
      return count;
    },

    saveVenues: (venues) =>
      upsertRows(database, "venues", {
        rows: venues.map((venue) => ({
          ...venue,
          searchName: toSearchName(venue.name),
          summaryJson: serializeAsciiJson(toVenueSummary(venue)),
        })),
        insertOnlyColumns: ["id"],
        updatedColumns: [...MUTABLE_COLUMNS, "searchName", "summaryJson"],
      }),
  };
}
