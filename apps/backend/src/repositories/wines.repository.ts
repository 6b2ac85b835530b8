import { buildWineSearchText, calculateRatingScore, listVarietyIndexes } from "@decivino/common";
import { wineFieldsSchema, wineSchema } from "@decivino/validators";
import type { SelectQueryBuilder } from "kysely";
import { truncateIndexedText } from "../database/indexed-text";
import type { Database, Tables } from "../database/tables";
import { upsertRows } from "../database/upsert-rows";
import { encodeGrapeMask } from "../derived-data/grape-mask";
import { serializeProperties } from "../derived-data/serialized-json";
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
  /** Inserts new wines and updates the editable fields of existing ones, never their rating totals. */
  saveWines: (wines: WineRecord[]) => Promise<void>;
  /** Updates only the rating totals of wines that the transaction has locked. */
  saveRatingTotals: (wines: WineRecord[]) => Promise<void>;
};

const PUBLIC_WINE_COLUMNS = wineSchema.keyof().options;
const FIELD_COLUMNS = wineFieldsSchema.keyof().options;
const EDITABLE_COLUMNS = [
  ...FIELD_COLUMNS,
  "searchText",
  "grapeMask",
  "listingProperties",
] as const;
const RATING_COLUMNS = ["ratingSum", "ratingCount", "ratingAvg", "ratingScore"] as const;
/** Excludes the rating columns, which change under a different lock. */
const LISTING_COLUMNS = ["id", "venueId", ...FIELD_COLUMNS] as const;

function toWineRow(wine: WineRecord): Tables["wines"] {
  const searchText = truncateIndexedText(buildWineSearchText(wine));
  const listing = Object.fromEntries(LISTING_COLUMNS.map((column) => [column, wine[column]]));
  return {
    ...wine,
    searchText,
    grapeMask: encodeGrapeMask(listVarietyIndexes(searchText)),
    listingProperties: serializeProperties(listing),
    ratingScore: calculateRatingScore(wine),
  };
}

export function createWineRepository(database: Database): WineRepository {
  const selectWines = (): SelectQueryBuilder<Tables, "wines", WineRecord> =>
    database.selectFrom("wines").select([...PUBLIC_WINE_COLUMNS, "ratingSum"]);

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
        rows: wines.map(toWineRow),
        insertOnlyColumns: ["id", "venueId", ...RATING_COLUMNS],
        updatedColumns: EDITABLE_COLUMNS,
      }),

    saveRatingTotals: (wines) =>
      upsertRows(database, "wines", {
        rows: wines.map(toWineRow),
        insertOnlyColumns: ["id", "venueId", ...EDITABLE_COLUMNS],
        updatedColumns: RATING_COLUMNS,
      }),
  };
}
