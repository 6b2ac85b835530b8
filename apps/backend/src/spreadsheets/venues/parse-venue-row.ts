import { hash } from "node:crypto";
import {
  createTextSchema,
  LIMITS,
  newVenueSchema,
  updateVenueSchema,
  type Coordinates,
  type ImportError,
} from "@decivino/validators";
import type { TownLocation } from "../../gazetteer/town-location";
import type { VenueRecord } from "../../models/records";
import { createVenueRecord } from "../../models/venue.model";
import { getCell, type SheetRow } from "../extraction/sheet";
import { findCountry } from "../normalization/country";
import { normalizePhrase } from "../normalization/keywords";
import { isEmptyMarker } from "../normalization/text";
import { findPostcode, formatAddress, listTownCandidates, type AddressParts } from "./address";
import {
  parseCoordinate,
  parseCountry,
  parseFirstEmail,
  parseFirstPhone,
  parseText,
  parseWithSchema,
  removeNumberFormat,
} from "./cell-parsers";
import { parseDayHours } from "./day-hours";
import { addError, CellError } from "./import-error";
import { WEEKDAY_FIELDS, type VenueField, type VenueLayout } from "./layout";
import type { TownLocator } from "./locate-town";

/** The venue that the row would create. An empty optional cell gives an empty value. */
export type VenueFields = VenueRecord & { importKey: string };

export type RowContext = { row: SheetRow; layout: VenueLayout; errors: ImportError[] };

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

/** In a weekday's column, a dash means closed. */
function isFilled({ row, layout }: RowContext, field: VenueField): boolean {
  const text = getCell(row, layout[field]);
  return WEEKDAY_FIELDS.includes(field) ? text !== "" : !isEmptyMarker(text);
}

/** Returns `undefined` for an empty cell, and for a `CellError`, which it records. */
function parseField<Value>(
  context: RowContext,
  field: VenueField,
  parseValue: (text: string) => Value,
): Value | undefined {
  const column = context.layout[field];
  const value = getCell(context.row, column);
  try {
    return isFilled(context, field) ? parseValue(value) : undefined;
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    addError(context, { code: error.code, message: error.message, column, value });
    return undefined;
  }
}

/** Returns the first of `fields` that has a value, or records an error. */
function requireField(context: RowContext, ...fields: VenueField[]): VenueField | undefined {
  const filledField = fields.find((field) => isFilled(context, field));
  if (filledField) return filledField;
  const missingField = fields.find((field) => context.layout[field]);
  const column = missingField && context.layout[missingField];
  addError(context, { code: "missing_value", column, message: `${missingField} is required` });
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
    houseNumber: removeNumberFormat(parsePart("houseNumber")),
    addressDetail: parsePart("addressDetail"),
    postcode: removeNumberFormat(parsePart("postcode")),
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
  if (!townField || context.errors.length > 0) return undefined;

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
  now: Date,
): ListedVenue | undefined {
  const addressParts = parseAddressParts(context);
  const position = parsePosition(context, addressParts, locateTown);
  const address = formatAddress(addressParts);
  if (!addressPartSchema.safeParse(address).success) {
    const message = `address must have at most ${LIMITS.addressLength} characters`;
    addError(context, { code: "text_too_long", value: address, message });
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
    (field, weekday) => parseField(context, field, (text) => parseDayHours(text, weekday)) ?? [],
  );
  if (!name || !position || context.errors.length > 0) return undefined;

  const { lat, lng, country, town } = position;
  const isPositionApproximate = town !== null;
  const isLocated = !isPositionApproximate || listTownCandidates(address).length > 1;
  const identity = [name, address, isPositionApproximate || [lat, lng], isLocated || email];
  const values = {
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
  const fields = createVenueRecord(values, "pending", now) as VenueFields;
  const { row, layout, errors } = context;
  return { row, layout, errors, fields, email, isLocated, town };
}
