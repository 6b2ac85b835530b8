import { MIN_GLASS_ML } from "@decivino/validators";

const ML_PER_UNIT = { ml: 1, cl: 10, dl: 100, l: 1000, oz: 29.57 };
export type VolumeUnit = keyof typeof ML_PER_UNIT;

/** An empty object is an unknown size. */
export type Size = { volumeMl?: number; container?: "glass" | "carafe" | "bottle" };

/** A larger value has the wrong unit. */
const MAX_VOLUME_ML = 6000;
const MAX_GLASS_ML = 300;
/** From 1 up to here, a number without a unit can be litres, decilitres or centilitres. */
const MAX_AMBIGUOUS_QUANTITY = 25;

const VULGAR_FRACTION_PATTERN = /(?:(\d) ?(?=[¼½¾] ?d))?([¼½¾⅛])( ?d[ce]?[lc])?/gi;
/** Without a unit, `1/2` can also be half a bottle, or 1 dl and 2 dl. */
const LITRE_FRACTION_PATTERN =
  /(?<![\d.,])(?:([13]) ?\/ ?(16|10|[2458]) ?l(?:iter|itr[eu]?|tr)?|(1) ?\/ ?(16|[48])|(3)\/(4))(?![.,]?\d|\p{L}| ?[cd]c?l\b)/giu;

/** Writes `1/8`, `¼ l` and `1½ dl` as decimals. */
export function expandFractions(text: string): string {
  return text
    .replace(VULGAR_FRACTION_PATTERN, (_, whole = "0", fraction: string, decilitres?: string) => {
      const [numerator, denominator] = fraction.normalize("NFKD").split("⁄");
      if (!decilitres) return `${numerator}/${denominator}`;
      return `${Number(whole) + Number(numerator) / Number(denominator)}${decilitres}`;
    })
    .replace(LITRE_FRACTION_PATTERN, (match) => {
      const [numerator, denominator] = match.match(/\d+/g) ?? [];
      return `${Number(numerator) / Number(denominator)} l`;
    });
}

function inferUnit(quantity: number): VolumeUnit | undefined {
  if (quantity < 1) return "l";
  return quantity > MAX_AMBIGUOUS_QUANTITY ? "ml" : undefined;
}

export function convertToMl(quantity: number, unit = inferUnit(quantity)): number | undefined {
  const volumeMl = unit ? Math.round(quantity * ML_PER_UNIT[unit]) : 0;
  return volumeMl >= MIN_GLASS_ML && volumeMl <= MAX_VOLUME_ML ? volumeMl : undefined;
}

/** Returns `undefined` for an unknown size. */
export function isGlassSize({ volumeMl, container }: Size): boolean | undefined {
  if (container) return container === "glass";
  return volumeMl === undefined ? undefined : volumeMl <= MAX_GLASS_ML;
}

export function omitRepeatedSizes(sizes: Size[]): Size[] {
  return [...new Map(sizes.map((size) => [size.volumeMl ?? size.container, size])).values()];
}
