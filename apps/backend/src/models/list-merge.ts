import type { ListVersions, MergeResult } from "@decivino/common";
import type { z } from "zod";
import { RequestError } from "../errors";

type ListEdit<Item> = {
  fieldName: string;
  /** The rules that the merged list must satisfy. */
  schema: z.ZodType<Item[]>;
  mergeItems: (versions: ListVersions<Item>) => MergeResult<Item>;
  storedItems: Item[];
  /** Undefined keeps `storedItems`. */
  submittedItems: Item[] | undefined;
  /** The list that `submittedItems` was edited from. Undefined replaces `storedItems`. */
  previousItems: Item[] | undefined;
};

/** Throws `edit_conflict` if the edits conflict, or if the merged list fails `schema`. */
export function mergeListEdit<Item>({
  fieldName,
  schema,
  mergeItems,
  storedItems,
  submittedItems,
  previousItems,
}: ListEdit<Item>): Item[] {
  if (!submittedItems || !previousItems) return submittedItems ?? storedItems;

  const { items, conflictingKeys } = mergeItems({ storedItems, submittedItems, previousItems });
  if (conflictingKeys.length > 0) {
    throw new RequestError(
      "edit_conflict",
      `${fieldName}: another edit has changed the items with key ${conflictingKeys.join(", ")}`,
    );
  }
  const issue = schema.safeParse(items).error?.issues[0];
  if (issue) {
    throw new RequestError(
      "edit_conflict",
      `${fieldName} is invalid when merged with another edit: ${issue.message}`,
    );
  }
  return items;
}
