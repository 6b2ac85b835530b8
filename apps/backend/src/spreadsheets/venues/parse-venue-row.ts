import {
  newVenueSchema,
  updateVenueSchema,
  type Coordinates,
  type OpeningInterval,
} from "@decivino/validators";
import type { SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { parseCoordinate } from "../normalization/coordinate";
import { parseCountry } from "../normalization/country";
import { parseDayHours } from "../normalization/day-hours";
import { isEmptyMarker, parseText, parseWithSchema } from "../normalization/text";
import { REQUIRED_VENUE_FIELDS, WEEKDAY_FIELDS, type VenueLayout } from "./layout";

export type VenueFields = Coordinates & {
  name: string;
  address: string;
  country: string;
  phone: string | null;
  website: string | null;
  description: string;
  hours: OpeningInterval[];
};

/** An empty optional cell gives an empty value. Returns `undefined` when a required value is invalid. */
export function parseVenueRow(
  row: SheetRow,
  layout: VenueLayout,
  report: ImportReport,
): VenueFields | undefined {
  function parseOptionalCell<Value>(
    field: keyof VenueLayout,
    parseValue: (text: string) => Value,
  ): Value | null {
    return isEmptyMarker(getCell(row, layout[field]))
      ? null
      : (report.parseCell(row, layout[field], parseValue) ?? null);
  }

  for (const field of REQUIRED_VENUE_FIELDS.filter((field) => !getCell(row, layout[field]))) {
    report.addError(row, {
      code: "missing_value",
      column: layout[field],
      message: `${field} is required`,
    });
  }
  const { shape } = newVenueSchema;
  const name = report.parseCell(row, layout.name, (text) => parseText(text, shape.name));
  const address = report.parseCell(row, layout.address, (text) => parseText(text, shape.address));
  const lat = report.parseCell(row, layout.lat, (text) => parseCoordinate(text, "lat"));
  const lng = report.parseCell(row, layout.lng, (text) => parseCoordinate(text, "lng"));
  const country = report.parseCell(row, layout.country, parseCountry);
  const optionalFields = {
    phone: parseOptionalCell("phone", (text) => parseWithSchema(text, shape.phone.unwrap())),
    website: parseOptionalCell("website", (text) => parseWithSchema(text, shape.website.unwrap())),
    description:
      parseOptionalCell("description", (text) =>
        parseText(text, updateVenueSchema.shape.description.unwrap()),
      ) ?? "",
    hours: WEEKDAY_FIELDS.flatMap(
      (field, weekday) =>
        report.parseCell(row, layout[field], (text) => parseDayHours(text, weekday)) ?? [],
    ),
  };
  if (!name || !address || lat === undefined || lng === undefined || !country) return undefined;
  return { name, address, lat, lng, country, ...optionalFields };
}
