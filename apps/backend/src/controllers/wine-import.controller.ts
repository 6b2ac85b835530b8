import { randomUUID } from "node:crypto";
import { getDefaultCurrency, groupWinesByCategory, parseColumnAssignments } from "@decivino/common";
import {
  LIMITS,
  storedWineSchema,
  type AppliedReview,
  type Language,
  type StoredWine,
  type WineDraft,
  type WineImportQuery,
  type WineImportResult,
  type WineReview,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { runDecoder } from "../decoder/run-decoder";
import type { StoreDependencies } from "../dependencies";
import { RequestError } from "../errors";
import {
  EMPTY_IMPORT_HISTORY,
  recordReview,
  type ImportHistory,
} from "../models/import-history.model";
import type { VenueRecord } from "../models/records";
import { createWineRecord } from "../models/wine.model";
import {
  calculateListVersion,
  createDraft,
  type DetailedDraft,
} from "../spreadsheets/wines/draft/create-draft";
import { planOneStepImport } from "../spreadsheets/wines/draft/one-step-import";
import { planChanges } from "../spreadsheets/wines/draft/plan-changes";
import { hashValue } from "../spreadsheets/wines/draft/source-key";
import { exportWineList } from "../spreadsheets/wines/export/export-wine-list";
import { writeWineListTemplate } from "../spreadsheets/wines/export/template";
import type { WineList } from "../spreadsheets/wines/reading/read-wine-list";
import { getVenue, lockVenue } from "./venues.controller";
import { saveWineListChanges } from "./wines.controller";

type StoredList = { venue: VenueRecord; storedWines: StoredWine[]; history: ImportHistory };

async function getHistory(repositories: Repositories, venueId: string): Promise<ImportHistory> {
  return (await repositories.importHistories.findByVenue(venueId))?.history ?? EMPTY_IMPORT_HISTORY;
}

async function loadStoredList(repositories: Repositories, venue: VenueRecord): Promise<StoredList> {
  const records = await repositories.wines.listByVenue(venue.id);
  const storedWines = records.map((record) => storedWineSchema.parse(record));
  return { venue, storedWines, history: await getHistory(repositories, venue.id) };
}

async function decodeWineList(
  repositories: Repositories,
  venue: VenueRecord,
  bytes: Uint8Array,
  columns = "",
): Promise<WineList> {
  const history = await getHistory(repositories, venue.id);
  const assignments = { ...history.columns, ...parseColumnAssignments(columns) };
  return runDecoder("readWineList", bytes, getDefaultCurrency(venue.country), assignments);
}

function draftWineList(
  wineList: WineList,
  { venue, storedWines, history }: StoredList,
): DetailedDraft {
  return createDraft(wineList, storedWines, history, getDefaultCurrency(venue.country));
}

async function saveReview(
  transaction: Repositories,
  { venue, storedWines, history }: StoredList,
  review: WineReview,
  now: Date,
): Promise<AppliedReview> {
  const { created, updated, deactivated } = planChanges(review, storedWines);
  const wines = review.wines.map((wine) => ({ ...wine, wineId: wine.wineId ?? randomUUID() }));
  const newWineIds = wines
    .filter((_, index) => review.wines[index]?.wineId === null)
    .map(({ wineId }) => wineId);
  const records = [
    ...created.map((wine, index) => ({ ...wine, id: newWineIds[index] })),
    ...updated.map(({ previous, ...wine }) => wine),
    ...deactivated,
  ].map((wine) => createWineRecord(venue, wine));
  await saveWineListChanges(transaction, venue, records, now);

  const result = {
    createdCount: created.length,
    updatedCount: updated.length,
    deactivatedCount: deactivated.length,
  };
  await transaction.importHistories.saveHistory({
    venueId: venue.id,
    history: {
      ...recordReview(history, { ...review, wines }),
      lastReview: { requestHash: hashValue(review), result },
    },
  });
  return result;
}

export async function createWineDraft(
  { dataStore }: StoreDependencies,
  venueId: string,
  bytes: Uint8Array,
  columns: string,
): Promise<WineDraft> {
  const venue = await getVenue(dataStore, venueId);
  const wineList = await decodeWineList(dataStore, venue, bytes, columns);
  return draftWineList(wineList, await loadStoredList(dataStore, venue));
}

export function applyWineReview(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  review: WineReview,
): Promise<AppliedReview> {
  return dataStore.runTransaction(async (transaction) => {
    const list = await loadStoredList(transaction, await lockVenue(transaction, venueId));
    if (review.listVersion === calculateListVersion(list.storedWines)) {
      return saveReview(transaction, list, review, clock.now());
    }
    const { lastReview } = list.history;
    if (lastReview?.requestHash === hashValue(review)) return lastReview.result;
    throw new RequestError(
      "edit_conflict",
      "the wine list has changed since listVersion; create the draft again",
    );
  });
}

export async function importWines(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  bytes: Uint8Array,
  { dryRun, deactivateMissing }: WineImportQuery,
): Promise<WineImportResult> {
  const venue = await getVenue(dataStore, venueId);
  const wineList = await decodeWineList(dataStore, venue, bytes);
  const planImport = (list: StoredList): ReturnType<typeof planOneStepImport> =>
    planOneStepImport(draftWineList(wineList, list), list.storedWines, deactivateMissing);

  if (dryRun) {
    const { result } = planImport(await loadStoredList(dataStore, venue));
    const { created, updated, unchanged, missing, deactivated } = result;
    const activeCount =
      [...created, ...updated, ...unchanged, ...missing].filter(({ active }) => active).length -
      deactivated.length;
    if (activeCount <= LIMITS.winesPerVenue) return result;
    throw new RequestError(
      "wine_limit_reached",
      `the import would make ${activeCount} active wines; the limit is ${LIMITS.winesPerVenue}`,
    );
  }
  return dataStore.runTransaction(async (transaction) => {
    const list = await loadStoredList(transaction, await lockVenue(transaction, venueId));
    const { result, review } = planImport(list);
    if (review) await saveReview(transaction, list, review, clock.now());
    return result;
  });
}

/** Returns the active wines as CSV, in the order in which guests see them. */
export async function exportWines(
  { dataStore }: StoreDependencies,
  venueId: string,
  language: Language,
): Promise<string> {
  const storedWines = await dataStore.wines.listByVenue(venueId);
  return exportWineList(
    groupWinesByCategory(storedWines, language).flatMap(({ wines }) => wines),
    language,
  );
}

export async function getWineListTemplate(
  { dataStore }: StoreDependencies,
  venueId: string,
  language: Language,
): Promise<string> {
  const { country } = await getVenue(dataStore, venueId);
  return writeWineListTemplate(getDefaultCurrency(country), language);
}
