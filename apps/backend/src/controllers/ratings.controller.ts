import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { OwnVenueRating, OwnWineRating, RatingDetail } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { RequestError } from "../errors";
import type { RatingContent, RatingKey, RatingMetadata, RatingRecord } from "../models/records";
import { getRatingDetails } from "./rating-details";
import { lockRating, lockRatingTargets, updateRatingTotals } from "./rating-totals";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue } from "./venues.controller";
import { getPublicWine, getWine } from "./wines.controller";

/** The wine or the venue that a route's `id` parameter names. */
type RatedEntity = { type: RatingRecord["type"]; id: string };

export type UpsertOutcome = { rating: RatingDetail; isCreated: boolean };

/** An entity that is not public answers like an unknown one, unless the user has rated it. */
async function findOwnRating(
  repositories: Repositories,
  userId: string,
  { type, id }: RatedEntity,
): Promise<{ key: RatingKey; rating: RatingRecord | undefined }> {
  const key =
    type === "wine"
      ? { userId, venueId: (await getWine(repositories, id)).venueId, wineId: id }
      : { userId, venueId: id, wineId: null };
  const rating = await repositories.ratings.findByKey(key);
  const getPublicEntity = type === "wine" ? getPublicWine : getPublicVenue;
  if (!rating) await getPublicEntity(repositories, id);
  return { key, rating };
}

async function createRatingMetadata(
  transaction: Repositories,
  key: RatingKey,
  createdAt: string,
): Promise<RatingMetadata> {
  const tombstone = await transaction.ratings.deleteTombstone(key);
  return {
    ...key,
    id: randomUUID(),
    hidden: tombstone !== undefined,
    hiddenReason: tombstone?.hiddenReason ?? null,
    operatorReply: null,
    replyAuthorId: null,
    isReplyOutdated: false,
    isByOperator: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Unchanged content, as in a request that is repeated after a lost response, is not an edit. */
function applyRatingEdit(
  rating: RatingRecord,
  content: RatingContent,
  updatedAt: string,
): RatingRecord {
  const editedRating = { ...rating, ...content };
  if (isDeepStrictEqual(editedRating, { ...rating })) return rating;
  return { ...editedRating, updatedAt, isReplyOutdated: rating.operatorReply !== null };
}

/** `targetId` is the ID of the wine or the venue that `content` rates. */
export function upsertRating(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  targetId: string,
  content: RatingContent,
): Promise<UpsertOutcome> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const { key } = await findOwnRating(transaction, userId, { type: content.type, id: targetId });
    const operatorLinks = await transaction.operators.listByUser(userId);
    if (operatorLinks.some((link) => link.venueId === key.venueId)) {
      throw new RequestError("own_venue_rating", `the caller operates venue ${key.venueId}`);
    }

    const targets = await lockRatingTargets(transaction, [key]);
    const previousRating = await transaction.ratings.findByKey(key);
    const now = clock.now().toISOString();
    const rating = previousRating
      ? applyRatingEdit(previousRating, content, now)
      : { ...(await createRatingMetadata(transaction, key, now)), ...content };
    await transaction.ratings.saveRatings([rating]);
    await updateRatingTotals(transaction, targets, {
      removed: previousRating && [previousRating],
      added: [rating],
    });
    return { rating: await getRatingDetails(transaction, rating), isCreated: !previousRating };
  });
}

async function findOwnRatingDetail(
  repositories: Repositories,
  userId: string,
  entity: RatedEntity,
): Promise<RatingDetail | undefined> {
  const { rating } = await findOwnRating(repositories, userId, entity);
  return rating && getRatingDetails(repositories, rating);
}

export async function getOwnWineRating(
  { dataStore }: StoreDependencies,
  userId: string,
  wineId: string,
): Promise<OwnWineRating> {
  const rating = await findOwnRatingDetail(dataStore, userId, { type: "wine", id: wineId });
  return { rating: rating?.type === "wine" ? rating : null };
}

export async function getOwnVenueRating(
  { dataStore }: StoreDependencies,
  userId: string,
  venueId: string,
): Promise<OwnVenueRating> {
  const rating = await findOwnRatingDetail(dataStore, userId, { type: "venue", id: venueId });
  return { rating: rating?.type === "venue" ? rating : null };
}

export function deleteOwnRating(
  { dataStore }: StoreDependencies,
  userId: string,
  entity: RatedEntity,
): Promise<void> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const { rating: ownRating } = await findOwnRating(transaction, userId, entity);
    if (!ownRating) return;
    const { rating, targets } = await lockRating(transaction, ownRating.id);
    await transaction.ratings.deleteRating(rating.id);
    await updateRatingTotals(transaction, targets, { removed: [rating] });
    if (rating.hidden) {
      const { venueId, wineId, hiddenReason } = rating;
      await transaction.ratings.insertTombstone({ userId, venueId, wineId, hiddenReason });
    }
  });
}
