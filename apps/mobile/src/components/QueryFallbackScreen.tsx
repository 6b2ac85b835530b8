import type { ReactElement } from "react";
import type { QueryResult } from "@/lib/query-cache/query-result";
import { QueryFailure } from "./QueryFailure";
import { Screen } from "./Screen";
import { Skeleton } from "./Skeleton";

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
        <Skeleton hasCover rowCount={2} />
      )}
    </Screen>
  );
}
