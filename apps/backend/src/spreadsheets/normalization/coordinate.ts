import { coordinatesSchema, type Coordinates } from "@decivino/validators";
import { CellError } from "./cell-error";
import { expandExponent } from "./exponent";
import { parseWithSchema } from "./text";

const DEGREES_PATTERN = /^([-+−–]?)(\d{1,3}(?:[.,]\d+)?)°?\s?([NSEW]?)$/;
const HEMISPHERES_BY_AXIS = { lat: "NS", lng: "EW" };
/** About 10 m. */
const MIN_DECIMAL_COUNT = 4;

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
