import { normalizeSearchText } from "@decivino/common";
import { MIN_GLASS_ML } from "@decivino/validators";
import { CellError } from "./cell-error";
import { createKeywordMap } from "./keywords";

const ML_PER_UNIT = { ml: 1, cl: 10, dl: 100, l: 1000 };
export type VolumeUnit = keyof typeof ML_PER_UNIT;

export const VOLUME_UNIT_BY_KEYWORD = createKeywordMap<VolumeUnit>({
  ml: "ml",
  cl: "cl",
  dl: "dl, dcl, dc, deci",
  l: "l, lt, ltr, litr, litru, litra, litre, litres, liter",
});

/** A double magnum; a larger value has the wrong unit. */
const MAX_VOLUME_ML = 3000;
const MIN_BOTTLE_ML = 700;
/** From 1 up to here, a number without a unit can be litres, decilitres or centilitres. */
const MAX_AMBIGUOUS_QUANTITY = 25;

const QUANTITY_SOURCE = String.raw`\d{1,4}(?:[.,]\d{1,4})?|[.,]\d{1,3}`;
export const UNIT_SOURCE = [...VOLUME_UNIT_BY_KEYWORD.keys()].join("|");
const VOLUME_PATTERN = new RegExp(`^(${QUANTITY_SOURCE}) ?(?:(${UNIT_SOURCE})\\.?)?$`);
const EMBEDDED_VOLUME_PATTERN = new RegExp(
  `(?<![\\d.,])(?:${QUANTITY_SOURCE}) ?(?:${UNIT_SOURCE})\\b`,
);

/** Decilitres such as `1½ dl`, which Unicode normalization would turn into `11⁄2 dl`. */
const VULGAR_FRACTION_PATTERN = /(?:(\d) ?)?([¼½¾])(?=\s?d(?:c?l|c|eci)\b)/gi;
const FRACTION_PATTERN = new RegExp(
  `(?<![\\d.,])([13]) ?[/⁄] ?([2458]|10|16|20)(?![.,]?\\d)(?: ?(${UNIT_SOURCE})\\b)?`,
  "g",
);
/** Without a unit, `1/2` can also be half a bottle, or 1 dl and 2 dl. */
const LITRE_DENOMINATORS = ["4", "8", "16"];

/** Normalizes `text` and writes its fractional volumes as decimals. `1/2 dl` remains two sizes. */
export function normalizeVolumeText(text: string, defaultUnit?: VolumeUnit): string {
  const decimalText = text.replace(VULGAR_FRACTION_PATTERN, (_, whole = "0", fraction: string) => {
    const [numerator, denominator] = fraction.normalize("NFKD").split("⁄");
    return String(Number(whole) + Number(numerator) / Number(denominator));
  });
  return normalizeSearchText(decimalText).replace(
    FRACTION_PATTERN,
    (match, numerator: string, denominator: string, keyword: string) => {
      const impliedUnit = LITRE_DENOMINATORS.includes(denominator) ? "l" : undefined;
      const columnUnit = defaultUnit === "ml" ? undefined : defaultUnit;
      const unit = VOLUME_UNIT_BY_KEYWORD.get(keyword) ?? columnUnit ?? impliedUnit;
      return unit === "l" ? `${Number(numerator) / Number(denominator)} l` : match;
    },
  );
}

export function isBottleVolume(volumeMl: number): boolean {
  return volumeMl >= MIN_BOTTLE_ML;
}

/** Returns the first quantity with a volume unit in normalized text. */
export function findVolumeText(normalizedText: string): string | undefined {
  return EMBEDDED_VOLUME_PATTERN.exec(normalizedText)?.[0];
}

function inferUnit(quantity: number): VolumeUnit | undefined {
  if (quantity < 1) return "l";
  return quantity > MAX_AMBIGUOUS_QUANTITY ? "ml" : undefined;
}

export function convertToMl(
  text: string,
  defaultUnit?: VolumeUnit,
): number | "invalid" | "ambiguous" {
  const normalizedText = normalizeVolumeText(text, defaultUnit);
  const [, quantityText, keyword = ""] = VOLUME_PATTERN.exec(normalizedText) ?? [];
  if (!quantityText) return /^\d+[/⁄]\d+$/.test(normalizedText) ? "ambiguous" : "invalid";
  const quantity = Number(quantityText.replace(",", "."));
  const unit = VOLUME_UNIT_BY_KEYWORD.get(keyword) ?? defaultUnit ?? inferUnit(quantity);
  if (!unit) return "ambiguous";
  const volumeMl = Math.round(quantity * ML_PER_UNIT[unit]);
  return volumeMl >= MIN_GLASS_ML && volumeMl <= MAX_VOLUME_ML ? volumeMl : "invalid";
}

/** Excel stores a typed `1/4`, `1/8` or `1/16` as a date, in the order of its locale. */
export function assertNotFractionDate(text: string): void {
  if (!/^(?:\d{4}-(?:01-(?:04|08|16)|0[48]-01)|2016-01-01)$/.test(text)) return;
  throw new CellError("volume_is_date", "volume must be a quantity, received a date");
}

/** Returns millilitres. `defaultUnit` is the unit in the column title. */
export function parseVolume(text: string, defaultUnit?: VolumeUnit): number {
  assertNotFractionDate(text);
  const volumeMl = convertToMl(text, defaultUnit);
  if (volumeMl === "ambiguous") {
    throw new CellError("ambiguous_volume", "volume needs a unit: ml, cl, dl or l");
  }
  if (volumeMl === "invalid") {
    throw new CellError(
      "invalid_volume",
      `volume must be a quantity in [${MIN_GLASS_ML}, ${MAX_VOLUME_ML}] ml`,
    );
  }
  return volumeMl;
}
