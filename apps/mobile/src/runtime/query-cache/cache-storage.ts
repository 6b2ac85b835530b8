import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey, noop, type QueryKey } from "@tanstack/react-query";
import { z } from "zod";

/** The number is the format version. */
const ROW_KEY_PREFIX = "decivino:query:1:";

// Android's AsyncStorage cannot read a row above about 2 MB and holds 6 MB in all.
const MAX_ROW_BYTES = 1_800_000;
const MAX_TOTAL_BYTES = 4_000_000;

const rowHeaderSchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  updatedAt: z.number(),
  /** The owner of account data; `null` for public data. */
  userId: z.string().nullable(),
});
export type RowHeader = z.output<typeof rowHeaderSchema>;

/** Stored as two lines of JSON, so that the header can be read without parsing the data. */
export type CacheRow = { header: RowHeader; dataJson: string };

/** An oversized row is not stored, and its previous version is deleted. */
type WriteResult = { isOversized: boolean; evictedKeys: QueryKey[] };

/** One row per query. Storage failures are ignored, because every row can be fetched again. */
export type CacheStorage = {
  readRows: () => Promise<CacheRow[]>;
  /** Evicts the oldest rows, those in `priorityKeys` last, to stay within the size limit. */
  writeRow: (row: CacheRow, priorityKeys: QueryKey[]) => WriteResult;
  hasRow: (queryKey: QueryKey) => boolean;
  deleteRow: (queryKey: QueryKey) => void;
  deleteRows: (predicate: (header: RowHeader) => boolean) => void;
};

function getRowKey(queryKey: QueryKey): string {
  return ROW_KEY_PREFIX + hashKey(queryKey);
}

function countRowBytes(rowKey: string, value: string): number {
  return new TextEncoder().encode(rowKey + value).length;
}

async function readStoredPairs(): Promise<readonly (readonly [string, string | null])[]> {
  const rowKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ROW_KEY_PREFIX));
  try {
    return await AsyncStorage.multiGet(rowKeys);
  } catch {
    // Unread rows would escape both the size limit and the deletion of account data.
    await AsyncStorage.multiRemove(rowKeys);
    return [];
  }
}

export function createCacheStorage(): CacheStorage {
  const entriesByRowKey = new Map<string, { header: RowHeader; byteCount: number }>();

  function removeEntry(rowKey: string): void {
    entriesByRowKey.delete(rowKey);
    AsyncStorage.removeItem(rowKey).catch(noop);
  }

  function indexRow(rowKey: string, value: string): CacheRow[] {
    const [headerJson = "", dataJson = ""] = value.split("\n");
    try {
      const header = rowHeaderSchema.parse(JSON.parse(headerJson));
      entriesByRowKey.set(rowKey, { header, byteCount: countRowBytes(rowKey, value) });
      return [{ header, dataJson }];
    } catch {
      removeEntry(rowKey);
      return [];
    }
  }

  function evictRows(priorityKeys: QueryKey[]): QueryKey[] {
    let totalBytes = [...entriesByRowKey.values()].reduce(
      (sum, { byteCount }) => sum + byteCount,
      0,
    );
    if (totalBytes <= MAX_TOTAL_BYTES) return [];

    // Rank 0 is evicted first, and the first of priorityKeys last.
    const rankByRowKey = new Map(
      priorityKeys.map((queryKey, index) => [getRowKey(queryKey), priorityKeys.length - index]),
    );
    const candidates = [...entriesByRowKey]
      .map(([rowKey, entry]) => ({ rowKey, rank: rankByRowKey.get(rowKey) ?? 0, ...entry }))
      .sort(
        (left, right) => left.rank - right.rank || left.header.updatedAt - right.header.updatedAt,
      );

    const evictedKeys: QueryKey[] = [];
    for (const { rowKey, header, byteCount } of candidates) {
      if (totalBytes <= MAX_TOTAL_BYTES) break;
      removeEntry(rowKey);
      totalBytes -= byteCount;
      evictedKeys.push(header.queryKey);
    }
    return evictedKeys;
  }

  return {
    async readRows() {
      const pairs = await readStoredPairs().catch(() => []);
      return pairs.flatMap(([rowKey, value]) => indexRow(rowKey, value ?? ""));
    },

    writeRow({ header, dataJson }, priorityKeys) {
      const rowKey = getRowKey(header.queryKey);
      const value = `${JSON.stringify(header)}\n${dataJson}`;
      const byteCount = countRowBytes(rowKey, value);
      if (byteCount > MAX_ROW_BYTES) {
        removeEntry(rowKey);
        return { isOversized: true, evictedKeys: [] };
      }
      entriesByRowKey.set(rowKey, { header, byteCount });
      const evictedKeys = evictRows(priorityKeys);
      if (entriesByRowKey.has(rowKey)) AsyncStorage.setItem(rowKey, value).catch(noop);
      return { isOversized: false, evictedKeys };
    },

    hasRow: (queryKey) => entriesByRowKey.has(getRowKey(queryKey)),

    deleteRow: (queryKey) => removeEntry(getRowKey(queryKey)),

    deleteRows(predicate) {
      for (const [rowKey, { header }] of entriesByRowKey) {
        if (predicate(header)) removeEntry(rowKey);
      }
    },
  };
}
