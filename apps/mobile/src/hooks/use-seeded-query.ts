import { hasErrorCode } from "@decivino/common";
import { hashKey, useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import type { CachedRecord } from "./use-cached-records";

/**
 * Queries a wine or an event, and returns the newest of the query's data and `cachedRecords`.
 * Unlike `initialData`, a cached record replaces older stored data and is dropped on a 404.
 */
export function useSeededQuery<Data>(
  options: { queryKey: QueryKey; queryFn: () => Promise<Data> },
  cachedRecords: CachedRecord<Data>[],
): QueryResult<Data> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, refetch } = useQuery(options);
  const queryHash = hashKey(options.queryKey);

  // A refetch clears `error`, so the 404 is kept in state.
  const [removedQueryHash, setRemovedQueryHash] = useState<string>();
  const isRemoved = removedQueryHash === queryHash;
  if (!isRemoved && hasErrorCode(error, "not_found")) setRemovedQueryHash(queryHash);

  useEffect(() => {
    // The venue on the previous screen still lists the removed record.
    if (isRemoved)
      void queryClient.invalidateQueries({ queryKey: PERSISTED_QUERIES.venue.keyPrefix });
  }, [isRemoved, queryClient]);

  const [newestRecord] = [{ data, updatedAt: dataUpdatedAt }, ...cachedRecords].sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );
  return { data: isRemoved ? data : newestRecord?.data, error, refetch };
}
