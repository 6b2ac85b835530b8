import { hash } from "node:crypto";
import {
  createTextSchema,
  LIMITS,
  newVenueSchema,
  updateVenueSchema,
  type Coordinates,
} from "@decivino/validators";
import type { TownLocation } from "../../gazetteer/town-location";
import type { VenueRecord } from "../../models/records";
import type { SheetRow } from "../extraction/sheet";
import { getCell, type ImportReport } from "../import-report";
import { parseCoordinate } from "../normalization/coordinate";
import { findCountry, parseCountry } from "../normalization/country";
import { parseDayHours } from "../normalization/day-hours";
import { normalizePhrase } from "../normalization/keywords";
import { isEmptyMarker, parseText, parseWithSchema } from "../normalization/text";
import { findPostcode, formatAddress, listTownCandidates, type AddressParts } from "./address";
import { parseFirstEmail, parseFirstPhone } from "./contact-cells";
import { WEEKDAY_FIELDS, type VenueField, type VenueLayout } from "./layout";
import type { TownLocator } from "./locate-town";

/** An empty optional cell gives an empty value. */
export type VenueFields = Coordinates &
  Pick<
    VenueRecord,
    | "name"
    | "address"
    | "country"
    | "phone"
    | "website"
    | "description"
    | "hours"
    | "isPositionApproximate"
  > & { importKey: string };

/** A row, with the report that collects its errors. */
export type RowContext = { row: SheetRow; layout: VenueLayout; report: ImportReport };

export type ListedVenue = RowContext & {
  fields: VenueFields;
  email: string | null;
  /** False when the row gives only a town, so that its name can stand for several branches. */
  isLocated: boolean;
  /** Set when the position is that of the town. */
  town: TownLocation | null;
};

type RowPosition = Coordinates & { country: string; town: TownLocation | null };

const { shape } = newVenueSchema;
const addressPartSchema = createTextSchema(LIMITS.addressLength);

function isFilled({ row, layout }: RowContext, field: VenueField): boolean {
  return !isEmptyMarker(getCell(row, layout[field]));
}

function parseField<Value>(
  context: RowContext,
  field: VenueField,
  parseValue: (text: string) => Value,
): Value | undefined {
  const { row, layout, report } = context;
  return isFilled(context, field) ? report.parseCell(row, layout[field], parseValue) : undefined;
}

/** Returns the first of `fields` that has a value, or records an error. */
function requireField(context: RowContext, ...fields: VenueField[]): VenueField | undefined {
  const { row, layout, report } = context;
  const filledField = fields.find((field) => isFilled(context, field));
  if (filledField) return filledField;
  const missingField = fields.find((field) => layout[field]);
  const column = missingField && layout[missingField];
  report.addError(row, { code: "missing_value", column, message: `${missingField} is required` });
  return undefined;
}

function parseAddressParts(context: RowContext): AddressParts & { region: string } {
  const parsePart = (field: VenueField): string =>
    parseField(context, field, (text) =>
      parseText(text.replace(/,? ?\n/g, ", "), addressPartSchema),
    ) ?? "";
  return {
    address: parsePart("address"),
    street: parsePart("street"),
    houseNumber: parsePart("houseNumber"),
    addressDetail: parsePart("addressDetail"),
    postcode: parsePart("postcode"),
    town: parsePart("town"),
    region: parsePart("region"),
  };
}

/** The town supplies the position and the country that the row does not give. */
function parsePosition(
  context: RowContext,
  parts: ReturnType<typeof parseAddressParts>,
  locateTown: TownLocator,
): RowPosition | undefined {
  const townField = requireField(context, "town", "address", "street");
  const country = parseField(context, "country", parseCountry);
  const [lat, lng] = (["lat", "lng"] as const).map((axis) => {
    if (isFilled(context, axis === "lat" ? "lng" : "lat")) requireField(context, axis);
    return parseField(context, axis, (text) => parseCoordinate(text, axis));
  });
  const pin = lat !== undefined && lng !== undefined ? { lat, lng, town: null } : null;
  if (pin && country) return { ...pin, country };
  if (!townField || context.report.errors.length > 0) return undefined;

  const town = parseField(context, townField, () => {
    const address = formatAddress(parts);
    const [addressTown = ""] = listTownCandidates(address);
    return locateTown({
      town: parts.town || addressTown,
      postcode: parts.postcode || findPostcode(address),
      region: parts.region,
      country: country ?? findCountry(address.slice(address.lastIndexOf(",") + 1).trim()) ?? "",
    });
  });
  return town && { ...town, town, ...pin };
}

/** Returns `undefined` when the row has an error. */
export function parseVenueRow(
  context: RowContext,
  locateTown: TownLocator,
): ListedVenue | undefined {
  const { row, layout, report } = context;
  const addressParts = parseAddressParts(context);
  const position = parsePosition(context, addressParts, locateTown);
  const address = formatAddress(addressParts);
  if (!addressPartSchema.safeParse(address).success) {
    const message = `address must have at most ${LIMITS.addressLength} characters`;
    report.addError(row, { code: "text_too_long", value: address, message });
  }
  requireField(context, "name");
  const name = parseField(context, "name", (text) => parseText(text, shape.name));
  const email = parseField(context, "email", parseFirstEmail) ?? null;
  const phone =
    position && parseField(context, "phone", (text) => parseFirstPhone(text, position.country));
  const website = parseField(context, "website", (text) => parseWithSchema(text, shape.website));
  const description = parseField(context, "description", (text) =>
    parseText(text, updateVenueSchema.shape.description.unwrap()),
  );
  const hours = WEEKDAY_FIELDS.flatMap(
    (field, weekday) =>
      report.parseCell(row, layout[field], (text) => parseDayHours(text, weekday)) ?? [],
  );
  if (!name || !position || report.errors.length > 0) return undefined;

  const { lat, lng, country, town } = position;
  const isPositionApproximate = town !== null;
  const isLocated = !isPositionApproximate || listTownCandidates(address).length > 1;
  const identity = [name, address, isPositionApproximate || [lat, lng], isLocated || email];
  const fields: VenueFields = {
    name,
    address,
    lat,
    lng,
    country,
    isPositionApproximate,
    phone: phone ?? null,
    website: website ?? null,
    description: description ?? "",
    hours,
    importKey: hash("sha256", normalizePhrase(identity.join(" ")), "base64url"),
  };
  return { ...context, fields, email, isLocated, town };
}
