import { memoizeFunction, parseAmount } from "@decivino/common";
import { LIMITS } from "@decivino/validators";
import { listTokenRuns, parseQuantity, type ListedCurrency, type Token } from "./price-tokens";
import { convertToMl, expandFractions, isGlassSize, type Size } from "./volume";

export type Price = {
  /** `null` for an amount that is ambiguous or invalid. */
  priceMinor: number | null;
  currency?: ListedCurrency;
  /** A dash for a size that is not sold. */
  isPlaceholder?: boolean;
  /** An integer without a currency, which can also be part of a name or an allergen's number. */
  isBare?: boolean;
};

export type PriceText = {
  /** What remains without the sizes and the prices. A tab stands for a wide gap. */
  text: string;
  sizes: Size[];
  prices: Price[];
};

const YEAR_PATTERN = /^(?:19[5-9]|20[0-4])\d$/;
/** In `100/150 ml` the first number is a size, and in `45/150 ml` a price. */
const USUAL_VOLUMES_ML = new Set([50, 100, 125, 150, 175, 200, 250, 375, 500]);
/** The range of the ratio between the prices of two sizes of one wine. */
const [MIN_PRICE_RATIO, MAX_PRICE_RATIO] = [1.15, 9];
const SMALL_BOTTLE_VOLUMES_ML = [187, 200];

/** Superscript digits and letters, which refer to allergens and additives. */
const FOOTNOTE_MARK_PATTERN = /[¹²³⁰⁴-⁹ᴬ-ᵡᶜᶠʰˡ]+(?:[,˒][¹²³⁰⁴-⁹ᴬ-ᵡᶜᶠʰˡ]+)*/gu;

/** Text that is copied from a PDF can have a space after every letter. */
function removeLetterSpacing(line: string): string {
  return line.replace(/(?<!\S)(?:\p{L} ){3}(?:\S (?=\S(?!\S)))*\S(?!\S)/gu, (text) =>
    text.replaceAll(" ", "").replace(/(?<=\p{Ll})(?=\p{Lu})/gu, " "),
  );
}

