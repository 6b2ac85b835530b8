import { getCell, listFilledCells, type SheetRow } from "../../../extraction/sheet";
import { isEmptyMarker, isFormulaError } from "../../../normalization/text";
import type { Entry, Question, WineDetails } from "../entry";
import { parseAttributes } from "../infer-details";
import { SOLD_OUT_PATTERN } from "../menu-words";
import { parsePriceText } from "../prices/price-text";
import { isGlassSize } from "../prices/volume";
import { getRowStatus } from "../row-status";
import { parseHeading, type Section } from "../sections";
import { analyseText, hasTerm } from "../text-analysis";
import { isDetailField, parseBoolean, parseCell } from "./table-cells";
import { listColumns, type TableColumn, type TableHeader } from "./table-header";
import { createOfferReader } from "./table-offers";

const VOLUME_UNIT_PATTERN = /\p{N} ?(?:[mcd]|dc)?l\b/iu;

function readDetails(row: SheetRow, columns: TableColumn[], questions: Question[]): WineDetails {
  const styleTexts = columns
    .filter(({ field }) => field === "colour" || field === "category")
    .map((column) => getCell(row, column));
  const { designation, ...details } = parseAttributes(styleTexts.join(", "));
  for (const column of columns) {
    const { field, title } = column;
    if (!isDetailField(field)) continue;
    const text = getCell(row, column);
    const value = isFormulaError(text) ? undefined : parseCell(field, text, title);
    const cell = { column: title, value: text };
    if (value !== undefined) Object.assign(details, { [field]: value });
    else if (field === "vintage") questions.push({ field, code: "invalid_vintage", ...cell });
    else if (
      field === "colour" &&
      !isEmptyMarker(text) &&
      !hasTerm(text, "effervescence", "sweetness", "appellation")
    ) {
      questions.push({ field, code: "uncertain_colour", ...cell });
    } else if (isFormulaError(text) || (field === "sparkling" && !isEmptyMarker(text))) {
      questions.push({ field, code: "invalid_value", ...cell });
    }
  }
  return details;
}

/** A blank cell means the opposite of the column's only mark, and is unclear beside both marks. */
function createAvailabilityReader(
  column: TableColumn,
  rows: SheetRow[],
): (row: SheetRow) => boolean | undefined {
  function readMark(row: SheetRow): boolean | undefined {
    const text = getCell(row, column);
    const value = parseBoolean(text);
    if (value === undefined || SOLD_OUT_PATTERN.test(analyseText(text).phrase)) return value;
    return value === (column.field === "available");
  }
  const marks = new Set(rows.map(readMark));
  const blankValue = marks.has(true) && marks.has(false) ? undefined : !marks.has(true);
  return (row) => (getCell(row, column) === "" ? blankValue : readMark(row));
}

/** Returns a function that reads a wine's row. `rows` are all the rows under `header`. */
export function createRowReader(
  header: TableHeader,
  rows: SheetRow[],
): (row: SheetRow, section: Section) => Entry {
  const columns = header.columns.filter(({ field, isGrape }) => field ?? isGrape);
  const [nameColumn] = listColumns(header, "name");
  const [idColumn] = listColumns(header, "id");
  const categoryColumns = listColumns(header, "category");
  const priceColumns = listColumns(header, "price");
  const bottleColumns = listColumns(header, "bottle");
  const hintColumns = columns.filter(
    ({ field, isGrape }) =>
      isGrape || ["category", "designation", "region", "sweetness"].includes(field ?? ""),
  );
  const availabilityColumn = columns.find(
    ({ field }) => field === "available" || field === "soldOut",
  );
  const readAvailability = availabilityColumn
    ? createAvailabilityReader(availabilityColumn, rows)
    : () => true;
  const readOffers = createOfferReader(header);

  return (row, section) => {
    const status = getRowStatus(row, nameColumn?.index ?? 0);
    const { questions } = status;
    const details = readDetails(row, columns, questions);
    const nameText = parsePriceText(
      details.name && VOLUME_UNIT_PATTERN.test(details.name) ? details.name : "",
    );
    const offers = readOffers(row, nameText.sizes, questions);
    if (
      offers.some(({ size }) =>
        nameText.sizes.some(({ volumeMl }) => volumeMl && volumeMl === size.volumeMl),
      ) &&
      nameText.text !== "" &&
      !columns.some(({ field }) => field === "volume")
    ) {
      details.name = [
        nameText.text,
        ...nameText.prices.map(({ priceMinor }) => (priceMinor ?? 0) / 100),
      ].join(" ");
    }

    const isAvailable = readAvailability(row);
    if (isAvailable === undefined) {
      questions.push({
        field: "isIncluded",
        code: "uncertain_availability",
        column: availabilityColumn?.title,
        value: getCell(row, availabilityColumn),
      });
    }
    if (row.hasMalformedQuotes) questions.push({ field: "name", code: "malformed_quotes" });
    // Typically an unquoted decimal comma, which would otherwise drop the decimals.
    const surplusCell = row.cells.slice(header.row.cells.length).find((cell) => /^\d/.test(cell));
    if (surplusCell)
      questions.push({ field: "priceMinor", code: "unexpected_cell", value: surplusCell });

    const hints = hintColumns.map((column) => getCell(row, column));
    const isStruck = priceColumns.some(({ index }) => row.struckColumnIndexes?.has(index));
    const isSoldOut = row.cells.some((cell, index) => {
      const field = header.columns[index]?.field;
      const isRelevant = field === "price" ? offers.length === 0 : !field && cell.length > 4;
      return isRelevant && SOLD_OUT_PATTERN.test(analyseText(cell).phrase);
    });
    let { exclusionReason } = status;
    if (isAvailable === false || isSoldOut || (isStruck && offers.length === 0))
      exclusionReason ??= "unavailable";
    const categories = categoryColumns.map((column) => getCell(row, column)).filter(Boolean);
    const isBottleCategory = categories.some((text) => parseHeading(text)?.container === "bottle");
    if (isBottleCategory && !offers.some(({ size }) => isGlassSize(size)))
      exclusionReason ??= "no_glass";

    const isUnpriced = ![...priceColumns, ...bottleColumns].some((column) => getCell(row, column));
    if (isUnpriced && priceColumns[0]) {
      questions.push({ field: "priceMinor", code: "missing_price", column: priceColumns[0].title });
    }
    return {
      sheet: row.sheet,
      row: row.row,
      sourceText: listFilledCells(row).join("\t"),
      details,
      hints,
      offers: isUnpriced ? undefined : offers,
      section,
      category: categories.findLast((text) => parseHeading(text)?.subject) ?? categories.at(-1),
      isTableRow: true,
      exclusionReason,
      questions,
      id: getCell(row, idColumn) || undefined,
    };
  };
}
