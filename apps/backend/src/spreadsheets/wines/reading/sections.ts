import type { WineColour } from "@decivino/validators";
import { MAX_LABEL_LENGTH } from "../../normalization/keywords";
import {
  ATTRIBUTE_WORDS,
  CONTAINER_BY_WORD,
  FOOD_HEADING_PATTERN,
  HEADING_WORDS,
  HOUSE_WORDS,
  OTHER_DRINK_HEADING_PATTERN,
  PLURAL_WINE_PATTERN,
  TASTE_WORDS,
  WINE_DRINK_PATTERN,
  WINE_SNACK_PATTERN,
  WINE_WORDS,
} from "./menu-words";
import type { Size } from "./prices/volume";
import {
  analyseText,
  findCommonValue,
  hasAnyWord,
  hasTerm,
  isNote,
  isProducerText,
  isProse,
  listUnknownWords,
  VINTAGE_PATTERN,
} from "./text-analysis";

/** What the headings above an item say about it. Items of one section share the object. */
export type Section = {
  /** `undefined` before the first heading and under an unknown one. */
  subject?: "wine" | "other";
  /** Under a heading of food, and under `Dessert` or `Sladké`, which can also list wines. */
  canListDishes?: boolean;
  colour?: WineColour;
  sparkling?: boolean;
  producer?: string;
};

export type Heading = Section & {
  container?: Size["container"];
  /** False for text such as `White` or `Prosecco`, which can also name or describe one wine. */
  isCertain: boolean;
};

const CONJUNCTION_PATTERN = /[&,+]| (?:and|a|i|und) /i;
const MAX_QUALIFIER_COUNT = 3;
const MAX_OTHER_HEADING_WORD_COUNT = 5;

/** Recognizes `Bílá vína`, `Wines by the glass` and `Beer`, but not the name `Rulandské bílé`. */
export function parseHeading(text: string, precedesSizes = false): Heading | undefined {
  if (text.length > MAX_LABEL_LENGTH || hasTerm(text, "grape") || isNote(text)) return undefined;
  const { phrase, words, terms } = analyseText(text);
  const isLabel = words.length <= MAX_OTHER_HEADING_WORD_COUNT && !isProse(text);
  if (isLabel && WINE_SNACK_PATTERN.test(phrase))
    return { subject: "other", canListDishes: true, isCertain: true };
  const isFood = FOOD_HEADING_PATTERN.test(phrase);
  const isOtherDrink = OTHER_DRINK_HEADING_PATTERN.test(phrase);
  const styleTerms = terms.filter(
    ({ kind, sparkling }) =>
      kind === "colour" || (kind !== "designation" && sparkling !== undefined),
  );
  const [container, otherContainer] = new Set(
    words.flatMap((word) => CONTAINER_BY_WORD.get(word) ?? []),
  );
  const isPlural = PLURAL_WINE_PATTERN.test(phrase) && !/viña/i.test(text);
  const qualifierCount = listUnknownWords(
    text,
    WINE_WORDS,
    HEADING_WORDS,
    CONTAINER_BY_WORD,
    TASTE_WORDS,
  ).filter(
    (word) => !PLURAL_WINE_PATTERN.test(word) && !(isPlural && HOUSE_WORDS.has(word)),
  ).length;
  const allowsQualifiers = precedesSizes || isPlural;
  const namesWine = isPlural || styleTerms.length > 0 || hasAnyWord(text, WINE_WORDS);
  const isSweet = terms.some(({ key }) => key === "sweet") && !isFood && !isOtherDrink;

  if (
    (namesWine || isSweet || container) &&
    qualifierCount <= (allowsQualifiers ? MAX_QUALIFIER_COUNT : 0)
  ) {
    // `Zammitti Wines` can be a producer.
    const isCertain =
      (isPlural && (qualifierCount === 0 || styleTerms.length > 0)) ||
      container !== undefined ||
      precedesSizes;
    if (!isCertain && (hasTerm(text, "designation") || VINTAGE_PATTERN.test(text)))
      return undefined;
    const colourTerms = styleTerms.filter(({ kind }) => kind === "colour");
    const sparkling = findCommonValue(styleTerms, "sparkling");
    // `Rosé & sparkling` lists wines of either kind.
    const isMixed =
      sparkling &&
      text
        .split(CONJUNCTION_PATTERN)
        .some((part) => !analyseText(part).terms.some((term) => term.sparkling));
    return {
      subject: namesWine || isSweet ? "wine" : undefined,
      canListDishes: isSweet && !namesWine,
      ...(!isMixed && { colour: findCommonValue(colourTerms, "colour"), sparkling }),
      container: otherContainer ? undefined : container,
      isCertain,
    };
  }
  // `Coffee, tea` is a heading, and `Coffee, plums` a tasting note.
  const isOther = text
    .split(",")
    .map((part) => analyseText(part).phrase)
    .every((part) => FOOD_HEADING_PATTERN.test(part) || OTHER_DRINK_HEADING_PATTERN.test(part));
  const isWineDrink =
    qualifierCount === 1 &&
    text
      .split(CONJUNCTION_PATTERN)
      .every((part) => WINE_DRINK_PATTERN.test(analyseText(part).phrase));
  return isLabel && (isOther || isWineDrink)
    ? { subject: "other", canListDishes: isFood && !isOtherDrink, isCertain: isOther }
    : undefined;
}

