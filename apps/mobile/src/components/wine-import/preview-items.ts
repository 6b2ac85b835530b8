import type { SkippedRow, WineFields, WineImportResult } from "@decivino/validators";

/** The unchanged wines come last, because they need no review. */
const PREVIEW_GROUPS = ["updated", "created", "missing", "skippedRows", "unchanged"] as const;

type PreviewContent =
  | { type: "heading" }
  | { type: "wine"; wine: WineFields & { previous?: WineFields } }
  | { type: "skippedRow"; skippedRow: SkippedRow };

export type PreviewItem = PreviewContent & { id: string; group: (typeof PREVIEW_GROUPS)[number] };

/** Flattens the non-empty groups of `result` into the items of one virtualized list. */
export function listPreviewItems(result: WineImportResult): PreviewItem[] {
  return PREVIEW_GROUPS.filter((group) => result[group].length > 0).flatMap((group) => {
    const contents: PreviewContent[] =
      group === "skippedRows"
        ? result[group].map((skippedRow) => ({ type: "skippedRow", skippedRow }))
        : result[group].map((wine) => ({ type: "wine", wine }));
    return [{ type: "heading" } as const, ...contents].map((content, index) => ({
      ...content,
      group,
      id: `${group}-${index}`,
    }));
  });
}
