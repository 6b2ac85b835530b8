import { createWineIdentityKey } from "@decivino/common";
import { LIMITS, wineFieldsSchema, type Currency, type DraftPour } from "@decivino/validators";
import { groupItems } from "../../../group-items";
import type { Entry, Question, WineDetails } from "./entry";
import { inferDetails } from "./infer-details";
import { excludeOtherItems } from "./other-items";
import { estimateBottleThreshold, selectGlassOffers, type GlassOffer } from "./prices/offers";

/** A wine as the source lists it, before it is compared with the stored wines. */
export type ListedWine = Omit<Entry, "hints" | "offers" | "section" | "category" | "isTableRow"> & {
  impliedDetails: WineDetails;
  /** The keys of the grapes that the row names. */
  grapes: string;
  /** Equal for rows that name the same wine. */
  listingKey: string;
  pours: DraftPour[];
  /** `null` for an unsupported currency. */
  currency: Currency | null | undefined;
};

/** Unlike a spread, skips the undefined fields. */
function mergeDetails(...sources: WineDetails[]): WineDetails {
  const details: Record<string, unknown> = {};
  for (const source of sources)
    for (const [field, value] of Object.entries(source))
      if (value !== undefined) details[field] = value;
  return details;
}

/** Normalizes text as the API does. Text that it refuses is a question. */
function validateDetails(details: WineDetails, questions: Question[]): WineDetails {
  for (const field of ["name", "producer", "designation", "region", "description"] as const) {
    const value = details[field];
    if (!value) continue;
    const result = wineFieldsSchema.shape[field].safeParse(value);
    if (result.success) details[field] = result.data;
    else
      questions.push({
        field,
        code: result.error.issues[0]?.code === "too_big" ? "text_too_long" : "invalid_value",
        value,
      });
  }
  return details;
}

function listPours(offers: GlassOffer[], isTableRow: boolean, questions: Question[]): DraftPour[] {
  const groups = groupItems(offers, ({ glassMl, priceMinor }) => `${glassMl} ${priceMinor}`);
  const pours = [...groups.values()].map(([{ glassMl, priceMinor }]) => ({ glassMl, priceMinor }));
  if (pours.length > LIMITS.extraPourCount + 1)
    questions.push({ field: "priceMinor", code: "too_many_pours" });
  pours.splice(LIMITS.extraPourCount + 1);
  const isInconsistent = pours.some((left) =>
    pours.some(
      (right) =>
        left !== right &&
        left.glassMl &&
        (left.glassMl === right.glassMl ||
          (!isTableRow &&
            left.glassMl < (right.glassMl ?? 0) &&
            (left.priceMinor ?? 0) > (right.priceMinor ?? Infinity))),
    ),
  );
  if (isInconsistent) questions.push({ field: "priceMinor", code: "uncertain_price" });
  return pours;
}

function convertEntry(entry: Entry, bottleThreshold: number): ListedWine {
  const { sheet, row, sourceText, id, offers, isTableRow, questions } = entry;
  const { stated, implied, grapes, hasColourConflict } = inferDetails(entry);
  if (hasColourConflict) questions.push({ field: "colour", code: "uncertain_colour" });

  const hasBottleSize = offers?.some(({ candidateSizes = [] }) => candidateSizes.length > 1);
  const glassOffers = selectGlassOffers(
    offers ?? [],
    isTableRow && !hasBottleSize ? Infinity : bottleThreshold,
  );
  if (glassOffers.some(({ isUncertain }) => isUncertain))
    questions.push({ field: "isIncluded", code: "uncertain_glass" });

  const currencies = [...new Set(offers?.flatMap(({ currency }) => currency ?? []))];
  const [currency] = currencies;
  if (currencies.length > 1)
    questions.push({
      field: "currency",
      code: "conflicting_currency",
      value: currencies.join(", "),
    });
  const details = validateDetails(mergeDetails(stated, entry.details), questions);
  return {
    sheet,
    row,
    sourceText,
    id,
    details,
    listingKey: [createWineIdentityKey(details), details.sweetness, id].join("|"),
    impliedDetails: implied,
    grapes,
    pours: listPours(glassOffers, isTableRow, questions),
    currency: currency === "unsupported" ? null : currency,
    exclusionReason:
      entry.exclusionReason ?? (offers && glassOffers.length === 0 ? "no_glass" : undefined),
    questions: [
      ...new Map(questions.map((question) => [question.field + question.code, question])).values(),
    ],
  };
}

export function listWines(entries: Entry[], defaultCurrency: Currency): ListedWine[] {
  excludeOtherItems(entries);
  const offersByWine = entries
    .filter(({ exclusionReason }) => !exclusionReason)
    .map(({ offers = [] }) => offers);
  const bottleThreshold = estimateBottleThreshold(offersByWine, defaultCurrency);
  return entries.map((entry) => convertEntry(entry, bottleThreshold));
}
