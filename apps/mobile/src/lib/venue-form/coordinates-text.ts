import { coordinatesSchema, type Coordinates } from "@decivino/validators";

/** Both axes need a fraction, which tells a decimal comma from the comma between them. */
const COORDINATES_PATTERN =
  /^\(?([-−]?\d+[.,]\d+)°?\s*([NS]?)[\s,;]+([-−]?\d+[.,]\d+)°?\s*([EW]?)\)?$/;
const SEXAGESIMAL_PATTERN = /(\d{1,3})°\s?(\d{1,2})['′’]\s?(\d{1,2}(?:[.,]\d+)?)["″”]/g;

const LINK_PATTERN = /(?:https?:\/\/|geo:)\S+/i;

/** The marked point comes before the center of the view. Mapy writes the longitude first. */
const LINK_POSITION_PATTERNS = [
  /.*!3d(?<lat>-?[\d.]+)!4d(?<lng>-?[\d.]+)/,
  /mapy\.(?=.*[?&]source=coor).*[?&]id=(?<lng>-?[\d.]+),(?<lat>-?[\d.]+)/,
  /mapy\..*[?&]center=(?<lng>-?[\d.]+),(?<lat>-?[\d.]+)/,
  /(?:[?&](?:q|query|coordinate|destination|daddr)=|\/(?:place|search)\/)(?:loc:)?(?<lat>-?[\d.]+[NS]?), ?(?<lng>-?[\d.]+[EW]?)/,
  /(?:[?&](?:ll|center)=|\/@|^geo:)(?<lat>-?[\d.]+),(?<lng>-?[\d.]+)/,
  /mapy\.(?=.*[?&]x=(?<lng>-?[\d.]+)).*[?&]y=(?<lat>-?[\d.]+)/,
];

const FRACTION_DIGIT_COUNT = 6;

/** Returns `NaN` for a minus sign together with a hemisphere, which is ambiguous. */
function parseDegrees(text: string, hemisphere: string): number {
  const degrees = Number(text.replace("−", "-").replace(",", "."));
  if (degrees < 0 && hemisphere !== "") return NaN;
  return hemisphere === "S" || hemisphere === "W" ? -degrees : degrees;
}

function convertToDecimalDegrees(text: string): string {
  return text.replace(SEXAGESIMAL_PATTERN, (_, degrees: string, minutes: string, seconds: string) =>
    (Number(degrees) + Number(minutes) / 60 + parseDegrees(seconds, "") / 3600).toFixed(
      FRACTION_DIGIT_COUNT,
    ),
  );
}

function parseCoordinatePair(text: string): Coordinates | undefined {
  const match = COORDINATES_PATTERN.exec(convertToDecimalDegrees(text.trim().toUpperCase()));
  if (!match) return undefined;
  const [, lat = "", latHemisphere = "", lng = "", lngHemisphere = ""] = match;
  return coordinatesSchema.safeParse({
    lat: parseDegrees(lat, latHemisphere),
    lng: parseDegrees(lng, lngHemisphere),
  }).data;
}

export function containsLink(text: string): boolean {
  return LINK_PATTERN.test(text);
}

/**
 * Parses what maps apps copy: `50.0857, 14.421`, `50,0857 14,421`, `50.0857N, 14.421E`,
 * `50°05'08.5"N 14°25'15.6"E`, or a Google, Apple or Mapy link that contains the position.
 */
export function parseCoordinates(text: string): Coordinates | undefined {
  const link = LINK_PATTERN.exec(text)?.[0]
    .replace(/%2C/gi, ",")
    .replace(/%20|\+/g, " ");
  if (!link) return parseCoordinatePair(text);
  return LINK_POSITION_PATTERNS.map((pattern) => {
    const axes = pattern.exec(link)?.groups;
    return axes && parseCoordinatePair(`${axes.lat} ${axes.lng}`);
  }).find(Boolean);
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(FRACTION_DIGIT_COUNT)}, ${lng.toFixed(FRACTION_DIGIT_COUNT)}`;
}
