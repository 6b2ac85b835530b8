import { coordinatesSchema, emailSchema, type Coordinates } from "@decivino/validators";
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import type { z } from "zod";
import { findCountry } from "../normalization/country";
import { expandExponent } from "../normalization/exponent";
import { isFormulaError, unescapeText } from "../normalization/text";
import { CellError } from "./import-error";

const DEGREES_PATTERN = /^([-+−–]?)(\d{1,3}(?:[.,]\d+)?)°?\s?([NSEW]?)$/;
const HEMISPHERES_BY_AXIS = { lat: "NS", lng: "EW" };
/** About 10 m. */
const MIN_DECIMAL_COUNT = 4;
const FORMATTED_INTEGER_PATTERN = /^(\d{1,3}(?:[\s,.]\d{3}){1,3}|\d+)(?:[.,]00?)?$/;
/** Ends at a word, a line break, a comma, a semicolon or the next "+". */
const DIGIT_SEQUENCE_PATTERN = /(\+ ?)?\d[\d ().\-–/]{0,60}\d/;

export function parseWithSchema<Value>(value: unknown, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const isTooLong = issue?.code === "too_big" && issue.origin === "string";
  throw new CellError(
    isTooLong ? "text_too_long" : "invalid_value",
    issue?.message ?? result.error.message,
  );
}

export function parseText(text: string, schema: z.ZodType<string>): string {
  if (isFormulaError(text)) {
    throw new CellError("invalid_value", "cell holds a formula error instead of text");
  }
  return parseWithSchema(unescapeText(text), schema);
}

export function parseCountry(text: string): string {
  const country = findCountry(text);
  if (country) return country;
  throw new CellError(
    "invalid_value",
    "country must be an ISO 3166 alpha-2 code or a country name",
  );
}

/** Parses decimal degrees: `50.0857`, `50,0857`, `-9.14` or `50.0857N`. */
export function parseCoordinate(text: string, axis: keyof Coordinates): number {
  const decimalText = expandExponent(text.toUpperCase(), MIN_DECIMAL_COUNT);
  const [, sign = "", degrees, hemisphere = ""] = DEGREES_PATTERN.exec(decimalText) ?? [];
  if (!degrees || !HEMISPHERES_BY_AXIS[axis].includes(hemisphere) || (sign && hemisphere)) {
    throw new CellError("invalid_value", `${axis} must be in decimal degrees`);
  }
  const magnitude = Number(degrees.replace(",", "."));
  const isNegative = /[-−–SW]/.test(sign + hemisphere);
  return parseWithSchema(isNegative ? -magnitude : magnitude, coordinatesSchema.shape[axis]);
}

/** A spreadsheet saves the postcode or phone number 60200 as `60,200`, `60200.0` or `6.02000E+04`. */
export function removeNumberFormat(text: string): string {
  const digits = FORMATTED_INTEGER_PATTERN.exec(expandExponent(text, 0))?.[1];
  return digits?.replace(/\D/g, "") ?? text;
}

/** Returns the first number of the cell, in E.164. */
export function parseFirstPhone(text: string, country: string): string {
  const segment = DIGIT_SEQUENCE_PATTERN.exec(removeNumberFormat(text))?.[0] ?? "";
  const groups = segment.split(" ");
  // A slash or a space can separate two numbers, or the groups of one.
  const candidates = [
    ...segment.split(" / ", 1),
    segment,
    ...segment.split("/", 1),
    groups.slice(0, Math.ceil(groups.length / 2)).join(" "),
  ];
  for (const candidate of candidates) {
    const phoneNumber = parsePhoneNumberFromString(
      candidate,
      isSupportedCountry(country) ? country : undefined,
    );
    if (phoneNumber?.isValid()) return phoneNumber.number;
  }
  throw new CellError(
    "invalid_value",
    `phone must be a valid number in country ${country} or start with +`,
  );
}

/** Returns the first address of the cell, also from `Name <address>` and `mailto:address`. */
export function parseFirstEmail(text: string): string {
  const firstEntry = text.split(/[,;:/<>()\n]/).find((entry) => entry.includes("@")) ?? text;
  // A space before the "@" stays an error: the text after it could be someone else's address.
  return parseWithSchema(firstEntry.replace(/(@\S+)\s.*/, "$1"), emailSchema);
}
