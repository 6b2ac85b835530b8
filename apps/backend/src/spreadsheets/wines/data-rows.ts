import {
  fillMergedCells,
  getSingleValue,
  listFilledCells,
  type Sheet,
  type SheetRow,
} from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { createKeywordSet, normalizePhrase } from "../normalization/keywords";
import { findHeadingStyle, type WineStyle } from "../normalization/wine-style";
import { classifyWineColumnTitle } from "./column-title";
import { findDescriptionRows } from "./description-rows";
import { parseWineHeader, type WineHeader } from "./header";
import { createWineLayout, hasNumericPrice, type WineLayout } from "./layout";
import { findWinesWithMergedPrice } from "./merged-prices";
import { SectionTracker } from "./section-tracker";

export type DataRow = {
  row: SheetRow;
  layout: WineLayout;
  sectionStyle: WineStyle;
  sectionProducer: string | undefined;
  /** The original name cell, when `row` has its volume in another cell. */
  nameWithVolume?: string;
  /** The row under the wine that holds its description. */
  descriptionRow?: SheetRow;
  /** `row`, and the following rows that only add a pour, as under a vertically merged name cell. */
  pourRows: SheetRow[];
};

const TOTAL_LABELS = createKeywordSet("total, totals, sum, celkem, soucet, razem, suma, lacznie");

/** Returns the text of a heading or a note. A known heading may have a row number beside it. */
function findLabel(row: SheetRow, layout: WineLayout): string | undefined {
  if (hasNumericPrice(row, layout)) return undefined;
  const knownValue = getSingleValue(layout.knownColumns.map((column) => getCell(row, column)));
  return knownValue && findHeadingStyle(knownValue) ? knownValue : getSingleValue(row.cells);
}

function hasDetails(row: SheetRow, layout: WineLayout): boolean {
  const { producer, vintage, colour, categories, sparkling, description, active } = layout;
  return [producer, vintage, colour, ...categories, sparkling, description, active].some((column) =>
    getCell(row, column),
  );
}

/** A bare number is the title of a pour only where the previous header had the same one. */
function hasTitleInPriceColumn(row: SheetRow, layout: WineLayout): boolean {
  return layout.pours.some(({ price }) => {
    const text = getCell(row, price);
    return text === price.title || (/\p{L}/u.test(text) && classifyWineColumnTitle(text));
  });
}

function parseRepeatedHeader(
  row: SheetRow,
  nextRow: SheetRow | undefined,
  layout: WineLayout,
): WineHeader | undefined {
  if (!hasTitleInPriceColumn(row, layout)) return undefined;
  const header = parseWineHeader(row, nextRow);
  if (!header?.sectionHeading) return header;
  // `Červená vína | | 0,1 l` repeats the pour sizes but not the other titles.
  const cells = layout.headerRow.cells.map((title, index) => row.cells[index] || title);
  return parseWineHeader({ ...row, cells }, nextRow);
}

function isTotalRow(row: SheetRow, layout: WineLayout): boolean {
  return (
    TOTAL_LABELS.has(normalizePhrase(listFilledCells(row)[0] ?? "")) && !getCell(row, layout.colour)
  );
}

function isContinuation(row: SheetRow, { row: firstRow, layout }: DataRow): boolean {
  const name = getCell(row, layout.name);
  return (
    (name === "" || name === getCell(firstRow, layout.name)) &&
    layout.pours.some(({ volume }) => getCell(row, volume)) &&
    !hasDetails(row, layout)
  );
}

function createDataRow(row: SheetRow, layout: WineLayout, sections: SectionTracker): DataRow {
  // A merged price can also span a wine and a line of text, which must not become a second wine.
  const priceIndexes = layout.pours.map(({ price }) => price.index);
  const filledRow = fillMergedCells(row, priceIndexes);
  return {
    row: filledRow,
    layout,
    sectionStyle: sections.style,
    sectionProducer: sections.producer,
    pourRows: [filledRow],
  };
}

/** Separates the rows of wines from repeated headers, section headings, notes and totals. */
export function listDataRows(
  { name, rows }: Sheet,
  firstHeader: WineHeader,
  report: ImportReport,
): DataRow[] {
  const headerIndex = rows.findIndex(({ row }) => row === firstHeader.row.row);
  const hasStillHeading = rows.some(
    ({ cells }) => findHeadingStyle(getSingleValue(cells) ?? "")?.sparkling === false,
  );
  const sections = new SectionTracker(name);
  const dataRows: DataRow[] = [];
  let layout = createWineLayout(firstHeader, report);
  let previous: DataRow | undefined;

  function recordHeading(row: SheetRow, value: string): void {
    if (!sections.recordHeading(value)) report.addSkippedRow(row, value);
    else if (sections.isNestedInSparkling && !hasStillHeading) {
      const message = "colour heading under an empty sparkling section can be still or sparkling";
      report.addError(row, { code: "ambiguous_section", value, message });
    }
  }

  const firstHeading = firstHeader.sectionHeading ?? getSingleValue(rows[headerIndex - 1]?.cells);
  if (firstHeading && findHeadingStyle(firstHeading)) sections.recordHeading(firstHeading);

  let nextIndex = headerIndex + firstHeader.rowCount;
  const descriptionRows = findDescriptionRows(rows.slice(nextIndex), layout);
  const mergedPriceRows = findWinesWithMergedPrice(rows.slice(nextIndex), layout);
  for (const [index, sheetRow] of rows.entries()) {
    const row = mergedPriceRows.has(sheetRow) ? fillMergedCells(sheetRow) : sheetRow;
    if (index < nextIndex || !report.validateRowShape(row, layout.headerRow)) continue;
    const label = findLabel(row, layout);
    const isNameUnderWine = previous?.row.row === row.row - 1 && getCell(row, layout.name) !== "";
    const header = parseRepeatedHeader(row, rows[index + 1], layout);

    if (header) {
      layout = createWineLayout(header, report);
      nextIndex = index + header.rowCount;
      if (header.sectionHeading) recordHeading(row, header.sectionHeading);
      previous = undefined;
    } else if (previous && descriptionRows.has(row)) {
      previous.descriptionRow = row;
    } else if (isTotalRow(row, layout)) {
      report.addSkippedRow(row, listFilledCells(row).join(" "));
    } else if (label && (!isNameUnderWine || sections.isLikelyLabel(label))) {
      recordHeading(row, label);
      previous = undefined;
    } else if (previous && isContinuation(row, previous)) {
      previous.pourRows.push(row);
    } else {
      previous = createDataRow(row, layout, sections);
      dataRows.push(previous);
      sections.recordWine();
    }
  }
  return dataRows;
}
