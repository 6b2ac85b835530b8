import {
  idSchema,
  newVenueSchema,
  type AdminVenueQuery,
  type Coordinates,
  type Page,
  type SimilarVenueQuery,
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
import type { VenueLocation } from "../models/venue-similarity";
import { matchAnyValue } from "./conditions";
import { countRows } from "./count-rows";
import { createPage, decodeCursor, PAGE_SIZE } from "./pagination";
import {
  listVenueSearchRanks,
  matchRankStart,
  matchSimilarCandidates,
  matchVenueText,
} from "./venue-search";

export type VenueRepository = {
  findVenue: (venueId: string) => Promise<VenueRecord | undefined>;
  listVenues: (venueIds: string[]) => Promise<VenueRecord[]>;
  /** Locks the venues until the transaction ends. */
  lockVenues: (venueIds: string[]) => Promise<VenueRecord[]>;
  /** Makes other imports wait until the transaction ends. It locks no venue. */
  lockImports: () => Promise<void>;
  /** Venues of any status. Names match whatever their case and diacritics. */
  listByNameOrImportKey: (names: string[], importKeys: string[]) => Promise<VenueRecord[]>;
  listNearestApproved: (center: Coordinates, limit: number) => Promise<VenueRecord[]>;
  /** Matches and orders venues as `searchVenueList` does. */
  searchApproved: (
    text: string,
    center: Coordinates | null,
    limit: number,
  ) => Promise<VenueRecord[]>;
  /** Ordered by name. */
  listPage: (query: AdminVenueQuery) => Promise<Page<VenueRecord>>;
  /** A superset of the approved and pending venues that are similar to any of `queries`. */
  listSimilarCandidates: (queries: SimilarVenueQuery[]) => Promise<VenueLocation[]>;
  /** Undecided venues without a pending claim, matched and ordered as in `listPage`. */
  listUnclaimedPendingIds: (text: string | undefined, limit: number) => Promise<string[]>;
  /** Counts the undecided venues. */
  countPending: () => Promise<number>;
  /** Also deletes its dependent records. It must have no ratings or operators. */
  deleteVenue: (venueId: string) => Promise<void>;
  /** Inserts or replaces whole records, so lock an existing venue before deriving its replacement. */
  saveVenues: (venues: VenueRecord[]) => Promise<void>;
};

const MUTABLE_COLUMNS = [
  "status",
  "isEquipmentApproved",
  "isPositionApproximate",
  "hiddenReason",
  "importKey",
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
  "nextEvents",
  "nextEventsExpireAt",
  "activeWineCount",
  "wineListConfirmedAt",
  "updatedAt",
] as const;
const VENUE_COLUMNS = ["id", ...MUTABLE_COLUMNS] as const;

const NAME_ORDER = sql`"searchName", id`;

const IS_UNDECIDED = sql<boolean>`status = 'pending'
  and not ("isPositionApproximate" and "isEquipmentApproved")`;
const CONDITION_BY_MISSING_PART = {
  operator: sql<boolean>`not exists (select from operators where "venueId" = venues.id)`,
  position: sql<boolean>`"isPositionApproximate"`,
};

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

  /** `venueSearchEntries` has each column by which administrators filter and order venues. */
  function selectIds(
    text: string | undefined,
  ): SelectQueryBuilder<Tables, "venues", { id: string }> {
    if (!text) return database.selectFrom("venues").select("id");
    const entries = sql<Tables["venues"]>`"venueSearchEntries"`.as("venues");
    return database.selectFrom(entries).select("id").where(matchVenueText(text));
  }

  return {
    findVenue: (venueId) => selectVenues().where("id", "=", venueId).executeTakeFirst(),

    listVenues: (venueIds) => selectVenues().where(matchAnyValue("id", venueIds)).execute(),

    lockVenues: (venueIds) =>
      selectVenues().where(matchAnyValue("id", venueIds)).orderBy("id").forNoKeyUpdate().execute(),

    async lockImports() {
      await sql`select pg_advisory_xact_lock(hashtext('decivino_venue_import'))`.execute(database);
    },

    listByNameOrImportKey: (names, importKeys) =>
      selectVenues()
        .where((builder) =>
          builder.or([
            matchAnyValue("searchName", names.map(toSearchName)),
            matchAnyValue("importKey", importKeys),
          ]),
        )
        .execute(),

    listNearestApproved: ({ lat, lng }, limit) =>
      selectVenues()
        .where("status", "=", "approved")
        .orderBy(sql`"unitVector" <-> to_unit_vector(${lat}, ${lng})`)
        .limit(limit)
        .execute(),

    async searchApproved(text, center, limit) {
      const venues: VenueRecord[] = [];
      for (const rank of listVenueSearchRanks(text, center)) {
        if (venues.length === limit) break;
        const matches = await selectVenues()
          .where(matchRankStart(rank, limit))
          .where(sql<boolean>`id <> all(${venues.map(({ id }) => id)})`)
          .orderBy(rank.order)
          .limit(limit - venues.length)
          .execute();
        venues.push(...matches);
      }
      return venues;
    },

    async listSimilarCandidates(queries) {
      if (queries.length === 0) return [];
      return database
        .selectFrom("venues")
        .select(["id", "name", "address", "lat", "lng", "status", "isPositionApproximate"])
        .where(matchSimilarCandidates(queries))
        .execute();
    },

    async deleteVenue(venueId) {
      await database.deleteFrom("venues").where("id", "=", venueId).execute();
    },

    async listPage({ status, missing, q, cursor }) {
      let pageIds = selectIds(q);
      if (status === "pending") pageIds = pageIds.where(IS_UNDECIDED);
      else if (status) pageIds = pageIds.where("status", "=", status);
      if (missing) {
        pageIds = pageIds.where("status", "<>", "hidden").where(CONDITION_BY_MISSING_PART[missing]);
      }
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
      const rows = await selectIds(text)
        .where(IS_UNDECIDED)
        .where("id", "not in", claimedVenueIds)
        .orderBy(NAME_ORDER)
        .limit(limit)
        .execute();
      return rows.map(({ id }) => id);
    },

    countPending: () => countRows(database.selectFrom("venues").where(IS_UNDECIDED)),

    async saveVenues(venues) {
      if (venues.length > 0) await createSaveStatement(venues).execute(database);
    },
  };
}
