import { findCountry } from "../normalization/country";
import { createKeywordSet, normalizePhrase, splitWords } from "../normalization/keywords";
import { findHeadingStyle, type WineStyle } from "../normalization/wine-style";

const SUBHEADINGS = createKeywordSet(`
  morava, moravia, morawy, cechy, bohemia, mikulovsko, znojemsko, slovacko, velkopavlovicko,
  malopolska, dolny slask, lubuskie, bordeaux, burgundy, burgundsko, burgundia, loire, rhone, alsace,
  mosel, wachau, rioja, tuscany, toskansko, toskania, piedmont, piemont, new world, old world,
  novy svet, nowy swiat, svet, zahranici, dry, off dry, semi dry, suche, sucha, polosuche, polosucha,
  polosladke, polosladka, wytrawne, polwytrawne, polslodkie`);

const HEADING_WORDS = createKeywordSet(`
  wines, vina, wina, dessert, sweet, fortified, specials, dezertni, sladke, nabidka, doporucujeme,
  deserowe, slodkie, wzmacniane, oferta, polecamy`);

const NOTE_WORDS = createKeywordSet(`
  prices, vat, allergens, contain, updated, ceny, dph, alergeny, obsahuji, platnost, aktualizovano,
  zawieraja, aktualizacja`);

function isSubheading(text: string): boolean {
  return text
    .split(/[-–,/(]/, 2)
    .some((part) => findCountry(part) ?? SUBHEADINGS.has(normalizePhrase(part)));
}

function hasAnyWord(text: string, words: ReadonlySet<string>): boolean {
  return splitWords(text).some((word) => words.has(word));
}

function isNote(text: string): boolean {
  return /^[*(]|[.!]$|^[^\p{L}\d]+$/u.test(text) || hasAnyWord(text, NOTE_WORDS);
}

/** Follows the rows that have a single cell, and knows the style of the wines under them. */
export class SectionTracker {
  style: WineStyle;
  private readonly sheetStyle: WineStyle;
  /** The value of a `Still` or `Sparkling` heading that has colour headings under it. */
  private parentSparkling: boolean | undefined;
  private isSectionEmpty = true;
  private hasSubheadings = false;
  private hasCustomHeadings = false;

  constructor(sheetName: string) {
    this.sheetStyle = findHeadingStyle(sheetName) ?? {};
    this.style = this.sheetStyle;
  }

  /** True under a colour heading that is itself under a `Sparkling` heading. */
  get isNestedInSparkling(): boolean {
    return this.parentSparkling === true;
  }

  /** False for text that is more likely the name of a wine whose other cells are empty. */
  isLikelyLabel(text: string): boolean {
    return (
      this.hasCustomHeadings ||
      findHeadingStyle(text) !== undefined ||
      isSubheading(text) ||
      isNote(text) ||
      hasAnyWord(text, HEADING_WORDS)
    );
  }

  recordWine(): void {
    this.isSectionEmpty = false;
  }

  /** Returns false when `text` is not a known heading. */
  recordHeading(text: string): boolean {
    const headingStyle = findHeadingStyle(text);
    if (headingStyle) {
      this.openSection(headingStyle);
      return true;
    }
    if ((this.isSectionEmpty || this.hasSubheadings) && isSubheading(text)) {
      this.hasSubheadings = true;
      return true;
    }
    if (isNote(text)) return false;
    this.hasCustomHeadings = true;
    // The wines under `Dessert wines` must not inherit the colour of the section above them.
    if (!this.isSectionEmpty) this.openSection({});
    return false;
  }

  private openSection({ colour, sparkling }: WineStyle): void {
    if (!colour || sparkling !== undefined) this.parentSparkling = undefined;
    else if (this.isSectionEmpty && this.style !== this.sheetStyle && !this.style.colour) {
      this.parentSparkling = this.style.sparkling;
    }
    this.style = {
      colour: colour ?? this.sheetStyle.colour,
      sparkling: sparkling ?? this.parentSparkling ?? this.sheetStyle.sparkling,
    };
    this.isSectionEmpty = true;
    this.hasSubheadings = false;
  }
}
