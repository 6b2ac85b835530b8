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
import { matchAnyValue } from "./conditions";
import { createPage, decodeCursor, PAGE_SIZE } from "./pagination";
import { matchVenueText, orderVenueMatches } from "./venue-search";

export type VenueRepository = {
  findVenue: (venueId: string) => Promise<VenueRecord | undefined>;
  listVenues: (venueIds: string[]) => Promise<VenueRecord[]>;
  /** Locks the venues until the transaction ends. */
  lockVenues: (venueIds: string[]) => Promise<VenueRecord[]>;
  /** Locks the venues of any status with one of `names`, ignoring case and diacritics. */
  lockVenuesByName: (names: string[]) => Promise<VenueRecord[]>;
  listNearestApproved: (center: Coordinates, limit: number) => Promise<VenueRecord[]>;
  /** Matches and orders venues as `searchVenueList` does. */
  searchApproved: (
    text: string,
    center: Coordinates | null,
    limit: number,
  ) => Promise<VenueRecord[]>;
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
  "amenities",
  "photoId",
  "ratingTotals",
  "activeWineCount",
  "wineListConfirmedAt",
  "updatedAt",
] as const;
const VENUE_COLUMNS = ["id", ...MUTABLE_COLUMNS] as const;

const NAME_ORDER = sql`"searchName", id`;

export const venueNameKeySchema = z.tuple([newVenueSchema.shape.name, idSchema]);

/** One statement writes the venues and their summaries, so no reader sees them differ. */
function createSaveStatement(venues: VenueRecord[]): RawBuilder<unknown> {
  const rows = venues.map((venue) => ({ ...venue, ...deriveVenueColumns(venue) }));
  const venueUpsert = createUpsertStatement("venues", {
    rows,
    insertOnlyColumns: ["id"],
    updatedColumns: [...MUTABLE_COLUMNS, ...DERIVED_VENUE_COLUMNS],
  });
  const summaryUpsert = createUpsertStatement("venueSummaries", {
    rows: venues.map((venue) => ({ id: venue.id, summaryJson: deriveSummaryJson(venue) })),
    insertOnlyColumns: ["id"],
    updatedColumns: ["summaryJson"],
  });
  return sql`with summaries as (${summaryUpsert}) ${venueUpsert}`;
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

    searchApproved: (text, center, limit) =>
      selectApproved()
        .where(matchVenueText(text))
        .orderBy(orderVenueMatches(text, center))
        .limit(limit)
        .execute(),

    async listPage({ status, q, cursor }) {
      let pageIds = database.selectFrom("venues").select("id");
      if (q) pageIds = pageIds.where(matchVenueText(q));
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
      if (text) query = query.where(matchVenueText(text));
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
