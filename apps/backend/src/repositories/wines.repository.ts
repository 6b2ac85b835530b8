import { listWineConditions } from "@decivino/common";
import { wineSchema, type InactiveWineQuery, type Page } from "@decivino/validators";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../database/tables";
import { upsertRows } from "../database/upsert-rows";
import { DERIVED_WINE_COLUMNS, deriveWineColumns } from "../derived-data/wine-columns";
import type { WineRecord } from "../models/records";
import { matchAnyValue } from "./conditions";
import { chronologicalKeySchema, createPage, decodeCursor, PAGE_SIZE } from "./pagination";
import { toLikePatterns } from "./wine-search.repository";

export type WineRepository = {
  findWine: (wineId: string) => Promise<WineRecord | undefined>;
  listWines: (wineIds: string[]) => Promise<WineRecord[]>;
  /** Locks the wines until the transaction ends. */
  lockWines: (wineIds: string[]) => Promise<WineRecord[]>;
  /** Ordered by name. Unlike the methods above, this and those below omit deleted wines. */
  listByVenue: (venueId: string, filter?: { active: boolean }) => Promise<WineRecord[]>;
  /** Most recently edited first. */
  listInactivePage: (
    venueId: string,
    query: InactiveWineQuery,
    pageSize?: number,
  ) => Promise<Page<WineRecord>>;
  countByVenue: (venueId: string) => Promise<{ totalCount: number; activeCount: number }>;
  /** Inserts or replaces whole records, so lock an existing wine before deriving its replacement. */
  saveWines: (wines: WineRecord[]) => Promise<void>;
};

/** Other requests run between the batches of a large import. */
const SAVE_BATCH_SIZE = 200;

const KEY_COLUMNS = ["id", "venueId"] as const;
const MUTABLE_COLUMNS = [
  ...wineSchema.keyof().exclude(KEY_COLUMNS).options,
  "ratingSum",
  "editedAt",
  "isDeleted",
] as const;

export function createWineRepository(database: Database): WineRepository {
  const selectWines = (): SelectQueryBuilder<Tables, "wines", WineRecord> =>
    database.selectFrom("wines").select([...KEY_COLUMNS, ...MUTABLE_COLUMNS]);

  return {
    findWine: (wineId) => selectWines().where("id", "=", wineId).executeTakeFirst(),

    listWines: (wineIds) => selectWines().where(matchAnyValue("id", wineIds)).execute(),

    lockWines: (wineIds) =>
      selectWines().where(matchAnyValue("id", wineIds)).orderBy("id").forNoKeyUpdate().execute(),

    listByVenue: (venueId, filter) =>
      selectWines()
        .where((builder) => builder.and({ venueId, isDeleted: false, ...filter }))
        .orderBy("name")
        .orderBy("id")
        .execute(),

    async listInactivePage(venueId, { q, cursor }, pageSize = PAGE_SIZE) {
      let query = selectWines().where((builder) =>
        builder.and({ venueId, isDeleted: false, active: false }),
      );
      for (const patterns of listWineConditions({ q }).map(toLikePatterns))
        query = query.where(sql<boolean>`"searchText" like any(${patterns})`);
      if (cursor !== undefined) {
        const sortKey = sql.join(decodeCursor(cursor, chronologicalKeySchema));
        query = query.where(sql<boolean>`("editedAt", id) < (${sortKey})`);
      }
      const rows = await query
        .orderBy("editedAt", "desc")
        .orderBy("id", "desc")
        .limit(pageSize + 1)
        .execute();
      return createPage(rows, ({ editedAt, id }) => [editedAt, id], pageSize);
    },

    countByVenue: (venueId) =>
      database
        .selectFrom("wines")
        .select(({ fn }) => [
          fn.countAll<number>().as("totalCount"),
          fn.countAll<number>().filterWhere("active", "=", true).as("activeCount"),
        ])
        .where("venueId", "=", venueId)
        .where("isDeleted", "=", false)
        .executeTakeFirstOrThrow(),

    async saveWines(wines) {
      for (let offset = 0; offset < wines.length; offset += SAVE_BATCH_SIZE) {
        const batch = wines.slice(offset, offset + SAVE_BATCH_SIZE);
        await upsertRows(database, "wines", {
          rows: batch.map((wine) => ({ ...wine, ...deriveWineColumns(wine) })),
          insertOnlyColumns: KEY_COLUMNS,
          updatedColumns: [...MUTABLE_COLUMNS, ...DERIVED_WINE_COLUMNS],
        });
      }
    },
  };
}
