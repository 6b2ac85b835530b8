import {
  idSchema,
  newVenueSchema,
  type AdminVenueQuery,
  type Coordinates,
  type Page,
} from "@decivino/validators";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { Database, Tables } from "../database/tables";
import { createUpsertStatement } from "../database/upsert-rows";
import {
  DERIVED_VENUE_COLUMNS,
  deriveSummaryJson,
  deriveVenueColumns,
  toSearchName,
} from "../derived-data/venue-columns";
import type { VenueRecord } from "../models/records";
import { escapeLikePattern, matchAnyValue } from "./conditions";
import { createPage, decodeCursor, PAGE_SIZE } from "./pagination";
import { selectNameMatches } from "./venue-names";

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
const VENUE_COLUMNS = ["id", ...MUTABLE_COLUMNS] as const;

const NAME_ORDER = sql`"searchName", id`;

export const venueNameKeySchema = z.tuple([newVenueSchema.shape.name, idSchema]);

/** One statement writes the venues and both derived tables, so no reader sees them differ. */
function createSaveStatement(venues: VenueRecord[]): RawBuilder<unknown> {
  const rows = venues.map((venue) => ({ ...venue, ...deriveVenueColumns(venue) }));
  const venueUpsert = createUpsertStatement("venues", {
    rows,
    insertOnlyColumns: ["id"],
    updatedColumns: [...MUTABLE_COLUMNS, ...DERIVED_VENUE_COLUMNS],
  });
  const nameUpsert = createUpsertStatement("venueNames", {
    rows: rows.map(({ id, status, searchName }) => ({ id, status, searchName })),
    insertOnlyColumns: ["id"],
    updatedColumns: ["status", "searchName"],
  });
  const summaryUpsert = createUpsertStatement("venueSummaries", {
    rows: venues.map((venue) => ({ id: venue.id, summaryJson: deriveSummaryJson(venue) })),
    insertOnlyColumns: ["id"],
    updatedColumns: ["summaryJson"],
  });
  return sql`with names as (${nameUpsert}), summaries as (${summaryUpsert}) ${venueUpsert}`;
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
      const matchingIds = database
        .with(
          (cte) => cte("matches").materialized(),
          () =>
            selectNameMatches(database, text)
              .where("status", "=", "approved")
              .where("searchName", "not like", prefixPattern),
        )
        .selectFrom("matches")
        .select("id")
        .limit(limit - prefixMatches.length);
      const wordMatches = await selectVenues().where("id", "in", matchingIds).execute();
      // Sorted after the limit: sorting before it would read every match of a common word.
      wordMatches.sort((left, right) => left.name.localeCompare(right.name));
      return [...prefixMatches, ...wordMatches];
    },

    async listPage({ status, q, cursor }) {
      // Without text, an index of `venues` returns the rows in order.
      let pageIds = q
        ? selectNameMatches(database, q)
        : database.selectFrom("venues as venueNames").select("id");
      if (status) pageIds = pageIds.where("status", "=", status);
      if (cursor !== undefined) {
        const [name, id] = decodeCursor(cursor, venueNameKeySchema);
        pageIds = pageIds.where(sql<boolean>`("searchName", id) > (${toSearchName(name)}, ${id})`);
      }
      const rows = await selectVenues()
        .where("id", "in", pageIds.orderBy(NAME_ORDER).limit(PAGE_SIZE + 1))
        .orderBy(NAME_ORDER)
        .execute();
      return createPage(rows, ({ name, id }) => [name, id]);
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
      if (text) query = query.where("id", "in", selectNameMatches(database, text));
      const rows = await query.orderBy(NAME_ORDER).limit(limit).execute();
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

    async saveVenues(venues) {
      if (venues.length > 0) await createSaveStatement(venues).execute(database);
    },
  };
}
