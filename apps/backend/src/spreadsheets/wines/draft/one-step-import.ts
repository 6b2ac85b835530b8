import { convertDraftRow } from "@decivino/common";
import type {
  ImportError,
  QuestionCode,
  StoredWine,
  WineImportResult,
  WineReview,
} from "@decivino/validators";
import { createExcerpt } from "../../normalization/text";
import type { DetailedDraft, DetailedDraftRow } from "./create-draft";
import { planChanges } from "./plan-changes";

const MAX_REPORTED_ERROR_COUNT = 100;

/** Apps of version 1.1 have advice only for the codes on the right. */
const ERROR_CODE_BY_QUESTION: Partial<Record<QuestionCode, string>> = {
  possible_match: "multiple_matches",
  uncertain_colour: "missing_colour",
  uncertain_availability: "invalid_boolean",
  uncertain_price: "invalid_price",
};

const NO_WINES_ERROR: ImportError = {
  sheet: null,
  row: 1,
  column: null,
  code: "no_data_rows",
  value: "",
  message: "the file has no wine with a glass price",
};

function listErrors({ sheet, row, name, sourceText, questions }: DetailedDraftRow): ImportError[] {
  return questions.map(({ field, code, column = null, value = name ?? sourceText }) => ({
    sheet,
    row,
    column,
    code: ERROR_CODE_BY_QUESTION[code] ?? code,
    value: createExcerpt(value),
    message: `${field} has the open question ${code}; correct the file, or review a draft of it`,
  }));
}

/** Accepts the draft as it is. `review` is absent if a question is open; the result then has only errors. */
export function planOneStepImport(
  draft: DetailedDraft,
  storedWines: StoredWine[],
  deactivateMissing: boolean,
): { result: WineImportResult; review?: WineReview } {
  const includedRows = draft.rows.filter(({ isIncluded }) => isIncluded);
  const excludedRows = draft.rows.filter(({ isIncluded }) => !isIncluded);
  const unavailableRows = excludedRows.filter(
    ({ exclusionReason }) => exclusionReason === "unavailable",
  );
  const errors = [...includedRows, ...unavailableRows].flatMap(listErrors);
  if (includedRows.length + unavailableRows.length === 0) errors.push(NO_WINES_ERROR);
  const report = {
    ignoredColumns: draft.columns
      .filter(({ field, title }) => title && (field === null || field === "ignored"))
      .map(({ title }) => title),
    errors: errors.slice(0, MAX_REPORTED_ERROR_COUNT),
    errorCount: errors.length,
  };
  if (errors.length > 0) {
    return {
      result: {
        ...planChanges({ wines: [], deactivatedWineIds: [] }, []),
        skippedRows: [],
        ...report,
      },
    };
  }

  const review = {
    listVersion: draft.listVersion,
    wines: includedRows.flatMap((row) => convertDraftRow(row) ?? []),
    excludedSourceKeys: [],
    deactivatedWineIds: deactivateMissing ? storedWines.map(({ id }) => id) : [],
    columns: "",
  };
  const { missing, deactivated, updated, ...changes } = planChanges(review, storedWines);
  // The file lists a sold-out wine, so it is an update and not a missing wine.
  const unavailableIds = new Set(unavailableRows.map(({ wineId }) => wineId));
  const isUnlisted = ({ id }: StoredWine): boolean => !unavailableIds.has(id);
  const soldOutWines = missing
    .filter((wine) => !isUnlisted(wine))
    .map(({ id, ...previous }) => ({ id, ...previous, active: false, previous }));
  return {
    review: {
      ...review,
      deactivatedWineIds: [...deactivated, ...soldOutWines].map(({ id }) => id),
    },
    result: {
      ...changes,
      updated: [...updated, ...soldOutWines],
      missing: missing.filter(isUnlisted),
      deactivated: deactivated.filter(isUnlisted),
      skippedRows: excludedRows.map(({ sheet, row, sourceText }) => ({
        sheet,
        row,
        value: createExcerpt(sourceText.replace(/\s+/g, " ")),
      })),
      ...report,
    },
  };
}
