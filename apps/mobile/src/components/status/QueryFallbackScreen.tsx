import type { ReactElement } from "react";
import { Screen } from "@/components/layout/Screen";
import type { QueryResult } from "@/lib/query-cache/query-result";
import { LoadingSkeleton } from "./LoadingSkeleton";
import { QueryFailure } from "./QueryFailure";

type QueryFallbackScreenProps = {
  title: string;
  query: QueryResult<unknown>;
};

/** Replaces a `CoverScreen` while its query has no data. */
export function QueryFallbackScreen({
  title,
  query: { error, refetch },
}: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen title={title}>
      {error ? (
        <QueryFailure error={error} onRetry={() => void refetch()} />
      ) : (
        <LoadingSkeleton hasCover rowCount={2} />
      )}
    </Screen>
  );
}
