import { completePours, listMissingValues, WINE_IDENTITY_FIELDS } from "@decivino/common";
import type { Currency, DraftRow, StoredWine, WineDraft } from "@decivino/validators";
import type { ImportHistory, RowDecision } from "../../../models/import-history.model";
import { groupItems } from "../../../group-items";
import type { Question } from "../reading/entry";
import type { WineList } from "../reading/read-wine-list";
import { StoredWineIndex, type WineMatch } from "./match-wines";
import { getAlternativeSheet, hashValue, parseSourceKey, type KeyedWine } from "./source-key";

/** Its questions still name their cells. */
export type DetailedDraftRow = Omit<DraftRow, "questions"> & { questions: Question[] };
export type DetailedDraft = Omit<WineDraft, "rows"> & { rows: DetailedDraftRow[] };

const MAX_SOURCE_TEXT_LENGTH = 600;

export function calculateListVersion(storedWines: StoredWine[]): string {
  return hashValue(storedWines.map((wine) => hashValue(wine)).sort());
}

function createRow(
  wine: KeyedWine,
  match: WineMatch | undefined,
  decision: RowDecision | undefined,
  defaultCurrency: Currency,
): DetailedDraftRow {
  // The values of a wine that is only proposed must not end up in a row that is declared new.
  const storedWine = match?.questionCode ? undefined : match?.storedWine;
  const [parts, previousParts] = [wine.sourceKey, decision?.sourceKey ?? ""].map(parseSourceKey);
  const previousWine = decision?.wine?.id === storedWine?.id ? decision?.wine : undefined;
  const hasSameDetails = previousWine !== undefined && parts?.details === previousParts?.details;
  const hasSamePrices = previousWine !== undefined && parts?.prices === previousParts?.prices;
  const previousPrices = hasSamePrices && wine.pours.length > 0 ? previousWine : undefined;
  const hasSameStatus = parts?.status === previousParts?.status;

  const fields = { ...wine.impliedDetails, ...storedWine, ...(!hasSameDetails && wine.details) };
  if (storedWine && match?.keepsStoredName) {
    for (const field of WINE_IDENTITY_FIELDS) Object.assign(fields, { [field]: storedWine[field] });
  }
  const isIncluded = hasSameStatus ? decision?.wine !== undefined : !wine.exclusionReason;
  const { currency = storedWine?.currency ?? defaultCurrency } = previousPrices ?? wine;
  const row: DetailedDraftRow = {
    sheet: wine.sheet,
    row: wine.row,
    sourceText: wine.sourceText.replace(/([. ])\1{3,}/g, "$1$1$1").slice(0, MAX_SOURCE_TEXT_LENGTH),
    sourceKey: wine.sourceKey,
    wineId: match?.storedWine.id ?? null,
    name: fields.name || null,
    producer: fields.producer || null,
    vintage: fields.vintage ?? null,
    designation: fields.designation || null,
    colour: fields.colour ?? null,
    sparkling: fields.sparkling ?? null,
    sweetness: fields.sweetness ?? null,
    country: fields.country ?? null,
    region: fields.region || null,
    tags: fields.tags ?? [],
    description: fields.description || null,
    currency,
    pours: previousPrices?.pours ?? completePours(wine.pours, storedWine),
    isIncluded,
    exclusionReason: isIncluded ? null : (wine.exclusionReason ?? "declined"),
    questions: [],
  };

  function isAnswered({ field }: Question): boolean {
    if (field === "isIncluded") return hasSameStatus;
    if (field === "colour" && storedWine && storedWine.colour === wine.impliedDetails.colour)
      return true;
    return field === "priceMinor" || field === "currency" ? hasSamePrices : hasSameDetails;
  }
  if (match?.questionCode) row.questions.push({ field: "wineId", code: match.questionCode });
  if (!isIncluded) return row;
  row.questions.push(...wine.questions.filter((question) => !isAnswered(question)));
  row.questions.push(
    ...listMissingValues(row).filter(
      ({ field }) => !row.questions.some((question) => question.field === field),
    ),
  );
  return row;
}

/** Links the listed wines to the stored ones, and repeats the operator's earlier decisions. */
export function createDraft(
  { wines, columns }: WineList,
  storedWines: StoredWine[],
  { decisions }: ImportHistory,
  defaultCurrency: Currency,
): DetailedDraft {
  const decisionsByIdentity = new Map(
    decisions.map((decision) => [parseSourceKey(decision.sourceKey).identity, decision]),
  );
  const findDecision = ({ sourceKey }: KeyedWine): RowDecision | undefined =>
    decisionsByIdentity.get(parseSourceKey(sourceKey).identity);

  const index = new StoredWineIndex(storedWines);
  const matches = new Map(
    [...groupItems(wines, getAlternativeSheet).values()].flatMap((list) => [
      ...index.matchWines(list, (wine) => findDecision(wine)?.wine?.id),
    ]),
  );
  const matchedWines = new Set([...matches.values()].map(({ storedWine }) => storedWine));
  return {
    rows: wines.map((wine) =>
      createRow(wine, matches.get(wine), findDecision(wine), defaultCurrency),
    ),
    columns,
    storedWines: storedWines.filter(
      (wine) => wine.active || matchedWines.has(wine) || index.namesakes.has(wine),
    ),
    listVersion: calculateListVersion(storedWines),
  };
}
