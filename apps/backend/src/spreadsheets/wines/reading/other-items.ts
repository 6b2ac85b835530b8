import { groupItems } from "../../../group-items";
import type { Entry } from "./entry";
import { DISH_PATTERN, OTHER_DRINK_PATTERN, WINE_WORDS } from "./menu-words";
import { parseHeading, type Section } from "./sections";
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
/** A source with a greater share of dishes and other drinks is not only a wine list. */
const MAX_OTHER_SHARE = 0.15;
const MAX_SPIRIT_ML = 40;
/** The weight of a portion, but not residual sugar in `g/l`. */
const WEIGHT_PATTERN = /\b\d{2}[05] ?g\b(?! ?\/)/;

/** What an item's own text shows. Several can be true, as for `Risotto Barolo`. */
type ClassifiedEntry = { entry: Entry; isWine: boolean; isDish: boolean; isOtherDrink: boolean };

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

function classifyEntry(entry: Entry, hasWineSection: boolean): ClassifiedEntry {
  const { details, hints, section, offers } = entry;
  const name = details.name ?? "";
  const { phrase } = analyseText(name);
  // The details of a dish or a cocktail can name a wine as an ingredient.
  const canHaveIngredients =
    section.subject === "other" || (hasWineSection && !hasSize(entry) && offers?.length === 1);
  return {
    entry,
    isWine: hasWineEvidence(name, canHaveIngredients ? hints.slice(0, 1) : hints),
    isDish: DISH_PATTERN.test(phrase) || WEIGHT_PATTERN.test(`${name} ${hints[0] ?? ""}`),
    isOtherDrink: OTHER_DRINK_PATTERN.test(phrase),
  };
}

function countItems(
  items: ClassifiedEntry[],
): Record<"wineCount" | "dishCount" | "otherCount", number> {
  return {
    wineCount: items.filter(({ isWine, isDish }) => isWine && !isDish).length,
    dishCount: items.filter(({ isDish }) => isDish).length,
    otherCount: items.filter(({ isDish, isOtherDrink }) => isDish || isOtherDrink).length,
  };
}

/** `items` share a section or a category. With `assumesWine`, unknown names are wines by default. */
function excludeFromGroup(
  items: ClassifiedEntry[],
  { subject, canListDishes, colour, sparkling }: Section,
  assumesWine: boolean,
): void {
  const { wineCount, dishCount, otherCount } = countItems(items);
  // A web page's `Wine list` link can stand above its coffees.
  const hasWineHeading =
    subject === "wine" &&
    !canListDishes &&
    (Boolean(colour ?? sparkling) || wineCount > 0 || otherCount < 2);
  const isWineGroup =
    subject !== "other" &&
    (hasWineHeading || assumesWine || wineCount >= MIN_WINE_SHARE * items.length);
  const isFoodGroup = Boolean(canListDishes) || dishCount > Math.max(wineCount, otherCount / 2);

  function canBeWine({ entry, isWine, isDish, isOtherDrink }: ClassifiedEntry): boolean {
    const name = entry.details.name ?? "";
    if (isOtherDrink) return isWineGroup && hasVariety(name);
    if (isDish) return isWineGroup && hasSize(entry);
    const canBeDish = isFoodGroup && !hasSize(entry) && !analyseText(name).firstTerm;
    return isWineGroup || (isWine && !canBeDish);
  }

  for (const item of items) {
    const { entry } = item;
    const isCertain = isWineGroup || (hasVariety(entry.details.name ?? "") && hasSize(entry));
    if (!canBeWine(item)) entry.exclusionReason ??= "not_wine";
    else if (!isCertain || item.isDish || item.isOtherDrink || hasSpiritSizes(entry))
      entry.questions.push({ field: "isIncluded", code: "uncertain_wine" });
  }
}

/** Excludes beer, cocktails and food, and asks about an item that its name and its section disagree on. */
export function excludeOtherItems(entries: Entry[]): void {
  const hasWineSection = entries.some(({ section }) => section.subject === "wine");
  const items = entries
    .filter(({ isTableRow, details }) => !(isTableRow && details.colour))
    .map((entry) => classifyEntry(entry, hasWineSection));
  const groups = groupItems<ClassifiedEntry, string | Section>(
    items,
    ({ entry }) => entry.category ?? entry.section,
  );
  const { wineCount, otherCount } = countItems(items);
  const isWineList = otherCount <= Math.max(wineCount, MAX_OTHER_SHARE * entries.length, 1);
  const isPlainList = groups.size === 1 && wineCount === 0;
  for (const group of groups.values()) {
    const { category = "", section, isTableRow } = group[0].entry;
    excludeFromGroup(
      group,
      parseHeading(category) ?? section,
      isWineList && (isTableRow || isPlainList),
    );
  }
}
