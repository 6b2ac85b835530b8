import { isDeepStrictEqual } from "node:util";
import { InvalidFieldError } from "../../errors";
import type { VenueRecord } from "../../models/records";
import { getCell } from "../import-report";
import { buildVenueRecord } from "./build-venue-record";
import { matchVenues, type MatchedVenue } from "./match-venues";
import type { VenueList } from "./read-venue-list";

export type VenueImportPlan = {
  created: VenueRecord[];
  updated: VenueRecord[];
  unchangedCount: number;
  skipped: {
    row: number;
    name: string;
    reason: "is hidden" | "is hidden in the file" | "has an operator";
  }[];
};

type PlanOptions = { operatedVenueIds: ReadonlySet<string>; approve: boolean; now: Date };

function buildRecordOrReport(
  { row, fields, stored }: MatchedVenue,
  { layout, report }: VenueList,
  now: Date,
): VenueRecord | undefined {
  try {
    return buildVenueRecord(fields, stored, now);
  } catch (error) {
    if (!(error instanceof InvalidFieldError)) throw error;
    const column = Object.entries(layout).find(([field]) => field in error.fields)?.[1];
    report.addError(row, {
      code: "invalid_value",
      column,
      value: getCell(row, column),
      message: error.message,
    });
    return undefined;
  }
}

/** Adds its errors to the list's report; the plan is valid only when that report has none. */
export function planVenueImport(
  list: VenueList,
  storedVenues: readonly VenueRecord[],
  { operatedVenueIds, approve, now }: PlanOptions,
): VenueImportPlan {
  const plan: VenueImportPlan = { created: [], updated: [], unchangedCount: 0, skipped: [] };
  for (const row of list.hiddenRows) {
    const name = getCell(row, list.layout.name);
    plan.skipped.push({ row: row.row, name, reason: "is hidden in the file" });
  }

  for (const venue of matchVenues(list, storedVenues)) {
    const { row, stored } = venue;
    if (stored && (stored.status === "hidden" || operatedVenueIds.has(stored.id))) {
      const reason = stored.status === "hidden" ? "is hidden" : "has an operator";
      plan.skipped.push({ row: row.row, name: stored.name, reason });
      continue;
    }

    const record = buildRecordOrReport(venue, list, now);
    if (!record) continue;
    if (approve) record.status = "approved";

    if (!stored) plan.created.push(record);
    else if (isDeepStrictEqual({ ...record, updatedAt: stored.updatedAt }, stored))
      plan.unchangedCount += 1;
    else plan.updated.push(record);
  }
  return plan;
}
