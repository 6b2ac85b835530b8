import { WINE_WORDS } from "../menu-words";
import { parseHeading } from "../sections";
import {
  analyseText,
  canBeName,
  hasVariety,
  isNote,
  isProse,
  ITEM_NUMBER_PATTERN,
} from "../text-analysis";
import { hasPrice, isPriceOnly, type MenuLine } from "./menu-line";

/** The number of lines after a heading in which the first item's name is looked for. */
const NAME_SEARCH_LINE_COUNT = 4;

export function markHeadings(lines: MenuLine[]): void {
  lines.forEach((line, index) => {
    if (hasPrice(line) || line.text === "") return;
    const [next, following] = lines.slice(index + 1, index + 3);
    const hasTitles =
      line.sizes.length > 1 && !isPriceOnly(next) && !isProse(line.text) && !isNote(line.text);
    const precedesTitles =
      next?.text === "" && !hasPrice(next) && next.sizes.length > 1 && !isPriceOnly(following);
    // Kerning can split a word: `W HI T E`.
    const joinedText = line.text
      .replace(/(?<=\p{Lu}) (?=\p{Lu})/gu, "")
      .replace(/(?:WINES?|WEINE|V[ÍI]NA|WINA)/, " $& ");
    line.heading =
      parseHeading(line.text, hasTitles || precedesTitles) ??
      (/(?:^| )\p{Lu}{1,2}(?: |$)/u.test(line.text) ? parseHeading(joinedText) : undefined);
    // A translation can follow a heading: `Vino per tutti | Wino`.
    const translation = analyseText(line.text.split(" | ")[1] ?? "").phrase;
    if (WINE_WORDS.has(translation)) line.heading ??= parseHeading(translation);
    if (hasTitles && !hasVariety(line.text)) line.heading ??= { isCertain: true };
  });
}

/** Drops the links above a web page's menu, which name its sections one after another. */
export function dropNavigation(lines: MenuLine[]): void {
  for (let start = 0, end = 0; start < lines.length; start = end = end + 1) {
    while (lines[end]?.heading) end += 1;
    const run = lines.slice(start, end);
    const styles = run.map(({ heading }) => heading?.colour ?? heading?.sparkling);
    if (new Set(styles.filter(Boolean)).size < 3) continue;
    const endsWithHeading = styles.indexOf(styles.at(-1)) < styles.length - 1;
    for (const line of endsWithHeading ? run.slice(0, -1) : run) line.text = "";
  }
}

/** True if only details and sizes stand between the line at `index` and the next price. */
function precedesUnnamedPrice(lines: MenuLine[], index: number): boolean {
  return isPriceOnly(
    lines
      .slice(index + 1, index + 1 + NAME_SEARCH_LINE_COUNT)
      .find((line) => hasPrice(line) || canBeName(line.text)),
  );
}

/**
 * `White` is not a heading if it has an item's number or its own price, or in a menu that states each
 * wine's colour.
 */
export function dropFalseHeadings(lines: MenuLine[]): void {
  const items = lines.filter(
    (line, index) =>
      (line.heading?.colour && !line.heading.isCertain) ||
      (hasPrice(line) && !hasPrice(lines[index - 1])),
  );
  const repeatedColourCount = items.filter(
    ({ heading }, index) => heading?.colour && heading.colour === items[index + 2]?.heading?.colour,
  ).length;
  lines.forEach((line, index) => {
    const next = lines
      .slice(index + 1, index + 3)
      .find(({ text, prices }) => text !== "" || prices.length > 0);
    const isPartOfItem =
      line.heading?.isCertain === false &&
      (repeatedColourCount >= 2 ||
        (/^\p{Ll}.*[ ,]|, /u.test(line.text) && !line.text.includes("&")) ||
        ITEM_NUMBER_PATTERN.test(line.text) ||
        precedesUnnamedPrice(lines, index));
    if (isPriceOnly(next) || isPartOfItem) line.heading = undefined;
  });
}
