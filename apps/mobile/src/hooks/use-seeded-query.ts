import { useQuery, type QueryKey } from "@tanstack/react-query";
import { isInaccessibleError, type QueryResult } from "@/runtime/query-cache/query-result";
import type { CachedRecord } from "./use-cached-records";

/**
 * Queries a wine or an event, and returns the newest of the query's data and `cachedRecords`.
 * Unlike `initialData`, a cached record replaces older stored data and is dropped on a 403 or 404.
 */
export function useSeededQuery<Data>(
  options: { queryKey: QueryKey; queryFn: () => Promise<Data>; gcTime?: number },
  cachedRecords: CachedRecord<Data>[],
): QueryResult<Data> {
  const { data, dataUpdatedAt, error, refetch } = useQuery(options);
  const [newestRecord] = [{ data, updatedAt: dataUpdatedAt }, ...cachedRecords].sort(
    (left, right) => right.updatedAt - left.updatedAt,
  );
  return {
    data: isInaccessibleError(error) ? undefined : newestRecord?.data,
    error,
    refetch,
  };
}
