import { memoizeFunction, normalizeSearchText } from "@decivino/common";
import type { Currency } from "@decivino/validators";
import { CONNECTOR_WORDS, CONTAINER_BY_WORD, CURRENCY_BY_WORD, UNIT_BY_WORD } from "../menu-words";
import { convertToMl, type Size, type VolumeUnit } from "./volume";

export type ListedCurrency = Currency | "unsupported";

export type Token = Size & {
  kind: "number" | "size" | "unit" | "currency" | "placeholder" | "connector";
  text: string;
  start: number;
  end: number;
  /** The punctuation and white space between the previous word or number and this token. */
  separator: string;
  unit?: VolumeUnit;
  currency?: ListedCurrency;
};

const TOKEN_PATTERN = new RegExp(
  [
    // Strength, weight, a list of allergens, a time or a telephone number.
    String.raw`(?:\d{1,4}(?:[.,]\d{1,2})? ?(?:%|°|g\b(?:/l)?)|\d{1,2}(?:,\d{1,2}){2,}|\d+:\d\d|\d\d?\.[03]0 ?[-–] ?\d\d\.[03]0(?! ?\p{Sc})|\d{3} \d{3} \d{3}\b)`,
    String.raw`(?<number>(?:1?\d \d{3}(?=(?:[.,](?:\d\d|[-–]))? ?(?:kč|czk))|[1-4] \d{3}(?![\d.,]* ?ml)|\d+(?:[.,]\d{3}(?=[.,][-–\d]))?)(?:[.,](?:\d+|[-–—]{1,2}))?)`,
    String.raw`(?<placeholder>(?<=(?:^|[\t/|]) ?)(?:[-–—x×]{1,3}|n/a)(?= ?(?:$|[\t/|])))`,
    String.raw`\p{Sc}|\p{L}[\p{L}\p{M}'’]*`,
  ].join("|"),
  "giu",
);

export function parseQuantity({ text }: Token): number {
  return Number(text.replace(",", "."));
}

type WordClass = Partial<Pick<Token, "kind" | "unit" | "currency" | "container">>;

const classifyWord = memoizeFunction((text: string): WordClass => {
  const word = normalizeSearchText(text);
  const currency = CURRENCY_BY_WORD.get(word) ?? (/\p{Sc}/u.test(word) ? "unsupported" : undefined);
  if (currency) return { kind: "currency", currency };
  if (UNIT_BY_WORD.has(word)) return { kind: "unit", unit: UNIT_BY_WORD.get(word) };
  if (CONTAINER_BY_WORD.has(word)) return { kind: "size", container: CONTAINER_BY_WORD.get(word) };
  return CONNECTOR_WORDS.has(word) ? { kind: "connector" } : {};
}, 10_000);

/** Converts each number that has a unit, or is less than one, to a size. */
function attachUnits(tokens: Token[]): Token[] {
  return tokens.filter((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (token.kind === "unit") return previous?.end !== token.end;
    if (token.kind !== "number") return true;
    const quantity = parseQuantity(token);
    const unitToken = next?.kind === "unit" && /^[ \t]?$/.test(next.separator) ? next : undefined;
    if (!unitToken && (quantity >= 1 || (next?.kind === "currency" && !tokens[index + 2])))
      return true;
    // Menus often print litres with a smaller unit: `0,75 cl`.
    const volumeMl =
      convertToMl(quantity, unitToken?.unit) ?? (quantity < 1 ? convertToMl(quantity) : undefined);
    if (volumeMl) {
      Object.assign(token, {
        kind: "size",
        volumeMl,
        unit: unitToken?.unit,
        end: (unitToken ?? token).end,
      });
    }
    return true;
  });
}

/** Returns the runs of numbers, sizes and currencies that no other word interrupts. */
export function listTokenRuns(line: string): Token[][] {
  const runs: Token[][] = [[]];
  let previousEnd = 0;
  for (const { 0: text, index: start, groups = {} } of line.matchAll(TOKEN_PATTERN)) {
    const separator = line.slice(previousEnd, start);
    previousEnd = start + text.length;
    const symbolKind = (["number", "placeholder"] as const).find((name) => groups[name]);
    const { kind = symbolKind, unit, currency, container } = symbolKind ? {} : classifyWord(text);
    if (kind)
      runs
        .at(-1)
        ?.push({ kind, text, start, end: previousEnd, separator, unit, currency, container });
    else if (runs.at(-1)?.length) runs.push([]);
  }
  return runs.filter((tokens) => tokens.length > 0).map(attachUnits);
}
