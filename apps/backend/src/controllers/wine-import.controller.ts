import { getDefaultCurrency, groupWinesByCategory } from "@decivino/common";
import {
  LIMITS,
  type Language,
  type WineImportQuery,
  type WineImportResult,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { RequestError } from "../errors";
import type { VenueRecord } from "../models/records";
import { createWineRecord } from "../models/wine.model";
import { exportWineList } from "../spreadsheets/wines/export-wine-list";
import { planWineImport } from "../spreadsheets/wines/plan-wine-import";
import { readWineList, type WineList } from "../spreadsheets/wines/read-wine-list";
import { writeWineListTemplate } from "../spreadsheets/wines/template";
import { getVenue, lockVenue } from "./venues.controller";
import { saveWineListChanges } from "./wines.controller";

async function compareWithStoredWines(
  repositories: Repositories,
  venue: VenueRecord,
  list: WineList,
  deactivateMissing: boolean,
): Promise<WineImportResult> {
  const storedWines = await repositories.wines.listByVenue(venue.id);
  const result = planWineImport(list, storedWines, {
    defaultCurrency: getDefaultCurrency(venue.country),
    deactivateMissing,
  });
  const totalCount = storedWines.length + result.created.length;
  if (totalCount > LIMITS.winesPerVenue) {
    throw new RequestError(
      "wine_limit_reached",
      `the import would make ${totalCount} wines; the limit is ${LIMITS.winesPerVenue}`,
    );
  }
  return result;
}

export async function importWines(
  { dataStore, clock }: StoreDependencies,
  venueId: string,
  bytes: Uint8Array,
  { dryRun, deactivateMissing }: WineImportQuery,
): Promise<WineImportResult> {
  const venue = await getVenue(dataStore, venueId);
  const list = await readWineList(bytes);
  if (dryRun) return compareWithStoredWines(dataStore, venue, list, deactivateMissing);

  return dataStore.runTransaction(async (transaction) => {
    const lockedVenue = await lockVenue(transaction, venueId);
    const result = await compareWithStoredWines(transaction, lockedVenue, list, deactivateMissing);
    if (result.errorCount > 0) return result;

    // Saving never overwrites the rating totals of an existing wine.
    const records = [
      ...result.created,
      ...result.updated.map(({ previous, ...wine }) => wine),
      ...result.deactivated,
    ].map((wine) => createWineRecord(lockedVenue, wine));
    await saveWineListChanges(transaction, lockedVenue, records, clock.now());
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
