import { QUESTION_CODES, type DraftPour, type QuestionCode } from "@decivino/validators";
import type { ReviewRow } from "./review";

/** One answer settles it for all of `rows`. */
export type SharedQuestion = {
  code: QuestionCode;
  field: string;
  rows: [ReviewRow, ...ReviewRow[]];
};

/** Rows for which this is equal share the question. */
function getSharingKey(code: QuestionCode, row: ReviewRow): string {
  switch (code) {
    case "filtered_rows":
    case "uncertain_glass":
    case "uncertain_availability":
    case "invalid_currency":
    case "conflicting_currency":
    case "detached_price":
      return "";
    case "multiple_sheets":
      return String(row.sheet);
    case "missing_volume":
      return row.pours
        .map(({ glassMl }) => String(glassMl))
        .sort()
        .join();
    case "missing_colour":
      // Menus rarely say that their sparkling wines are white.
      return row.sparkling ? "" : row.sourceKey;
    default:
      return row.sourceKey;
  }
}

/** The order of `QUESTION_CODES` puts first the answers that can make other questions unnecessary. */
export function listSharedQuestions(rows: ReviewRow[]): SharedQuestion[] {
  const questionsByKey = new Map<string, SharedQuestion>();
  for (const row of rows) {
    for (const { field, ...question } of row.questions) {
      const code =
        QUESTION_CODES.find((knownCode) => knownCode === question.code) ?? "invalid_value";
      const key = [code, field, getSharingKey(code, row)].join();
      const sharedQuestion = questionsByKey.get(key);
      if (sharedQuestion) sharedQuestion.rows.push(row);
      else questionsByKey.set(key, { code, field, rows: [row] });
    }
  }
  return [...questionsByKey.values()].sort(
    (left, right) => QUESTION_CODES.indexOf(left.code) - QUESTION_CODES.indexOf(right.code),
  );
}

/** Sizes are asked for from the lowest price up. */
export function findUnsizedPour({ pours }: ReviewRow): DraftPour | undefined {
  return pours
    .filter(({ glassMl }) => glassMl === null)
    .sort((left, right) => Number(left.priceMinor) - Number(right.priceMinor))[0];
}

export function fillGlassSize(row: ReviewRow, glassMl: number): DraftPour[] {
  const unsizedPour = findUnsizedPour(row);
  return row.pours.map((pour) => (pour === unsizedPour ? { ...pour, glassMl } : pour));
}
