import { hasErrorCode } from "@decivino/common";

/** The part of a query's result that a screen renders. A hook that derives its data returns this too. */
export type QueryResult<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** After such an error, no cached copy of the query's data may be shown. */
export function isInaccessibleError(error: unknown): boolean {
  return hasErrorCode(error, "not_found") || hasErrorCode(error, "forbidden");
}
