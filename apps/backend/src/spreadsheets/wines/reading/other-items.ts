import type { Entry } from "./entry";
import { OTHER_DRINK_PATTERN, WINE_WORDS } from "./menu-words";
import type { Section } from "./sections";
import {
  analyseText,
  hasAnyWord,
  hasTerm,
  hasVariety,
  isProducerText,
  isProse,
  VINTAGE_PATTERN,
} from "./text-analysis";

/** Under an unknown heading, this share of recognized wines makes the other items wines too. */
const MIN_WINE_SHARE = 0.4;
const MAX_SPIRIT_ML = 40;

/** True if an item's own text shows that it is a wine. */
function hasWineEvidence(name: string, details: string[]): boolean {
  const texts = [name, ...details.slice(0, 2).filter((text) => !isProse(text))];
  const kinds = new Set(texts.flatMap((text) => analyseText(text).terms.map(({ kind }) => kind)));
  return (
    kinds.has("grape") ||
    hasTerm(name, "appellation") ||
    hasAnyWord(name, WINE_WORDS) ||
    analyseText(name).terms.some(({ sparkling }) => sparkling) ||
    texts.some(isProducerText) ||
    kinds.size + Number(VINTAGE_PATTERN.test(name)) >= 2
  );
}

function hasSize({ offers = [] }: Entry): boolean {
  return offers.some(({ size }) => size.volumeMl ?? size.container);
}

/** A spirit can be named after a grape or an appellation, but is sold in smaller sizes. */
function hasSpiritSizes({ offers = [], isTableRow }: Entry): boolean {
  return (
    !isTableRow &&
    offers.length > 0 &&
    offers.every(({ size }) => (size.volumeMl ?? Infinity) <= MAX_SPIRIT_ML)
  );
}

/** Excludes beer, cocktails and food, and asks about an item that its name and its section disagree on. */
export function excludeOtherItems(entries: Entry[]): void {
  const hasWineSection = entries.some(({ section }) => section.subject === "wine");
  const recognizedEntries = new Set(
    entries.filter((entry) => {
      // The details of a dish or a cocktail can name a wine as an ingredient.
      const canBeDish =
        entry.section.subject === "other" ||
        (hasWineSection && !hasSize(entry) && entry.offers?.length === 1);
      return hasWineEvidence(
        entry.details.name ?? "",
        canBeDish ? entry.hints.slice(0, 1) : entry.hints,
      );
    }),
  );
  const balanceBySection = new Map<Section, number>();
  for (const entry of entries) {
    const balance = balanceBySection.get(entry.section) ?? 0;
    balanceBySection.set(
      entry.section,
      balance + Number(recognizedEntries.has(entry)) - MIN_WINE_SHARE,
    );
  }
  const isPlainList = balanceBySection.size === 1 && recognizedEntries.size === 0;

  for (const entry of entries) {
    const { details, section, isTableRow } = entry;
    if (isTableRow && details.colour) continue;
    const name = details.name ?? "";
    const isWineSection = section.subject
      ? section.subject === "wine"
      : isTableRow || isPlainList || (balanceBySection.get(section) ?? 0) >= 0;
    const isOtherDrink = OTHER_DRINK_PATTERN.test(analyseText(name).phrase);
    const isWine = isOtherDrink
      ? isWineSection && hasVariety(name)
      : isWineSection || recognizedEntries.has(entry);
    if (!isWine) entry.exclusionReason ??= "not_wine";
    else if (
      isOtherDrink ||
      hasSpiritSizes(entry) ||
      !(isWineSection || (hasVariety(name) && hasSize(entry)))
    ) {
      entry.questions.push({ field: "isIncluded", code: "uncertain_wine" });
    }
  }
}
