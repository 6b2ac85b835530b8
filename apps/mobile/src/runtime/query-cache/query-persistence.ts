import type { List, VenueSummary } from "@decivino/validators";
import {
  hashKey,
  partialMatchKey,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import type { Unsubscribe } from "@/device/device-services";
import { getActiveSession, useSessionStore } from "@/stores/session-store";
import { createCacheStorage, type CacheRow, type RowHeader } from "./cache-storage";
import { ACCOUNT_KEY_PREFIX, findPersistedSchema, PERSISTED_QUERIES } from "./persisted-queries";
import { evictCatalogVenues } from "./venue-catalog";
import { startWriteQueue } from "./write-queue";

const RESTORE_BATCH_SIZE = 16;

type QueryPersistence = {
  /** Resolves once the venue catalog, the account's rows and the newest rows are restored; the rest follow in batches. */
  restored: Promise<void>;
  stop: Unsubscribe;
};

function belongsToOtherUser({ userId }: RowHeader): boolean {
  return userId !== null && userId !== getActiveSession()?.user.id;
}

function isCatalogKey(queryKey: QueryKey): boolean {
  return partialMatchKey(queryKey, PERSISTED_QUERIES.venueCatalog.keyPrefix);
}

function isNeededAtStart({ userId, queryKey }: RowHeader): boolean {
  return userId !== null || isCatalogKey(queryKey);
}

function compareRestoreOrder({ header: left }: CacheRow, { header: right }: CacheRow): number {
  return (
    Number(isNeededAtStart(right)) - Number(isNeededAtStart(left)) ||
    right.updatedAt - left.updatedAt
  );
}

/** Returns the keys to evict last, the most important first. */
function listPriorityKeys(queryClient: QueryClient): QueryKey[] {
  const { favourites, venue, venueCatalog } = PERSISTED_QUERIES;
  const favouriteVenues =
    queryClient.getQueryData<List<VenueSummary>>(favourites.keyPrefix)?.items ?? [];
  return [
    favourites.keyPrefix,
    ...favouriteVenues.map(({ id }) => [...venue.keyPrefix, id]),
    venueCatalog.keyPrefix,
  ];
}

/** Mirrors `PERSISTED_QUERIES` to storage. The session store must be hydrated first. */
export function startQueryPersistence(queryClient: QueryClient): QueryPersistence {
  const storage = createCacheStorage();
  const queryCache = queryClient.getQueryCache();
  const writeQueue = startWriteQueue(saveQuery);
  let isRestoring = false;
  let restoreTimer: ReturnType<typeof setTimeout> | undefined;

  function restoreRow({ header, dataJson }: CacheRow): void {
    const { queryKey, updatedAt } = header;
    // Between batches, the row can be deleted and its query can receive newer data.
    const cachedUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (!storage.hasRow(queryKey) || cachedUpdatedAt > updatedAt) return;
    const schema = findPersistedSchema(queryKey);
    if (!schema) return storage.deleteRow(queryKey);
    try {
      queryClient.setQueryData(queryKey, schema.parse(JSON.parse(dataJson)), { updatedAt });
      queryCache.get(hashKey(queryKey))?.invalidate();
    } catch {
      storage.deleteRow(queryKey);
    }
  }

  function restoreBatches(rows: CacheRow[]): void {
    isRestoring = true;
    rows.splice(0, RESTORE_BATCH_SIZE).forEach(restoreRow);
    isRestoring = false;
    if (rows.length > 0) restoreTimer = setTimeout(() => restoreBatches(rows));
  }

  function saveQuery({ queryKey, state: { data, dataUpdatedAt: updatedAt } }: Query): void {
    const userId = partialMatchKey(queryKey, ACCOUNT_KEY_PREFIX)
      ? getActiveSession()?.user.id
      : null;
    // The data can be cleared while its write is queued.
    if (userId === undefined || data === undefined) return;
    const row = { header: { queryKey, updatedAt, userId }, dataJson: JSON.stringify(data) };
    const { isOversized, evictedKeys } = storage.writeRow(row, listPriorityKeys(queryClient));
    if (isOversized && isCatalogKey(queryKey)) evictCatalogVenues(queryClient);
    for (const evictedKey of evictedKeys) {
      const evictedQuery = queryCache.get(hashKey(evictedKey));
      if (evictedQuery?.getObserversCount() === 0) queryCache.remove(evictedQuery);
    }
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const queryKey = event.query.queryKey as QueryKey;
    if (isRestoring || event.type !== "updated" || !findPersistedSchema(queryKey)) return;
    const { action, query } = event;
    if (action.type === "success") writeQueue.enqueueItem(query as Query);
    // A 404, a 403 and a reset each clear the data.
    if (action.type === "setState" && query.state.data === undefined) storage.deleteRow(queryKey);
  }

  const unsubscribeFromCache = queryCache.subscribe(handleCacheEvent);
  const unsubscribeFromSession = useSessionStore.subscribe(() =>
    storage.deleteRows(belongsToOtherUser),
  );

  return {
    restored: storage.readRows().then((rows) => {
      storage.deleteRows(belongsToOtherUser);
      restoreBatches(rows.sort(compareRestoreOrder));
    }),
    stop() {
      clearTimeout(restoreTimer);
      writeQueue.stop();
      unsubscribeFromCache();
      unsubscribeFromSession();
    },
  };
}
