import { findCountry } from "../normalization/country";
import { normalizePhrase } from "../normalization/keywords";

export type AddressParts = Record<
  "address" | "street" | "houseNumber" | "addressDetail" | "postcode" | "town",
  string
>;

/** Czech and Polish postcodes. */
const POSTCODE_PATTERN = /\b(\d{3} ?\d{2}|\d{2}-\d{3})\b/;

function joinParts(parts: string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns "street, postcode town", without repeating a town that the address already names. */
export function formatAddress(parts: AddressParts): string {
  const { address, street, houseNumber, addressDetail, postcode, town } = parts;
  // A village without street names numbers its houses.
  const streetLine = joinParts([street || (houseNumber && town), houseNumber], " ");
  const firstLines = joinParts([address || streetLine, addressDetail], ", ");
  const townKey = normalizePhrase(town);
  const [firstKey, ...otherKeys] = firstLines.split(",").map(normalizePhrase);
  const hasTown =
    firstKey === townKey || otherKeys.some((key) => ` ${key} `.includes(` ${townKey} `));
  return hasTown ? firstLines : joinParts([firstLines, joinParts([postcode, town], " ")], ", ");
}

export function findPostcode(text: string): string {
  return POSTCODE_PATTERN.exec(text)?.[0] ?? "";
}

/** Returns the parts of `address` that can name its town, most likely first. */
export function listTownCandidates(address: string): string[] {
  const parts = address
    .replace(POSTCODE_PATTERN, ",")
    .split(address.includes(",") ? "," : /,|(?<=\d\w?) (?=\p{Lu})/u)
    .map((part) => part.trim())
    .filter((part) => part !== "" && !findCountry(part))
    .reverse();
  return [...parts.filter((part) => !/\d/.test(part)), ...parts.filter((part) => /\d/.test(part))];
}
