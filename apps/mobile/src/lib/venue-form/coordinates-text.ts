import { coordinatesSchema, type Coordinates } from "@decivino/validators";

/** Both axes need a fraction, which tells a decimal comma from the comma between them. */
const COORDINATES_PATTERN =
  /^\(?([-−]?\d+[.,]\d+)°?\s*([NS]?)[\s,;]+([-−]?\d+[.,]\d+)°?\s*([EW]?)\)?$/;

const FRACTION_DIGIT_COUNT = 6;

/** Returns `NaN` for a minus sign together with a hemisphere, which is ambiguous. */
function parseDegrees(text: string, hemisphere: string): number {
  const degrees = Number(text.replace("−", "-").replace(",", "."));
  if (degrees < 0 && hemisphere !== "") return NaN;
  return hemisphere === "S" || hemisphere === "W" ? -degrees : degrees;
}

/** Parses decimal degrees as maps apps copy them: `50.0857, 14.421`, `50,0857 14,421` or `50.0857N, 14.421E`. */
export function parseCoordinates(text: string): Coordinates | undefined {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return undefined;
  const [, lat = "", latHemisphere = "", lng = "", lngHemisphere = ""] = match;
  return coordinatesSchema.safeParse({
    lat: parseDegrees(lat, latHemisphere),
    lng: parseDegrees(lng, lngHemisphere),
  }).data;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(FRACTION_DIGIT_COUNT)}, ${lng.toFixed(FRACTION_DIGIT_COUNT)}`;
}
