/** The part of a query's result that a screen renders. A hook that derives its data returns this too. */
export type QueryResult<Data> = {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
};
