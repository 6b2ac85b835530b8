import { isDeepStrictEqual } from "node:util";
import type { Currency, WineFields, WineImportResult } from "@decivino/validators";
import { getCell, sortByLocation, type ImportReport } from "../import-report";
import { findSparklingWineColour, findWineStyle } from "../normalization/wine-style";
import { matchWines, type StoredWine } from "./match-wines";
import type { ListedWine } from "./merge-wine-rows";
import type { WineList } from "./read-wine-list";
import type { ListedFields } from "./row-fields";

type PlanOptions = { defaultCurrency: Currency; deactivateMissing: boolean };

/** Records an error for each field that a new wine requires and the file lacks. */
function createNewWine(
  { row, layout, fields }: ListedWine,
  defaultCurrency: Currency,
  report: ImportReport,
): WineFields | undefined {
  const { name, glassMl, priceMinor } = fields;
  // The name supplies only defaults, so that it never prevents a match with a stored wine.
  const colour = fields.colour ?? (fields.sparkling ? findSparklingWineColour(name) : undefined);
  const sparkling = fields.sparkling ?? findWineStyle(name).sparkling ?? false;
  if (!colour) {
    const column = layout.colour ?? layout.categories[0];
    const value = getCell(row, column);
    report.addError(row, {
      code: "missing_colour",
      column,
      value,
      message: "colour is required for a new wine",
    });
  }
  if (priceMinor === undefined) {
    report.addError(row, {
      code: "missing_price",
      message: "a glass price is required for a new wine",
    });
  } else if (!glassMl) {
    report.addError(row, {
      code: "missing_volume",
      message: "a glass volume is required for a new wine",
    });
  }
  if (!colour || !glassMl || priceMinor === undefined) return undefined;

  return {
    name,
    sweetness: null,
    designation: "",
    country: null,
    region: "",
    tags: [],
    producer: fields.producer ?? "",
    vintage: fields.vintage ?? null,
    colour,
    sparkling,
    glassMl,
    priceMinor,
    currency: fields.currency ?? defaultCurrency,
    extraPours: fields.extraPours ?? [],
    description: fields.description ?? "",
    active: fields.active ?? true,
  };
}

/** The identity fields already match, and keep their stored spelling. */
function applyListedFields(previous: WineFields, fields: ListedFields): WineFields {
  const glassMl = fields.glassMl ?? previous.glassMl;
  return {
    ...previous,
    glassMl,
    priceMinor: fields.priceMinor ?? previous.priceMinor,
    currency: fields.currency ?? previous.currency,
    extraPours: fields.extraPours ?? previous.extraPours.filter((pour) => pour.glassMl !== glassMl),
    description: fields.description ?? previous.description,
    active: fields.active ?? true,
  };
}

function createEmptyResult(): WineImportResult {
  return {
    created: [],
    updated: [],
    unchanged: [],
    missing: [],
    deactivated: [],
    skippedRows: [],
    ignoredColumns: [],
    errors: [],
    errorCount: 0,
  };
}

function createErrorResult({ errors, errorCount, ignoredColumns }: ImportReport): WineImportResult {
  return {
    ...createEmptyResult(),
    ignoredColumns: [...ignoredColumns],
    errors: sortByLocation(errors),
    errorCount,
  };
}

/** Returns the changes that turn `storedWines` into the list, or only the errors when there are any. */
export function planWineImport(
  { wines, report }: WineList,
  storedWines: readonly StoredWine[],
  { defaultCurrency, deactivateMissing }: PlanOptions,
): WineImportResult {
  const result = createEmptyResult();
  const matchesByWine = matchWines(wines, storedWines);

  for (const wine of wines) {
    const [match, otherMatch] = matchesByWine.get(wine) ?? [];
    if (match && otherMatch) {
      report.addError(wine.row, {
        code: "multiple_matches",
        column: wine.layout.name,
        value: wine.fields.name,
        message: `row matches the stored wines ${match.id} and ${otherMatch.id}`,
      });
    } else if (match) {
      const { id, ...previous } = match;
      const next = applyListedFields(previous, wine.fields);
      if (isDeepStrictEqual(next, previous)) result.unchanged.push(match);
      else result.updated.push({ id, ...next, previous });
    } else {
      const newWine = createNewWine(wine, defaultCurrency, report);
      if (newWine) result.created.push(newWine);
    }
  }
  if (report.errorCount > 0) return createErrorResult(report);

  const listedIds = new Set([...result.updated, ...result.unchanged].map(({ id }) => id));
  const missing = storedWines.filter(({ id, active }) => active && !listedIds.has(id));
  return {
    ...result,
    missing,
    deactivated: deactivateMissing ? missing.map((wine) => ({ ...wine, active: false })) : [],
    skippedRows: sortByLocation(report.skippedRows),
    ignoredColumns: [...report.ignoredColumns],
  };
}
