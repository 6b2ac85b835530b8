import type { ColumnField } from "@decivino/validators";
import {
  MAX_LABEL_LENGTH,
  normalizeColumnTitle,
  splitWords,
} from "../../../normalization/keywords";
import {
  CONTAINER_BY_WORD,
  CURRENCY_BY_WORD,
  MEANING_BY_TITLE_WORD,
  ROLE_BY_TITLE,
  UNIT_BY_WORD,
  type NAME_SUBSTITUTES,
} from "../menu-words";
import { parsePriceText } from "../prices/price-text";
import { listTokenRuns, type ListedCurrency } from "../prices/price-tokens";
import {
  convertToMl,
  isGlassSize,
  omitRepeatedSizes,
  type Size,
  type VolumeUnit,
} from "../prices/volume";

export type TitleMeaning = {
  /** `glass` and `quantity` are a price, a volume or neither, depending on the other columns. */
  role: ColumnField | (typeof NAME_SUBSTITUTES)[number] | "glass" | "quantity";
  /** What the prices of the column are for. */
  sizes?: Size[];
  unit?: VolumeUnit;
  currency?: ListedCurrency;
};

export function findCurrency(text: string): ListedCurrency | undefined {
  return listTokenRuns(text)
    .flat()
    .find(({ currency }) => currency)?.currency;
}

/** Reads the sizes, unit and currency of a title such as `Cena 0,1 l`, `Glass (ml)` or `Kč/dcl`. */
export function parsePourTitle(
  title: string,
): Required<Pick<TitleMeaning, "sizes">> & Omit<TitleMeaning, "role"> {
  const { sizes } = parsePriceText(title.replace(/(?<![\d.,/])\d{2,3}(?= ?(?:$|\())/, "$& ml"));
  const words = splitWords(title);
  const [container] = words.flatMap((word) => CONTAINER_BY_WORD.get(word) ?? []);
  return {
    sizes: sizes.length === 0 && container ? [{ container }] : omitRepeatedSizes(sizes),
    unit: words.flatMap((word) => UNIT_BY_WORD.get(word) ?? [])[0],
    currency: findCurrency(title),
  };
}

function classifyPourTitle(title: string): TitleMeaning | undefined {
  const meanings = new Set(
    splitWords(title.replace(/\p{N}/gu, " "))
      .filter(
        (word) => ![UNIT_BY_WORD, CURRENCY_BY_WORD, CONTAINER_BY_WORD].some((map) => map.has(word)),
      )
      .map((word) => MEANING_BY_TITLE_WORD.get(word)),
  );
  // `95 Kč` is a price, not a title.
  if (
    meanings.has(undefined) ||
    parsePriceText(title).prices.some((price) => price.currency && !meanings.has("price"))
  )
    return undefined;
  const { sizes, unit, currency } = parsePourTitle(title);
  if (meanings.has("glass") && sizes.length === 0) sizes.push({ container: "glass" });
  if (sizes.length > 0 && !sizes.some(isGlassSize)) return { role: "bottle" };

  const hasVolume = sizes.some(({ volumeMl }) => volumeMl);
  if (hasVolume || sizes.length > 1) return { role: "price", sizes, currency };
  if (currency || meanings.has("price")) {
    if (unit === "l") return { role: "bottle" };
    return {
      role: "price",
      sizes: unit === "dl" ? [{ volumeMl: convertToMl(1, unit) }] : sizes,
      currency,
    };
  }
  if (unit || meanings.has("volume")) return { role: "volume", sizes, unit };
  return sizes.length > 0 ? { role: "glass", sizes } : undefined;
}

export function classifyTitle(title: string): TitleMeaning | undefined {
  if (title === "" || title.length > MAX_LABEL_LENGTH) return undefined;
  const spacedTitle = title.normalize().replace(/(?<=\p{Ll}{2})(?=\p{Lu})|[_\s]+/gu, " ");
  const role = ROLE_BY_TITLE.get(normalizeColumnTitle(spacedTitle));
  if (role === "quantity") return { role, unit: parsePourTitle(spacedTitle).unit };
  return role ? { role } : classifyPourTitle(spacedTitle);
}