/** True for `Morava`, `Light & crisp` or `Chardonnay`, which divide a section without ending it. */
export function isSubheading(text: string): boolean {
  return listUnknownWords(text, ATTRIBUTE_WORDS, TASTE_WORDS).length === 0;
}

export class SectionTracker {
  section: Section;
  private readonly sheetSection: Section;
  /** The value of a `Still` or `Sparkling` heading that has colour headings under it. */
  private parentSparkling: boolean | undefined;
  private readonly childColours = new Set<WineColour>();
  /** True when colour headings divide each producer's wines, rather than the reverse. */
  private isGroupedByProducer = false;
  private isEmpty = true;

  constructor(sheetName: string) {
    this.sheetSection = parseHeading(sheetName) ?? {};
    this.section = this.sheetSection;
  }

  recordItem(): Section {
    this.isEmpty = false;
    return this.section;
  }

  /** Takes any line that is not part of an item. */
  recordLabel(text: string, heading = parseHeading(text)): void {
    if (heading?.subject) {
      this.isGroupedByProducer ||= this.isEmpty && this.section.producer !== undefined;
      this.openSection(heading);
    } else if (isProducerText(text)) {
      const style = this.isGroupedByProducer ? this.sheetSection : this.section;
      this.section = {
        ...style,
        subject: style.subject === "wine" ? "wine" : undefined,
        producer: text.replace(/:$/, ""),
      };
      this.isEmpty = true;
    } else if (
      !this.isEmpty &&
      !heading?.container &&
      !isSubheading(text) &&
      !isNote(text) &&
      !text.endsWith(".")
    ) {
      // The wines under `NOVINKY!` must not inherit the colour of the section above them.
      this.openSection({ subject: hasAnyWord(text, WINE_WORDS) ? "wine" : undefined });
    }
  }

  private openSection({ subject, canListDishes, colour, sparkling }: Section): void {
    if (!colour || sparkling !== undefined || this.childColours.has(colour)) {
      this.parentSparkling = undefined;
      this.childColours.clear();
    } else if (this.isEmpty && !this.section.colour) {
      this.parentSparkling = this.section.sparkling;
    }
    if (colour) this.childColours.add(colour);
    // The second line of `Bílá vína ⏎ Moravská vína` narrows the first.
    const parent =
      this.isEmpty && subject === "wine" && !colour && !sparkling
        ? this.section
        : this.sheetSection;
    this.section = {
      subject,
      canListDishes: canListDishes && !parent.colour,
      colour: colour ?? parent.colour,
      sparkling: sparkling ?? this.parentSparkling ?? parent.sparkling,
      producer:
        this.isGroupedByProducer && subject === "wine" && (colour || sparkling)
          ? this.section.producer
          : undefined,
    };
    this.isEmpty = true;
  }
}
