import { hash } from "node:crypto";
import type { ListedWine } from "../reading/listed-wine";

export type KeyedWine = ListedWine & { sourceKey: string };

/** Each is a hash of one part of what a row says, so that a change to one keeps the decisions on the others. */
type SourceKeyParts = { identity: string; details?: string; prices?: string; status?: string };

export function hashValue(value: unknown, length?: number): string {
  return hash("sha256", JSON.stringify(value), "base64url").slice(0, length);
}

export function parseSourceKey(sourceKey: string): SourceKeyParts {
  const [identity = "", details, prices, status] = sourceKey.split(".");
  return { identity, details, prices, status };
}

/** Returns the name of the wine's sheet if other sheets may be versions of the same list. */
export function getAlternativeSheet({ sheet, questions }: ListedWine): string {
  return questions.some(({ code }) => code === "multiple_sheets") ? String(sheet) : "";
}

export function addSourceKeys(wines: ListedWine[]): KeyedWine[] {
  const keyedWines = wines.map((wine) => Object.assign(wine, { sourceKey: "" }));
  const countsByKey = new Map<string, number>();
  // A glass keeps its key when a bottle of the same wine is added above it.
  const orderedWines = [...keyedWines].sort(
    (left, right) => Number(!right.exclusionReason) - Number(!left.exclusionReason),
  );
  for (const wine of orderedWines) {
    const key = `${getAlternativeSheet(wine)}|${wine.listingKey}`;
    const occurrenceIndex = countsByKey.get(key) ?? 0;
    countsByKey.set(key, occurrenceIndex + 1);
    const listQuestions = (...fields: string[]): unknown[] =>
      wine.questions
        .filter(({ field }) => fields.includes(field))
        .map(({ code, column, value }) => [code, column && value]);
    wine.sourceKey = [
      hashValue([key, occurrenceIndex], 12),
      hashValue(wine.details, 8),
      hashValue(
        [
          wine.pours,
          String(wine.currency),
          listQuestions("priceMinor", "currency"),
          wine.sourceText.match(/\d+/g)?.slice(-1),
        ],
        8,
      ),
      hashValue([wine.exclusionReason, listQuestions("isIncluded")], 8),
    ].join(".");
  }
  return keyedWines;
}
