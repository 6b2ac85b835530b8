import {
  hasDistinctPourVolumes,
  LIMITS,
  wineFieldsSchema,
  type CreateWineInput,
  type List,
  type UpdateWineInput,
  type Wine,
  type WineWithVenue,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import type { SerializedJson } from "../derived-data/serialized-json";
import { InvalidFieldError, NotFoundError, RequestError } from "../errors";
import { mergeListEdit } from "../models/list-merge";
import type { VenueRecord, WineRecord } from "../models/records";
import { toVenueSummary } from "../models/venue.model";
import { createWineRecord } from "../models/wine.model";
import { createRecordOnce } from "./idempotency";
import { indexById } from "./index-by-id";
import { runUserTransaction } from "./user-transaction";
import { findPublicVenue, lockVenue } from "./venues.controller";

const OFFER_RADIUS_KM = 25;
const MAX_OFFER_COUNT = 5;

/** Returns an active or inactive wine of a venue of any status. */
export async function getWine(repositories: Repositories, wineId: string): Promise<WineRecord> {
  const wine = await repositories.wines.findWine(wineId);
  if (!wine) throw new NotFoundError("wine", wineId);
  return wine;
}

export async function getPublicWine(
  repositories: Repositories,
  wineId: string,
): Promise<WineWithVenue> {
  const wine = await getWine(repositories, wineId);
  const venue = wine.active && (await findPublicVenue(repositories, wine.venueId));
  if (!venue) throw new NotFoundError("wine", wineId);
  return { ...wine, venue: toVenueSummary(venue) };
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
      return { ...wine, ratingSum, ratingCount, ratingAvg };
    }),
  );
  const { totalCount, activeCount } = await transaction.wines.countByVenue(venue.id);
  if (totalCount > LIMITS.winesPerVenue) {
    throw new RequestError(
      "wine_limit_reached",
      `a venue has at most ${LIMITS.winesPerVenue} wines; this change would make ${totalCount}`,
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
  { previousExtraPours, ...changes }: UpdateWineInput,
  now: Date,
): Promise<WineRecord> {
  const { venueId } = await getWine(transaction, wineId);
  const venue = await lockVenue(transaction, venueId);
  // Read again: another edit may have committed while this one waited for the lock.
  const storedWine = await getWine(transaction, wineId);
  const extraPours = mergeListEdit({
    fieldName: "extraPours",
    schema: wineFieldsSchema.shape.extraPours,
    getKey: ({ glassMl }) => `glassMl ${glassMl}`,
    storedItems: storedWine.extraPours,
    submittedItems: changes.extraPours,
    previousItems: previousExtraPours,
  });
  const wine = { ...storedWine, ...changes, extraPours };
  if (!hasDistinctPourVolumes(wine)) {
    throw new InvalidFieldError("extraPours", "glassMl must differ between all pours of a wine");
  }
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
