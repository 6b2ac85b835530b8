import {
  completePours,
  convertDraftRow,
  formatColumnAssignments,
  listMissingValues,
} from "@decivino/common";
import {
  COLUMN_FIELDS,
  hasDistinctPourVolumes,
  LIMITS,
  wineDraftSchema,
  wineFieldsSchema,
  type DraftRow,
  type StoredWine,
  type WineDraft,
  type WineReview,
} from "@decivino/validators";
import { z } from "zod";

const rowEditSchema = z.object({
  // Not the row's schema, whose defaults would become edits.
  values: z.custom<Partial<DraftRow>>((values) => typeof values === "object"),
  answeredFields: z.array(z.string()),
});
type RowEdit = z.output<typeof rowEditSchema>;

/** The edits are kept apart from the draft, so that they also apply to a newer draft of the source. */
export const reviewStateSchema = z.object({
  draft: wineDraftSchema,
  columns: z.record(z.string(), z.enum(COLUMN_FIELDS)),
  editsBySourceKey: z.record(z.string(), rowEditSchema),
  /** By wine ID, whether a wine that has no included row stays on the list. */
  keptWines: z.record(z.string(), z.boolean()),
});
export type ReviewState = z.output<typeof reviewStateSchema>;

/** `questions` are those that are still open. */
export type ReviewRow = DraftRow & { storedWine: StoredWine | undefined };
export type MissingWine = { wine: StoredWine; isKept: boolean };

/** What the source does not say remains as it is in the wine that the operator has linked. */
function completeRow(row: DraftRow, storedWine: StoredWine): DraftRow {
  const storedValues = Object.entries(storedWine).filter(
    ([field]) => row[field as keyof DraftRow] === null,
  );
  return {
    ...row,
    ...Object.fromEntries(storedValues),
    tags: row.tags.length > 0 ? row.tags : storedWine.tags,
    pours: completePours(row.pours, storedWine),
  };
}

function listOpenQuestions(row: DraftRow, { answeredFields }: RowEdit): DraftRow["questions"] {
  const unansweredQuestions = row.questions.filter(
    ({ field, code }) => !answeredFields.includes(field) && !code.startsWith("missing_"),
  );
  const questions = [
    ...unansweredQuestions,
    ...listMissingValues(row).filter(
      ({ field }) => !unansweredQuestions.some((question) => question.field === field),
    ),
  ];
  const wine = questions.length === 0 ? convertDraftRow(row) : undefined;
  const isInvalid =
    wine &&
    !(
      hasDistinctPourVolumes(wine) && wineFieldsSchema.safeParse({ ...wine, active: true }).success
    );
  return isInvalid ? [{ field: "name", code: "invalid_value" }] : questions;
}

export function listReviewRows({ draft, editsBySourceKey }: ReviewState): ReviewRow[] {
  const winesById = new Map(draft.storedWines.map((wine) => [wine.id, wine]));
  const linkedWines = new Set<StoredWine>();

  return draft.rows.map((draftRow) => {
    const edit = editsBySourceKey[draftRow.sourceKey];
    const storedWine = winesById.get({ ...draftRow, ...edit?.values }.wineId ?? "");
    const baseRow =
      storedWine && edit?.answeredFields.includes("wineId")
        ? completeRow(draftRow, storedWine)
        : draftRow;
    const row = { ...baseRow, ...edit?.values, wineId: storedWine?.id ?? null, storedWine };
    if (!row.isIncluded) return { ...row, questions: [] };

    const questions = edit ? listOpenQuestions(row, edit) : [...row.questions];
    if (storedWine && linkedWines.has(storedWine))
      questions.push({ field: "wineId", code: "multiple_matches" });
    if (storedWine) linkedWines.add(storedWine);
    return { ...row, questions };
  });
}

export type RowStatus =
  "question" | "created" | "reactivated" | "updated" | "unchanged" | "excluded";

export function getRowStatus(row: ReviewRow): RowStatus {
  const { isIncluded, questions, storedWine } = row;
  if (!isIncluded) return "excluded";
  if (questions.length > 0) return "question";
  if (!storedWine) return "created";
  if (!storedWine.active) return "reactivated";
  const { sourceKey, wineId, ...fields } = convertDraftRow(row) ?? {};
  return JSON.stringify({ ...storedWine, ...fields }) === JSON.stringify(storedWine)
    ? "unchanged"
    : "updated";
}

/** A wine stays on the list by default, unless the source marks it as sold out. */
export function listMissingWines(
  { draft, keptWines }: ReviewState,
  rows: ReviewRow[],
): MissingWine[] {
  const listedIds = new Set(
    rows.filter(({ isIncluded }) => isIncluded).map(({ wineId }) => wineId),
  );
  const soldOutIds = new Set(
    draft.rows
      .filter(
        ({ exclusionReason, questions }) =>
          exclusionReason === "unavailable" && questions.length === 0,
      )
      .map(({ wineId }) => wineId),
  );
  return draft.storedWines
    .filter(({ id, active }) => active && !listedIds.has(id))
    .map((wine) => ({ wine, isKept: keptWines[wine.id] ?? !soldOutIds.has(wine.id) }));
}

export function createWineReview(state: ReviewState): WineReview {
  const rows = listReviewRows(state);
  return {
    listVersion: state.draft.listVersion,
    wines: rows.flatMap((row) => (row.isIncluded && convertDraftRow(row)) || []),
    excludedSourceKeys: rows
      .filter(({ isIncluded, sourceKey }) => !isIncluded && sourceKey in state.editsBySourceKey)
      .map(({ sourceKey }) => sourceKey)
      .slice(0, LIMITS.winesPerVenue),
    deactivatedWineIds: listMissingWines(state, rows)
      .filter(({ isKept }) => !isKept)
      .map(({ wine }) => wine.id),
    columns: formatColumnAssignments(state.columns),
  };
}

/** Drops each link that `draft` has since decided otherwise, as it does when an unanswered save did succeed. */
export function rebaseEdits(state: ReviewState, draft: WineDraft): ReviewState["editsBySourceKey"] {
  const previousIds = new Map(state.draft.rows.map(({ sourceKey, wineId }) => [sourceKey, wineId]));
  return Object.fromEntries(
    draft.rows.flatMap(({ sourceKey, wineId: draftWineId }) => {
      const edit = state.editsBySourceKey[sourceKey];
      if (!edit) return [];
      if (previousIds.get(sourceKey) === draftWineId) return [[sourceKey, edit]];
      const { wineId, ...values } = edit.values;
      return [
        [
          sourceKey,
          { values, answeredFields: edit.answeredFields.filter((field) => field !== "wineId") },
        ],
      ];
    }),
  );
}
