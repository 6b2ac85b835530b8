import { setImmediate } from "node:timers/promises";
import {
  applyQueryPrice,
  getOpenStatus,
  listTastePatterns,
  listWineConditions,
  memoizeFunction,
  type SortKey,
} from "@decivino/common";
import {
  CURRENCIES,
  idSchema,
  type List,
  type Page,
  type RadiusQuery,
  type VenueMatches,
  type VenueMatchesQuery,
  type VenueSummary,
  type Wine,
  type WineSearchQuery,
  type WineWithVenue,
} from "@decivino/validators";
import { z } from "zod";
import type { ConnectionPool } from "../database/connection-pool";
import { selectRows } from "../database/select-rows";
import { calculateSearchMasks } from "../derived-data/search-masks";
import { serializeList, type SerializedJson } from "../derived-data/serialized-json";
import { hashWineIdentity } from "../derived-data/wine-columns";
import { escapeLikePattern } from "./conditions";
import { decodeCursor, encodeCursor } from "./pagination";
import {
  getSearchStatement,
  NEARBY_SUMMARIES_STATEMENT,
  SAME_WINE_STATEMENT,
  type SearchKind,
} from "./wine-search.statements";

/** Covers the active wines of approved venues. */
export type WineSearchRepository = {
  searchWines: (query: WineSearchQuery) => Promise<SerializedJson<Page<WineWithVenue>>>;
  /** The venues that have a match, nearest first. */
  searchWinesByVenue: (query: VenueMatchesQuery) => Promise<SerializedJson<Page<VenueMatches>>>;
  /** The cheapest wine with the identity of `wine` at each other venue, nearest first. */
  listSameWines: (
    wine: Wine,
    area: RadiusQuery,
    limit: number,
  ) => Promise<SerializedJson<List<WineWithVenue>>>;
};

/**
 * Distance of the currency's nearest match and the currency (both constant unless sorted by
 * price), the sorted value, the venue's distance, and the wine's sort name and ID.
 */
export const wineSortKeySchema = z.tuple([
  z.number(),
  z.enum([...CURRENCIES, ""]),
  z.number(),
  z.number(),
  z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u),
  idSchema,
]);

export const venueDistanceKeySchema = z.tuple([z.number(), idSchema]);

/** Other requests run between batches of this many schedules. */
const SCHEDULE_BATCH_SIZE = 200;

const SAMPLE_RADIUS_KM = 10;

type PageRow = { itemsJson: string | null; sortKeys: SortKey[] | null };
/** A short page has no `lastKey`, and the last page no `nextPageKey`. */
type ResultPage = { itemsJson: string } & Partial<
  Record<"firstKey" | "lastKey" | "nextPageKey", SortKey>
>;

export function toLikePatterns(substrings: string[]): string[] {
  return substrings.map((text) => `%${escapeLikePattern(text)}%`);
}

const listSubstringParameters = memoizeFunction((substring: string): string[] => {
  const { venueMask, searchMask } = calculateSearchMasks(substring);
  return [venueMask, searchMask, substring];
});

function serializePage<Item>({
  itemsJson,
  lastKey,
  nextPageKey,
}: ResultPage): SerializedJson<Page<Item>> {
  return serializeList([itemsJson], {
    nextCursor: lastKey && nextPageKey ? encodeCursor(lastKey) : null,
  });
}

/** A page that ends near the centre spares a wide search the schedules of all further venues. */
async function selectNearestPage<Query extends VenueMatchesQuery>(
  query: Query,
  selectPage: (query: Query) => Promise<ResultPage>,
): Promise<ResultPage> {
  if (query.openAt && query.radiusKm > 2 * SAMPLE_RADIUS_KM) {
    const page = await selectPage({ ...query, radiusKm: SAMPLE_RADIUS_KM });
    if (page.nextPageKey) return page;
  }
  return selectPage(query);
}

