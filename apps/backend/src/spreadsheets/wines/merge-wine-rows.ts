import { LIMITS, type Pour } from "@decivino/validators";
import { groupItems } from "../group-items";
import type { ImportReport } from "../import-report";
import type { ParsedWineRow } from "./parse-wine-sheet";
import type { ListedPour } from "./row-pours";
import { createUniqueKey } from "./wine-identity";

export type ListedWine = Omit<ParsedWineRow, "pours">;

function validatePours(pours: ListedPour[], report: ImportReport): void {
  const [currency] = pours.flatMap((pour) => pour.currencies);
  const rowNumberByVolume = new Map<number | undefined, number>();

  for (const { row, columns, glassMl, currencies } of pours) {
    const column = columns.price;
    const otherCurrency = currencies.find((candidate) => candidate !== currency);
    const firstRowNumber = rowNumberByVolume.get(glassMl);
    if (firstRowNumber !== undefined) {
      const message = `row ${firstRowNumber} already has a price for this wine and volume`;
      report.addError(row, {
        code: "duplicate_pour",
        column,
        value: String(firstRowNumber),
        message,
      });
      continue;
    }
    rowNumberByVolume.set(glassMl, row.row);

    if (glassMl === undefined && (columns.volume || pours.some((pour) => pour.glassMl))) {
      report.addError(row, {
        code: "missing_volume",
        column: columns.volume ?? column,
        message: "price has no volume",
      });
    } else if (otherCurrency) {
      const value = `${currency}, ${otherCurrency}`;
      report.addError(row, {
        code: "conflicting_currency",
        column,
        value,
        message: "a wine must have one currency",
      });
    } else if (rowNumberByVolume.size > LIMITS.extraPourCount + 1) {
      const message = `a wine must have at most ${LIMITS.extraPourCount + 1} pours`;
      report.addError(row, { code: "too_many_pours", column, message });
    }
  }
}

/** Rows that disagree may be different wines that differ only in a column that is not imported. */
function mergeDescriptions(
  [first, ...rest]: [ParsedWineRow, ...ParsedWineRow[]],
  report: ImportReport,
): string | undefined {
  let { description } = first.fields;
  for (const { row, fields } of rest) {
    description ||= fields.description;
    if (
      fields.active === first.fields.active &&
      (!fields.description || fields.description === description)
    )
      continue;
    report.addError(row, {
      code: "conflicting_rows",
      value: String(first.row.row),
      message: `description or active differs from row ${first.row.row}, which lists the same wine`,
    });
  }
  return description;
}

function convertToPour({ glassMl, priceMinor }: ListedPour): Pour | [] {
  return glassMl === undefined ? [] : { glassMl, priceMinor };
}

/** Combines the rows of each wine. Its first priced pour is the standard glass. */
export function mergeWineRows(wineRows: ParsedWineRow[], report: ImportReport): ListedWine[] {
  const groups = [...groupItems(wineRows, ({ fields }) => createUniqueKey(fields)).values()];
  // A file with one price per wine says nothing about the other pours.
  const suppliesExtraPours =
    groups.length < wineRows.length ||
    wineRows.some(({ layout, pours }) => layout.pours.length > 1 || pours.length > 1);

  return groups.flatMap((group) => {
    const previousErrorCount = report.errorCount;
    const pours = group.flatMap((wineRow) => wineRow.pours);
    validatePours(pours, report);
    const description = mergeDescriptions(group, report);
    if (report.errorCount > previousErrorCount) return [];

    const [{ row, layout, nameWithVolume, fields }] = group;
    const [standardPour, ...extraPours] = pours;
    return {
      row,
      layout,
      nameWithVolume,
      fields: {
        ...fields,
        description,
        glassMl: standardPour?.glassMl ?? fields.glassMl,
        priceMinor: standardPour?.priceMinor,
        currency: pours.flatMap((pour) => pour.currencies)[0],
        extraPours:
          suppliesExtraPours && standardPour ? extraPours.flatMap(convertToPour) : undefined,
      },
    };
  });
}
