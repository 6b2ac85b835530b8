import type { Repositories } from "../data-store/data-store";
import { NotFoundError } from "../errors";
import { indexById } from "./index-by-id";
import {
  applyVenueRating,
  applyWineRating,
  type RatingWeight,
} from "../models/rating-totals.model";
import type { RatingRecord, RatingTarget, VenueRecord, WineRecord } from "../models/records";

type LockedTargets = { venuesById: Map<string, VenueRecord>; winesById: Map<string, WineRecord> };

/** Locks the venues and wines that hold the targets' totals. Call it before reading or writing their ratings. */
export async function lockRatingTargets(
  { venues, wines }: Repositories,
  targets: RatingTarget[],
): Promise<LockedTargets> {
  const venueIds = targets.flatMap(({ venueId, wineId }) => (wineId === null ? venueId : []));
  const wineIds = targets.flatMap(({ wineId }) => wineId ?? []);
  return {
    venuesById: indexById(venueIds.length > 0 ? await venues.lockVenues(venueIds) : []),
    winesById: indexById(wineIds.length > 0 ? await wines.lockWines(wineIds) : []),
  };
}

async function getRating(repositories: Repositories, ratingId: string): Promise<RatingRecord> {
  const rating = await repositories.ratings.findRating(ratingId);
  if (!rating) throw new NotFoundError("rating", ratingId);
  return rating;
}

/** Locks the rating's target, then reads the rating's current state. */
export async function lockRating(
  transaction: Repositories,
  ratingId: string,
): Promise<{ rating: RatingRecord; targets: LockedTargets }> {
  const targets = await lockRatingTargets(transaction, [await getRating(transaction, ratingId)]);
  return { targets, rating: await getRating(transaction, ratingId) };
}

function applyRating(
  { venuesById, winesById }: LockedTargets,
  rating: RatingRecord,
  weight: RatingWeight,
): void {
  if (rating.hidden || rating.isByOperator) return;
  if (rating.type === "wine") {
    const wine = winesById.get(rating.wineId);
    if (!wine) throw new Error(`wine ${rating.wineId} is not locked`);
    winesById.set(wine.id, applyWineRating(wine, rating.stars, weight));
  } else {
    const venue = venuesById.get(rating.venueId);
    if (!venue) throw new Error(`venue ${rating.venueId} is not locked`);
    const ratingTotals = applyVenueRating(venue.ratingTotals, rating, weight);
    venuesById.set(venue.id, { ...venue, ratingTotals });
  }
}

/**
 * Applies a change of ratings to their targets' totals, at a cost that does not depend on how many
 * other ratings exist. An edit removes the old record and adds the new one.
 */
export async function updateRatingTotals(
  transaction: Repositories,
  targets: LockedTargets,
  { removed = [], added = [] }: { removed?: RatingRecord[]; added?: RatingRecord[] },
): Promise<void> {
  for (const rating of removed) applyRating(targets, rating, -1);
  for (const rating of added) applyRating(targets, rating, 1);
  await transaction.venues.saveVenues([...targets.venuesById.values()]);
  await transaction.wines.saveWines([...targets.winesById.values()]);
}
