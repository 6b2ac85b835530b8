import { isDeepStrictEqual } from "node:util";
import type { z } from "zod";
import { RequestError } from "../errors";

type ListEdit<Item> = {
  fieldName: string;
  /** The rules that the merged list must satisfy. */
  schema: z.ZodType<Item[]>;
  /** Items with the same key change as one group. */
  getKey: (item: Item) => string;
  storedItems: Item[];
  /** Undefined keeps `storedItems`. */
  submittedItems: Item[] | undefined;
  /** The list that `submittedItems` was edited from. Undefined replaces `storedItems`. */
  previousItems: Item[] | undefined;
};

/**
 * A three-way merge. Throws `edit_conflict` if a group has changed differently in `storedItems` and
 * `submittedItems`, or if the merged list fails `schema`.
 */
export function mergeListEdit<Item>({
  fieldName,
  schema,
  getKey,
  storedItems,
  submittedItems,
  previousItems,
}: ListEdit<Item>): Item[] {
  if (!submittedItems || !previousItems) return submittedItems ?? storedItems;

  const keys = new Set([...submittedItems, ...storedItems].map(getKey));
  const mergedItems = [...keys].flatMap((key) => {
    const hasKey = (item: Item): boolean => getKey(item) === key;
    const storedGroup = storedItems.filter(hasKey);
    const submittedGroup = submittedItems.filter(hasKey);
    const previousGroup = previousItems.filter(hasKey);
    if (isDeepStrictEqual(storedGroup, previousGroup)) return submittedGroup;
    if (isDeepStrictEqual(submittedGroup, previousGroup)) return storedGroup;
    // Both made the same change, as when a request is repeated.
    if (isDeepStrictEqual(submittedGroup, storedGroup)) return storedGroup;
    throw new RequestError("edit_conflict", `${fieldName}: another edit has changed ${key}`);
  });

  const issue = schema.safeParse(mergedItems).error?.issues[0];
  if (issue) {
    throw new RequestError(
      "edit_conflict",
      `${fieldName} is invalid when merged with another edit: ${issue.message}`,
    );
  }
  return mergedItems;
}
