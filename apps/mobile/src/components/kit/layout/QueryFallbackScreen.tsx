import type { ReactElement } from "react";
import { Screen } from "./Screen";
import { LoadingSkeleton } from "@/components/kit/status/LoadingSkeleton";
import { QueryFailure } from "@/components/kit/status/QueryFailure";
import type { QueryResult } from "@/runtime/query-cache/query-result";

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
