import type { ReactNode } from "react";
import { QueryFailure } from "./QueryFailure";
import { Skeleton } from "./Skeleton";

type QueryBoundaryProps<Data> = {
  query: { data: Data | undefined; error: Error | null; refetch: () => Promise<unknown> };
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
  return skeleton ?? <Skeleton />;
}
