import {
  LIMITS,
  type CreateWineInput,
  type List,
  type OperatorVenue,
  type UpdateWineInput,
  type Wine,
  type WineWithVenue,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import type { SerializedJson } from "../derived-data/serialized-json";
import { NotFoundError, RequestError } from "../errors";
import type { VenueRecord, WineRecord } from "../models/records";
import { applyWineChanges, createWineRecord } from "../models/wine.model";
import { createRecordOnce } from "./idempotency";
import { indexById } from "./index-by-id";
import { runUserTransaction } from "./user-transaction";
import { getParentVenue, lockVenue } from "./venues.controller";

const OFFER_RADIUS_KM = 25;
const MAX_OFFER_COUNT = 5;
const RECENT_INACTIVE_WINE_COUNT = 100;

/** Returns an active, inactive or deleted wine of a venue of any status. */
export async function getWine(repositories: Repositories, wineId: string): Promise<WineRecord> {
  const wine = await repositories.wines.findWine(wineId);
  if (!wine) throw new NotFoundError("wine", wineId);
  return wine;
}

export async function getOperatorWine(
  repositories: Repositories,
  wineId: string,
): Promise<WineRecord> {
  const wine = await getWine(repositories, wineId);
  if (wine.isDeleted) throw new NotFoundError("wine", wineId);
  return wine;
}

export async function getPublicWine(
  repositories: Repositories,
  wineId: string,
): Promise<WineWithVenue> {
  const wine = await getWine(repositories, wineId);
  if (!wine.active) throw new NotFoundError("wine", wineId);
  return { ...wine, venue: await getParentVenue(repositories, "wine", wine) };
}

export async function listOtherOffers(
  { dataStore }: StoreDependencies,
  wineId: string,
): Promise<SerializedJson<List<WineWithVenue>>> {
  const { venue, ...wine } = await getPublicWine(dataStore, wineId);
  const area = { lat: venue.lat, lng: venue.lng, radiusKm: OFFER_RADIUS_KM };
  return dataStore.catalog.listSameWines(wine, area, MAX_OFFER_COUNT);
}

/**
 * Saves the new and changed wines of a venue that the transaction has locked, recounts its active
 * wines and confirms its list. Returns the updated venue.
 */
export async function saveWineListChanges(
  transaction: Repositories,
  venue: VenueRecord,
  changedWines: WineRecord[],
  now: Date,
): Promise<VenueRecord> {
  // Ratings change under the wine's lock, not the venue's, so the caller's totals may be outdated.
  const lockedWines = indexById(
    await transaction.wines.lockWines(changedWines.map(({ id }) => id)),
  );
  await transaction.wines.saveWines(
    changedWines.map((wine) => {
      const { ratingSum, ratingCount, ratingAvg } = lockedWines.get(wine.id) ?? wine;
      return { ...wine, ratingSum, ratingCount, ratingAvg, editedAt: now.toISOString() };
    }),
  );
  const { totalCount, activeCount } = await transaction.wines.countByVenue(venue.id);
  if (activeCount > LIMITS.winesPerVenue || totalCount > LIMITS.storedWinesPerVenue) {
    throw new RequestError(
      "wine_limit_reached",
      `a venue has at most ${LIMITS.winesPerVenue} active wines and ${LIMITS.storedWinesPerVenue} in all; this change would make ${activeCount} and ${totalCount}`,
    );
  }
  const updatedVenue = {
    ...venue,
    activeWineCount: activeCount,
    wineListConfirmedAt: now.toISOString(),
  };
  await transaction.venues.saveVenues([updatedVenue]);
  return updatedVenue;
}

export function createWine(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  venueId: string,
  input: CreateWineInput,
): Promise<Wine> {
  return runUserTransaction(dataStore, userId, (transaction) =>
    createRecordOnce(transaction, {
      input,
      userId,
      scope: `wine:${venueId}`,
      findRecord: transaction.wines.findWine,
      async createRecord(id) {
        const venue = await lockVenue(transaction, venueId);
        const wine = createWineRecord(venue, { ...input, id });
        await saveWineListChanges(transaction, venue, [wine], clock.now());
        return wine;
      },
      correctRecord: ({ id, currency }) =>
        editWine(transaction, id, { ...input, currency: input.currency ?? currency }, clock.now()),
    }),
  );
}

async function editWine(
  transaction: Repositories,
  wineId: string,
  changes: UpdateWineInput,
  now: Date,
): Promise<WineRecord> {
  const { venueId } = await getWine(transaction, wineId);
  const venue = await lockVenue(transaction, venueId);
  // Read again: another edit may have committed while this one waited for the lock.
  const wine = applyWineChanges(await getOperatorWine(transaction, wineId), changes);
  await saveWineListChanges(transaction, venue, [wine], now);
  return wine;
}

export function updateWine(
  { dataStore, clock }: StoreDependencies,
  wineId: string,
  changes: UpdateWineInput,
): Promise<Wine> {
  return dataStore.runTransaction((transaction) =>
    editWine(transaction, wineId, changes, clock.now()),
  );
}

export async function listRecentWines(
  { wines }: Repositories,
  venueId: string,
): Promise<Pick<OperatorVenue, "wines" | "olderWinesCursor">> {
  const activeWines = await wines.listByVenue(venueId, { active: true });
  const { items, nextCursor } = await wines.listInactivePage(
    venueId,
    {},
    RECENT_INACTIVE_WINE_COUNT,
  );
  // A wine that is deactivated between the two reads is in both.
  return {
    wines: [...indexById([...activeWines, ...items]).values()],
    olderWinesCursor: nextCursor,
  };
}

/** The record stays, so that members keep their ratings of it. Repeating this changes nothing. */
export function deleteWine({ dataStore, clock }: StoreDependencies, wineId: string): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    const venue = await lockVenue(transaction, (await getWine(transaction, wineId)).venueId);
    const wine = await getWine(transaction, wineId);
    if (wine.isDeleted) return;
    const deletedWine = { ...wine, active: false, isDeleted: true };
    await saveWineListChanges(transaction, venue, [deletedWine], clock.now());
    await transaction.reports.resolveReports({ targetType: "wine", targetId: wineId });
  });
}
