import type { ClosedDateRange, OpeningInterval, Pour } from "@decivino/validators";

/** `submittedItems` was edited from `previousItems`, while another edit produced `storedItems`. */
export type ListVersions<Item> = {
  storedItems: Item[];
  submittedItems: Item[];
  previousItems: Item[];
};

/** Where both edits changed a key differently, `items` has the submitted version. */
export type MergeResult<Item> = { items: Item[]; conflictingKeys: (string | number)[] };

/** A three-way merge. Items with the same key change as one group. */
function mergeLists<Item>(
  { storedItems, submittedItems, previousItems }: ListVersions<Item>,
  getKey: (item: Item) => string | number,
  getValue: (item: Item) => string | number,
): MergeResult<Item> {
  const conflictingKeys: (string | number)[] = [];
  const items = [...new Set([...submittedItems, ...storedItems].map(getKey))].flatMap((key) => {
    const hasKey = (item: Item): boolean => getKey(item) === key;
    const [stored, submitted, previous] = [storedItems, submittedItems, previousItems].map(
      (version) => version.filter(hasKey).map(getValue).join(),
    );
    if (submitted === previous) return storedItems.filter(hasKey);
    // Equal changes, as when a request is repeated, do not conflict.
    if (stored !== previous && stored !== submitted) conflictingKeys.push(key);
    return submittedItems.filter(hasKey);
  });
  return { items, conflictingKeys };
}

export function mergeHours(versions: ListVersions<OpeningInterval>): MergeResult<OpeningInterval> {
  return mergeLists(
    versions,
    ({ weekday }) => weekday,
    ({ opens, closes, closed }) => `${opens}/${closes}/${closed}`,
  );
}

export function mergeClosures(
  versions: ListVersions<ClosedDateRange>,
): MergeResult<ClosedDateRange> {
  const getKey = ({ startDate, endDate }: ClosedDateRange): string => `${startDate}/${endDate}`;
  return mergeLists(versions, getKey, getKey);
}

function formatPour({ glassMl, priceMinor }: Pour): string {
  return `${glassMl}/${priceMinor}`;
}

export function mergeExtraPours(versions: ListVersions<Pour>): MergeResult<Pour> {
  return mergeLists(versions, ({ glassMl }) => glassMl, formatPour);
}

/** Each list holds one pour, whose volume and price are one value. */
export function mergeStandardPour(versions: ListVersions<Pour>): MergeResult<Pour> {
  return mergeLists(versions, () => "standard", formatPour);
}
