import { parseColumnAssignments } from "@decivino/common";
import {
  LIMITS,
  type AppliedReview,
  type ColumnAssignments,
  type Currency,
  type Pour,
  type WineReview,
} from "@decivino/validators";
import { parseSourceKey } from "../spreadsheets/wines/draft/source-key";

/** What became of a source's row. It has no `wine` if the operator left it out. */
export type RowDecision = {
  sourceKey: string;
  wine?: { id: string; pours: Pour[]; currency: Currency };
};

/** What the imports of one venue have established, so that no question is asked twice. */
export type ImportHistory = {
  columns: ColumnAssignments;
  /** The oldest first. */
  decisions: RowDecision[];
  /** Answers a repeated request. */
  lastReview?: { requestHash: string; result: AppliedReview };
};

export type ImportHistoryRecord = { venueId: string; history: ImportHistory };

export const EMPTY_IMPORT_HISTORY: ImportHistory = { columns: {}, decisions: [] };

const MAX_DECISION_COUNT = 2 * LIMITS.winesPerVenue;

/** Keeps the last `count` entries, where a repeated key counts as the latest. */
function keepLatestEntries<Value>(entries: [string, Value][], count: number): [string, Value][] {
  const valuesByKey = new Map<string, Value>();
  for (const [key, value] of entries) {
    valuesByKey.delete(key);
    valuesByKey.set(key, value);
  }
  return [...valuesByKey].slice(-count);
}

/** Each of `review.wines` must have its `wineId`. */
export function recordReview(
  history: ImportHistory,
  review: Omit<WineReview, "listVersion">,
): ImportHistory {
  const decisions: RowDecision[] = [
    ...history.decisions,
    ...review.excludedSourceKeys.map((sourceKey) => ({ sourceKey })),
    ...review.wines.map(({ sourceKey, wineId, glassMl, priceMinor, extraPours, currency }) => ({
      sourceKey,
      wine: { id: String(wineId), pours: [{ glassMl, priceMinor }, ...extraPours], currency },
    })),
  ];
  const columnEntries = [history.columns, parseColumnAssignments(review.columns)].flatMap(
    (columns) => Object.entries(columns),
  );
  return {
    columns: Object.fromEntries(keepLatestEntries(columnEntries, LIMITS.importColumnCount)),
    decisions: keepLatestEntries(
      decisions.map((decision) => [parseSourceKey(decision.sourceKey).identity, decision]),
      MAX_DECISION_COUNT,
    ).map(([, decision]) => decision),
  };
}
