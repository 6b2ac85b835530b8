import { wineFieldsSchema, type WineFields } from "@decivino/validators";
import type { SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { parseBoolean } from "../normalization/boolean";
import { isEmptyMarker, parseText } from "../normalization/text";
import { parseVintageText } from "../normalization/vintage";
import {
  findWineStyle,
  parseSparkling,
  parseWineStyle,
  type WineStyle,
} from "../normalization/wine-style";
import type { DataRow } from "./data-rows";
import type { WineLayout } from "./layout";
import { parseGlassVolume } from "./row-pours";

/** A field is `undefined` when the file does not supply it. */
export type ListedFields = Pick<WineFields, "name"> & Partial<WineFields & { id: string }>;

function parseRowStyle(
  row: SheetRow,
  layout: WineLayout,
  sectionStyle: WineStyle,
  report: ImportReport,
): WineStyle {
  const styles = [
    report.parseCell(row, layout.colour, parseWineStyle) ?? {},
    ...layout.categories.map((column) => findWineStyle(getCell(row, column))),
    sectionStyle,
  ];
  const colour = styles.find((style) => style.colour)?.colour;
  const sparkling =
    report.parseCell(row, layout.sparkling, parseSparkling) ??
    styles.find((style) => style.sparkling !== undefined)?.sparkling ??
    (layout.sparkling && false);
  return { colour, sparkling };
}

function parseDescriptionRow(
  row: SheetRow,
  { headerRow }: WineLayout,
  report: ImportReport,
): string | undefined {
  const index = row.cells.findIndex((cell) => cell !== "");
  const column = { index, title: headerRow.cells[index] ?? "" };
  return report.parseCell(row, column, (text) =>
    parseText(text, wineFieldsSchema.shape.description),
  );
}

/** Parses every field of `row` other than its priced pours. An empty optional cell clears its field. */
export function parseRowFields(
  { row, layout, sectionStyle, sectionProducer, descriptionRow }: DataRow,
  report: ImportReport,
): ListedFields {
  function parseTextField(field: "name" | "producer" | "description"): string {
    return (
      report.parseCell(row, layout[field], (text) =>
        parseText(text, wineFieldsSchema.shape[field]),
      ) ?? ""
    );
  }
  function parseOptionalTextField(field: "producer" | "description"): string | undefined {
    if (!layout[field]) return undefined;
    return isEmptyMarker(getCell(row, layout[field])) ? "" : parseTextField(field);
  }

  if (getCell(row, layout.name) === "") {
    report.addError(row, {
      code: "missing_value",
      column: layout.name,
      message: "name is required",
    });
  }
  return {
    name: parseTextField("name"),
    producer: parseOptionalTextField("producer") ?? sectionProducer,
    vintage: layout.vintage && (report.parseCell(row, layout.vintage, parseVintageText) ?? null),
    ...parseRowStyle(row, layout, sectionStyle, report),
    glassMl: parseGlassVolume(row, layout.unpricedVolume, report),
    description: descriptionRow
      ? parseDescriptionRow(descriptionRow, layout, report)
      : parseOptionalTextField("description"),
    active: report.parseCell(row, layout.active, parseBoolean) ?? true,
    id: getCell(row, layout.id) || undefined,
  };
}
