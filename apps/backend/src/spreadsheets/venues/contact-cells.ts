import { emailSchema } from "@decivino/validators";
import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js";
import { CellError } from "../normalization/cell-error";
import { parseWithSchema } from "../normalization/text";

/** Ends at a word, a line break, a comma, a semicolon or the next "+". */
const DIGIT_SEQUENCE_PATTERN = /(\+ ?)?\d[\d ().\-–/]{0,60}\d/;

/** Returns the first number of the cell, in E.164. */
export function parseFirstPhone(text: string, country: string): string {
  const segment = DIGIT_SEQUENCE_PATTERN.exec(text)?.[0] ?? "";
  const groups = segment.split(" ");
  // A slash or a space can separate two numbers, or the groups of one.
  const phoneNumber = [
    ...segment.split(" / ", 1),
    segment,
    ...segment.split("/", 1),
    groups.slice(0, Math.ceil(groups.length / 2)).join(" "),
  ]
    .map((candidate) =>
      parsePhoneNumberFromString(candidate, isSupportedCountry(country) ? country : undefined),
    )
    .find((candidate) => candidate?.isValid());
  if (phoneNumber) return phoneNumber.number;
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
