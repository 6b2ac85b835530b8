import { wineSchema } from "@decivino/validators";
import type { SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../database/tables";
import { upsertRows } from "../database/upsert-rows";
import { DERIVED_WINE_COLUMNS, deriveWineColumns } from "../derived-data/wine-columns";
import type { WineRecord } from "../models/records";
import { matchAnyValue } from "./conditions";

export type WineRepository = {
  findWine: (wineId: string) => Promise<WineRecord | undefined>;
  listWines: (wineIds: string[]) => Promise<WineRecord[]>;
  /** Locks the wines until the transaction ends. */
  lockWines: (wineIds: string[]) => Promise<WineRecord[]>;
  /** Active and inactive wines, ordered by name. */
  listByVenue: (venueId: string) => Promise<WineRecord[]>;
  countByVenue: (venueId: string) => Promise<{ totalCount: number; activeCount: number }>;
  /** Inserts or replaces whole records, so lock an existing wine before deriving its replacement. */
  saveWines: (wines: WineRecord[]) => Promise<void>;
};

const KEY_COLUMNS = ["id", "venueId"] as const;
const MUTABLE_COLUMNS = [...wineSchema.keyof().exclude(KEY_COLUMNS).options, "ratingSum"] as const;

export function createWineRepository(database: Database): WineRepository {
  const selectWines = (): SelectQueryBuilder<Tables, "wines", WineRecord> =>
    database.selectFrom("wines").select([...KEY_COLUMNS, ...MUTABLE_COLUMNS]);

  return {
    findWine: (wineId) => selectWines().where("id", "=", wineId).executeTakeFirst(),

    listWines: (wineIds) => selectWines().where(matchAnyValue("id", wineIds)).execute(),

    lockWines: (wineIds) =>
      selectWines().where(matchAnyValue("id", wineIds)).orderBy("id").forNoKeyUpdate().execute(),

    listByVenue: (venueId) =>
      selectWines().where("venueId", "=", venueId).orderBy("name").orderBy("id").execute(),

    countByVenue: (venueId) =>
      database
        .selectFrom("wines")
        .select(({ fn }) => [
          fn.countAll<number>().as("totalCount"),
          fn.countAll<number>().filterWhere("active", "=", true).as("activeCount"),
        ])
        .where("venueId", "=", venueId)
        .executeTakeFirstOrThrow(),

    saveWines: (wines) =>
      upsertRows(database, "wines", {
        rows: wines.map((wine) => ({ ...wine, ...deriveWineColumns(wine) })),
        insertOnlyColumns: KEY_COLUMNS,
        updatedColumns: [...MUTABLE_COLUMNS, ...DERIVED_WINE_COLUMNS],
      }),
  };
}
