import {
  notifyManager,
  replaceEqualDeep,
  useQueryClient,
  type QueryCache,
  type QueryKey,
} from "@tanstack/react-query";
import { useMemo, useSyncExternalStore } from "react";

/** Data from another query, with the time at which that query received it. */
export type CachedRecord<Data> = { data: Data; updatedAt: number };

type RecordStore<Data> = {
  subscribe: (listener: () => void) => () => void;
  getSnapshot: () => CachedRecord<Data>[];
};

function createRecordStore<Data>(queryCache: QueryCache, keyPrefix: QueryKey): RecordStore<Data> {
  let snapshot: CachedRecord<Data>[] = [];

  return {
    subscribe: (listener) =>
      queryCache.subscribe(({ type }) => {
        // Every query hook that mounts or renders emits observer events, which change no data.
        if (!type.startsWith("observer")) notifyManager.schedule(listener);
      }),
    getSnapshot() {
      const records = queryCache
        .findAll({ queryKey: keyPrefix })
        .flatMap(({ state }) =>
          state.data === undefined
            ? []
            : { data: state.data as Data, updatedAt: state.dataUpdatedAt },
        );
      snapshot = replaceEqualDeep(snapshot, records);
      return snapshot;
    },
  };
}

/**
 * Returns the data of every cached query under the constant `keyPrefix`, without a request.
 * `getQueryData` would not update during render, because React Compiler memoizes its result.
 */
export function useCachedRecords<Data>(keyPrefix: QueryKey): CachedRecord<Data>[] {
  const queryClient = useQueryClient();
  const store = useMemo(
    () => createRecordStore<Data>(queryClient.getQueryCache(), keyPrefix),
    [queryClient, keyPrefix],
  );

  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
