import { hasErrorCode } from "@decivino/common";
import { useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useEffect } from "react";
import type { CachedRecord } from "@/lib/query-cache/cached-records";
import { PERSISTED_QUERIES } from "@/lib/query-cache/persisted-queries";

export type SeededQuery<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/**
 * Queries a wine or an event, and returns the newest of the query's data and `cachedRecords`.
 * Unlike `initialData`, a cached record replaces older stored data and is dropped on a 404.
 */
export function useSeededQuery<Data>(
  options: { queryKey: QueryKey; queryFn: () => Promise<Data> },
  cachedRecords: CachedRecord<Data>[],
): SeededQuery<Data> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt, error, refetch } = useQuery(options);
  const isRemoved = hasErrorCode(error, "not_found");
  const [newestRecord] = [{ data, updatedAt: dataUpdatedAt }, ...cachedRecords].sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );

  useEffect(() => {
    // The venue on the previous screen still lists the removed record.
    if (isRemoved)
      void queryClient.invalidateQueries({ queryKey: PERSISTED_QUERIES.venue.keyPrefix });
  }, [isRemoved, queryClient]);

  return { data: isRemoved ? undefined : newestRecord?.data, error, refetch };
}