/** Replaces dot leaders and wide gaps with a tab, and separates a glued year or item number. */
function normalizeSpacing(line: string): string {
  return expandFractions(removeLetterSpacing(line.replace(/[^\S\t]/g, " ")))
    .replace(/(?:[.·] ?){4,}|[…_]{2,}|-{4,}| \.{2,3} | {3,}/g, "\t")
    .replace(/[ \t]+/g, (gap) => (gap.includes("\t") ? "\t" : " "))
    .replace(/(?<=[\p{L}"“”)] )(20[0-4]\d)(?=\d)/gu, "$1 ")
    .replace(/^\d{2,3}(?=\p{Lu}\p{L}{3})/u, "$&. ")
    .trim();
}

/** The last currency of a run shows whether they all precede their amounts or follow them. */
function attachCurrencies(tokens: Token[]): void {
  const lastIndex = tokens.findLastIndex(({ kind }) => kind === "currency");
  const offset = tokens[lastIndex + 1]?.kind === "number" ? 1 : -1;
  tokens.forEach(({ kind, currency }, index) => {
    const amount = tokens[index + offset];
    if (kind === "currency" && amount?.kind === "number") amount.currency = currency;
  });
}

function isBareNumber({ kind, text, currency }: Token): boolean {
  return kind === "number" && !currency && /^\d+$/.test(text);
}

/** Reads `100/150 ml` as two sizes, and the unit of `45 Kč/dcl` as one. */
function completeSizes(tokens: Token[]): void {
  for (let index = tokens.length - 1; index >= 0; index--) {
    const [token, next] = [tokens[index], tokens[index + 1]];
    if (token?.kind === "unit" && index > 0 && (token.unit === "dl" || token.unit === "l")) {
      Object.assign(token, { kind: "size", volumeMl: convertToMl(1, token.unit), unit: undefined });
    } else if (
      token?.kind === "number" &&
      /^\d+(?:[.,]5)?$/.test(token.text) &&
      !token.currency &&
      next?.unit &&
      /[/|]/.test(next.separator)
    ) {
      const volumeMl = convertToMl(parseQuantity(token), next.unit) ?? 0;
      if (!USUAL_VOLUMES_ML.has(volumeMl) || volumeMl >= (next.volumeMl ?? 0)) continue;
      Object.assign(token, { kind: "size", volumeMl, unit: next.unit });
    }
  }
}

/** True for the first number of `Bin 65 8.50`, `Pálava 2022 55` and `Zweigelt A12`. */
function isPartOfName(
  token: Token,
  next: Token | undefined,
  hasSurplusNumber: boolean,
  line: string,
): boolean {
  if (token.kind === "placeholder") return token.start > 0 && !next;
  if (!isBareNumber(token)) return false;
  if (YEAR_PATTERN.test(token.text) || /^0\d/.test(token.text)) return true;
  if (token.start === 0 || token.separator.includes("\t")) return false;
  if (
    !token.separator.endsWith(" ") &&
    !/(?:\p{L}{3}|[)"”])$/u.test(line.slice(Math.max(0, token.start - 3), token.start))
  )
    return true;
  if (!next || /[/|]/.test(next.separator)) return false;
  if (next.kind !== "number") return hasSurplusNumber;
  if (next.currency && next.separator.includes("\t")) return true;
  const ratio = parseFloat(next.text.replace(" ", "").replace(",", ".")) / parseQuantity(token);
  const ratios = isBareNumber(next) ? [ratio, 1 / ratio] : [ratio];
  return !ratios.some((value) => value >= MIN_PRICE_RATIO && value <= MAX_PRICE_RATIO);
}

/** Returns the tokens of a run that are sizes and prices, and not words or numbers of the text. */
function selectTokens(run: Token[], line: string): Token[] {
  attachCurrencies(run);
  completeSizes(run);
  let tokens = run.filter(({ kind }) => ["number", "size", "placeholder"].includes(kind));
  const numberCount = tokens.filter(({ kind }) => kind === "number").length;
  const hasSurplusNumber = 2 * numberCount > tokens.length || tokens.at(-1)?.kind === "number";
  const firstIndex = tokens.findIndex(
    (token, index) => !isPartOfName(token, tokens[index + 1], hasSurplusNumber, line),
  );
  tokens = firstIndex < 0 ? [] : tokens.slice(firstIndex);

  const suffix = line.slice(run.at(-1)?.end);
  const isAtEnd = /^[ *]*$/.test(suffix) || (suffix === ")" && tokens.length > 1);
  const isInOwnCell = suffix.startsWith("\t") && run[0]?.start !== 0;
  tokens = tokens.filter((token, index) => {
    if (token.kind === "size" || token.currency) return true;
    if (YEAR_PATTERN.test(token.text)) return false;
    return (
      isAtEnd ||
      isInOwnCell ||
      /[.,](?:\d\d|\D+)$/.test(token.text) ||
      (tokens[index - 1]?.kind === "size" && run[0]?.start !== 0)
    );
  });
  const isWholeLine = (isAtEnd || suffix.length < 3) && (run[0]?.start ?? 0) < 2;
  const hasValue = tokens.some(({ kind, volumeMl }) => kind === "number" || volumeMl);
  return hasValue || isWholeLine || (isAtEnd && tokens.length > 1) ? tokens : [];
}

/** Combines `glass` and `0,15 l` into one size, also in `Glass / Bottle 0,15 l / 0,75 l`. */
function listSizes(tokens: Token[]): Size[] {
  const groups: Size[][] = [[]];
  for (const { kind, volumeMl, container } of tokens) {
    if (kind === "size") groups.at(-1)?.push(volumeMl ? { volumeMl } : { container });
    else groups.push([]);
  }
  // `200 ml` and `Bottle` in separate cells, with no price, are the titles of two columns.
  const areTitles =
    groups.length === 1 && tokens.slice(1).some(({ separator }) => separator === "\t");
  return groups.flatMap((sizes) =>
    sizes.filter((size, index) => {
      if (size.volumeMl) return true;
      const volume = [1, -1, 2, -2]
        .map((offset) => sizes[index + offset])
        .find((other, rank) => {
          if (!other?.volumeMl || other.container) return false;
          const isSmallContainer =
            !areTitles &&
            (size.container === "carafe" || SMALL_BOTTLE_VOLUMES_ML.includes(other.volumeMl));
          return (
            isGlassSize(other) === isGlassSize(size) ||
            (isSmallContainer && (rank === 0 || sizes.length === 2))
          );
        });
      if (volume) volume.container = size.container;
      return !volume;
    }),
  );
}

export function parsePriceMinor(text: string): number | null {
  const amount = parseAmount(text);
  return amount.success && amount.amountMinor <= LIMITS.priceMinor ? amount.amountMinor : null;
}

function convertToPrice(token: Token): Price | [] {
  if (token.kind === "placeholder") return { priceMinor: null, isPlaceholder: true };
  if (token.kind !== "number") return [];
  return {
    priceMinor: parsePriceMinor(token.text),
    currency: token.currency,
    isBare: isBareNumber(token),
  };
}

/** Splits a line before each name that follows a price and has one itself, as on a two-column page. */
export function parsePriceTexts(rawLine: string): [PriceText, ...PriceText[]] {
  const line = normalizeSpacing(rawLine.replace(FOOTNOTE_MARK_PATTERN, ""));
  let part: PriceText = { text: "", sizes: [], prices: [] };
  const parts: [PriceText, ...PriceText[]] = [part];
  let offset = 0;
  for (const run of listTokenRuns(line)) {
    const tokens = selectTokens(run, line);
    // A currency or `Cena:` can be on a line of its own.
    if (
      !tokens[0] &&
      run[0]?.start === 0 &&
      line.length - (run.at(-1)?.end ?? 0) < 2 &&
      !/\d/.test(line)
    )
      return parts;
    if (!tokens[0]) continue;
    const prices = tokens.flatMap(convertToPrice);
    const leadingTokens = run.slice(0, run.indexOf(tokens[0]));
    const start = leadingTokens.findLast(({ kind }) => kind === "number")?.end ?? run[0]?.start;
    const text = line.slice(offset, start);
    if (
      prices.length > 0 &&
      part.prices.length > 0 &&
      /^[\s,;|•]*(?:\d{4} )?\p{Lu}.{3}/u.test(text)
    ) {
      part = { text: "", sizes: [], prices: [] };
      parts.push(part);
    }
    const years = run
      .slice(leadingTokens.length)
      .filter((token) => YEAR_PATTERN.test(token.text) && !token.currency);
    part.text += `${text}\t${years.map((token) => `${token.text}\t`).join("")}`;
    part.sizes.push(...listSizes(tokens));
    part.prices.push(...prices);
    offset = run.at(-1)?.end ?? offset;
  }
  part.text += line.slice(offset);
  for (const item of parts)
    item.text = trimPunctuation(
      item.text.replace(/\( ?\t ?\)/g, "\t").replace(/,? ?\t(?=[,)])/g, ""),
    );
  return parts;
}

/** The cells of a column repeat. Callers must not change the result. */
export const parsePriceText = memoizeFunction((line: string): PriceText => {
  const parts = parsePriceTexts(line);
  return {
    text: parts.map(({ text }) => text).join("\t"),
    sizes: parts.flatMap(({ sizes }) => sizes),
    prices: parts.flatMap(({ prices }) => prices),
  };
});

/** Removes bullets and separators from both ends. */
export function trimPunctuation(text: string): string {
  return /[\p{L}\p{N}("„“'‘](?:.*[\p{L}\p{N}\p{M})"“”'’%°!?]\.?|\.)?/su.exec(text)?.[0] ?? "";
}
