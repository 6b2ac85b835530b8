import type { WineDraft } from "@decivino/validators";
import { getRowStatus, listReviewRows, type MissingWine, type ReviewRow } from "./review";

/** The unchanged wines come last, because they need no review. */
const REVIEW_GROUPS = ["reactivated", "listed", "missing", "excluded", "unchanged"] as const;
type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export type ReviewItem = { id: string } & (
  | { type: "heading"; group: ReviewGroup; count: number }
  | { type: "row"; row: ReviewRow }
  | { type: "missingWine"; missingWine: MissingWine }
);

/** Returns the group of each row as drafted, so that no answer moves a row in the list. */
export function listRowGroups(draft: WineDraft): ReviewGroup[] {
  return listReviewRows({ draft, columns: {}, editsBySourceKey: {}, keptWines: {} })
    .map(getRowStatus)
    .map((status) => REVIEW_GROUPS.find((group) => group === status) ?? "listed");
}

/** Flattens the non-empty groups into the items of one virtualized list. */
export function listReviewItems(
  rows: ReviewRow[],
  rowGroups: ReviewGroup[],
  missingWines: MissingWine[],
): ReviewItem[] {
  return REVIEW_GROUPS.flatMap((group) => {
    const items: ReviewItem[] =
      group === "missing"
        ? missingWines.map((missingWine) => ({
            id: missingWine.wine.id,
            type: "missingWine",
            missingWine,
          }))
        : rows
            .filter((_, index) => rowGroups[index] === group)
            .map((row) => ({ id: row.sourceKey, type: "row", row }));
    return items.length > 0
      ? [{ id: group, type: "heading", group, count: items.length }, ...items]
      : [];
  });
}
