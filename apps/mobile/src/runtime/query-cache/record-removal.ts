import { partialMatchKey, type QueryClient, type QueryKey } from "@tanstack/react-query";
import { ACCOUNT_KEY_PREFIX, findPersistedSchema, PERSISTED_QUERIES } from "./persisted-queries";

const { venue, wine, event } = PERSISTED_QUERIES;

type ListItem = { id?: string; venue?: { id?: string } } | null;

/** Omits, from every array within `value`, the record and the records of that venue. */
function omitRecord(value: unknown, recordId: string): unknown {
  if (Array.isArray(value)) {
    return (value as ListItem[])
      .filter((item) => item?.id !== recordId && item?.venue?.id !== recordId)
      .map((item) => omitRecord(item, recordId));
  }
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, property]) => [key, omitRecord(property, recordId)]),
  );
}

/** The Operator Console and the Admin Queue, which are never stored, also list records that are not public. */
function holdsPublicRecords(queryKey: QueryKey): boolean {
  return !partialMatchKey(queryKey, ACCOUNT_KEY_PREFIX) || Boolean(findPersistedSchema(queryKey));
}

/** If `missingKey` is the query of a venue, a wine or an event, removes it from every cached list. */
export function removeMissingRecord(queryClient: QueryClient, missingKey: QueryKey): void {
  if (![venue, wine, event].some(({ keyPrefix }) => partialMatchKey(missingKey, keyPrefix))) return;
  const recordId = String(missingKey[1]);
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    if (holdsPublicRecords(queryKey) && JSON.stringify(state.data ?? "").includes(recordId)) {
      queryClient.setQueryData(queryKey, omitRecord(state.data, recordId), {
        updatedAt: state.dataUpdatedAt,
      });
    }
  }
}
