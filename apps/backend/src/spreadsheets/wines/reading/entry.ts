import type { DraftQuestion, ExclusionReason, RowLocation, WineFields } from "@decivino/validators";
import type { Offer } from "./prices/offers";
import type { Section } from "./sections";

/** A field is absent when the source says nothing about it, and empty when its cell is. */
export type WineDetails = Partial<
  Omit<WineFields, "glassMl" | "priceMinor" | "extraPours" | "currency" | "active">
>;

/** `column` and `value` are those of the cell that caused the question. */
export type Question = DraftQuestion & { column?: string; value?: string };

/** One item of a menu, or one wine of a table. */
export type Entry = RowLocation & {
  sourceText: string;
  details: WineDetails;
  /** Text beside the name from which a colour or an origin can be inferred. */
  hints: string[];
  /** `undefined` in a table that has no price column. */
  offers: Offer[] | undefined;
  section: Section;
  /** The cell of a table's category column. */
  category?: string;
  /** Its sizes and its kind are stated by column titles, so they are not doubted. */
  isTableRow: boolean;
  exclusionReason?: ExclusionReason;
  questions: Question[];
  /** From the ID column of an export. */
  id?: string;
};
