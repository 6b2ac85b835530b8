import type { ReactNode } from "react";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { LoadingSkeleton } from "./LoadingSkeleton";
import { QueryFailure } from "./QueryFailure";

type QueryBoundaryProps<Data> = {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the query's data whenever it has any, even if the latest refetch failed. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactNode {
  const { data, error, refetch } = query;
  if (data !== undefined) return children(data);
  if (error) return <QueryFailure error={error} onRetry={() => void refetch()} />;
  return skeleton ?? <LoadingSkeleton />;
}
