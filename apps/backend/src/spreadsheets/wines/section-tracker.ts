import { findHeadingStyle, type WineStyle } from "../normalization/wine-style";
import {
  findProducerName,
  hasHeadingWord,
  isKnownHeading,
  isNote,
  isSubheading,
} from "./section-labels";

/** Follows the rows that have a single cell, and knows what they state about the wines under them. */
export class SectionTracker {
  style: WineStyle;
  producer: string | undefined;
  private readonly sheetStyle: WineStyle;
  /** The value of a `Still` or `Sparkling` heading that has colour headings under it. */
  private parentSparkling: boolean | undefined;
  /** True when colour headings divide each producer's wines, rather than the reverse. */
  private isGroupedByProducer = false;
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
      isKnownHeading(text) ||
      isNote(text) ||
      hasHeadingWord(text) ||
      this.findProducerHeading(text) !== undefined
    );
  }

  recordWine(): void {
    this.isSectionEmpty = false;
  }

  /** Returns false when `text` is not a known heading. */
  recordHeading(text: string): boolean {
    const headingStyle = findHeadingStyle(text);
    if (headingStyle) {
      this.isGroupedByProducer ||= this.isSectionEmpty && this.producer !== undefined;
      if (!this.isGroupedByProducer) this.producer = undefined;
      this.openSection(headingStyle);
      return true;
    }
    const producer = this.findProducerHeading(text);
    if (producer) {
      this.producer = producer;
      if (this.isGroupedByProducer) this.openSection({});
      return true;
    }
    const opensSubsection = (this.isSectionEmpty || this.hasSubheadings) && isSubheading(text);
    if (!opensSubsection && isNote(text)) return false;

    if (!this.isSectionEmpty) this.producer = undefined;
    if (opensSubsection) {
      this.hasSubheadings = true;
      return true;
    }
    this.hasCustomHeadings = true;
    // The wines under `Dessert wines` must not inherit the colour of the section above them.
    if (!this.isSectionEmpty) this.openSection({});
    return false;
  }

  /** Only a section that starts with a producer has more; elsewhere the text can name a wine. */
  private findProducerHeading(text: string): string | undefined {
    return this.isSectionEmpty || this.producer ? findProducerName(text) : undefined;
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