export function createWineSearchRepository(pool: ConnectionPool): WineSearchRepository {
  async function listOpenVenueIds(areaParameters: number[], instant: Date): Promise<string[]> {
    const rows = await selectRows<{ summaryJson: string }>(
      pool,
      NEARBY_SUMMARIES_STATEMENT,
      areaParameters,
    );
    const venueIds: string[] = [];
    for (const [index, { summaryJson }] of rows.entries()) {
      if (index % SCHEDULE_BATCH_SIZE === 0) await setImmediate();
      const venue = JSON.parse(summaryJson) as VenueSummary;
      if (getOpenStatus(venue, instant).state === "open") venueIds.push(venue.id);
    }
    return venueIds;
  }

  /** Runs a statement with the parameters of `query` around its own. */
  async function selectPage(
    query: VenueMatchesQuery,
    kind: SearchKind,
    parameters: unknown[],
  ): Promise<ResultPage> {
    const { lat, lng, radiusKm, openAt, currency, maxPriceMinor } = applyQueryPrice(query);
    const hasPriceFilter = (currency ?? maxPriceMinor) !== undefined;
    const area = [lat, lng, radiusKm];
    const openVenueIds = openAt && (await listOpenVenueIds(area, new Date(openAt)));
    const conditions = listWineConditions(query);
    const statement = getSearchStatement(kind, {
      substringCounts: conditions.map(({ length }) => length),
      hasPriceFilter,
    });
    const [row] = await selectRows<PageRow>(pool, statement, [
      ...area,
      openVenueIds,
      ...parameters,
      ...(hasPriceFilter ? [currency, maxPriceMinor] : []),
      ...conditions.flat().flatMap((text) => listSubstringParameters(text)),
    ]);
    const [firstKey, lastKey, nextPageKey] = row?.sortKeys ?? [];
    return { itemsJson: row?.itemsJson ?? "", firstKey, lastKey, nextPageKey };
  }

  /** A full page of one currency near the centre limits the prices that a wide search must read. */
  async function findPriceBound(
    query: WineSearchQuery,
    afterKey: SortKey | undefined,
  ): Promise<SortKey | undefined> {
    if (query.sort !== "price" || query.radiusKm <= 2 * SAMPLE_RADIUS_KM) return undefined;
    const { firstKey, nextPageKey } = await selectWines({ ...query, radiusKm: SAMPLE_RADIUS_KM });
    const [, currency] = afterKey ?? firstKey ?? [];
    return nextPageKey?.[1] === currency ? nextPageKey?.slice(0, 3) : undefined;
  }

  async function selectWines(query: WineSearchQuery): Promise<ResultPage> {
    const afterKey = query.cursor ? decodeCursor(query.cursor, wineSortKeySchema) : undefined;
    const bound = await findPriceBound(query, afterKey);
    return selectPage(query, bound ? "boundedPrice" : query.sort, [
      ...(afterKey ?? Array<null>(6).fill(null)),
      ...(bound ?? []),
    ]);
  }

  function selectVenues(query: VenueMatchesQuery): Promise<ResultPage> {
    const { cursor } = query;
    const afterKey = cursor ? decodeCursor(cursor, venueDistanceKeySchema) : [null, null];
    const tastePatterns = toLikePatterns(listTastePatterns(query));
    return selectPage(query, "venue", [...afterKey, tastePatterns]);
  }

  return {
    async searchWines(query) {
      const isNearestFirst = query.sort === "distance";
      return serializePage(
        await (isNearestFirst ? selectNearestPage(query, selectWines) : selectWines(query)),
      );
    },

    searchWinesByVenue: async (query) =>
      serializePage(await selectNearestPage(query, selectVenues)),

    async listSameWines(wine, { lat, lng, radiusKm }, limit) {
      const parameters = [lat, lng, radiusKm, hashWineIdentity(wine), wine.venueId, limit];
      const rows = await selectRows<{ itemJson: string }>(pool, SAME_WINE_STATEMENT, parameters);
      return serializeList(rows.map((row) => row.itemJson));
    },
  };
}
