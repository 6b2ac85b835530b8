import { randomUUID } from "node:crypto";
import type {
  OwnVenueRating,
  OwnWineRating,
  RatingDetail,
  UpsertVenueRatingInput,
  UpsertWineRatingInput,
  VenueRatingDetail,
  WineRatingDetail,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { RequestError } from "../errors";
import type { RatingContent, RatingKey, RatingMetadata, RatingRecord } from "../models/records";
import { loadRatingDetails } from "./rating-details";
import { lockRating, lockRatingTargets, updateRatingTotals } from "./rating-totals";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue } from "./venues.controller";
import { getPublicWine, getWine } from "./wines.controller";

/** The wine or the venue that a route's `id` parameter names. */
type RatedEntity = { type: RatingRecord["type"]; id: string };

export type UpsertOutcome = { isCreated: boolean };

type SavedRating<Content> = RatingMetadata &
  Content &
  UpsertOutcome &
  Pick<RatingDetail, "authorName" | "venueName" | "isTargetPublic">;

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
    createdAt,
    updatedAt: createdAt,
  };
}

function upsertRating<Content extends RatingContent>(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  venue: { id: string; name: string },
  content: Content,
): Promise<SavedRating<Content>> {
  return runUserTransaction(dataStore, userId, async (transaction, user) => {
    const operatorLinks = await transaction.operators.listByUser(userId);
    if (operatorLinks.some((link) => link.venueId === venue.id)) {
      throw new RequestError("own_venue_rating", `the caller operates venue ${venue.id}`);
    }

    const key = { userId, venueId: venue.id, wineId: content.wineId };
    const targets = await lockRatingTargets(transaction, [key]);
    const previousRating = await transaction.ratings.findByKey(key);
    const updatedAt = clock.now().toISOString();
    const metadata: RatingMetadata =
      previousRating ?? (await createRatingMetadata(transaction, key, updatedAt));
    const rating = { ...metadata, ...content, updatedAt };
    await transaction.ratings.saveRatings([rating]);
    await updateRatingTotals(transaction, targets, {
      removed: previousRating && [previousRating],
      added: [rating],
    });
    return {
      ...rating,
      authorName: user.displayName,
      venueName: venue.name,
      isTargetPublic: true,
      isCreated: !previousRating,
    };
  });
}

export async function upsertWineRating(
  dependencies: StoreDependencies,
  userId: string,
  wineId: string,
  input: UpsertWineRatingInput,
): Promise<WineRatingDetail & UpsertOutcome> {
  const { name, venue } = await getPublicWine(dependencies.dataStore, wineId);
  const content = { ...input, type: "wine", wineId } as const;
  return { ...(await upsertRating(dependencies, userId, venue, content)), wineName: name };
}

export async function upsertVenueRating(
  dependencies: StoreDependencies,
  userId: string,
  venueId: string,
  input: UpsertVenueRatingInput,
): Promise<VenueRatingDetail & UpsertOutcome> {
  const venue = await getPublicVenue(dependencies.dataStore, venueId);
  return upsertRating(dependencies, userId, venue, { ...input, type: "venue", wineId: null });
}

/** An entity that is not public answers like an unknown one, unless the user has rated it. */
async function findOwnRating(
  repositories: Repositories,
  userId: string,
  { type, id }: RatedEntity,
): Promise<RatingRecord | undefined> {
  const target =
    type === "wine"
      ? { venueId: (await getWine(repositories, id)).venueId, wineId: id }
      : { venueId: id, wineId: null };
  const rating = await repositories.ratings.findByKey({ ...target, userId });
  const getPublicEntity = type === "wine" ? getPublicWine : getPublicVenue;
  if (!rating) await getPublicEntity(repositories, id);
  return rating;
}

async function findOwnRatingDetail(
  repositories: Repositories,
  userId: string,
  entity: RatedEntity,
): Promise<RatingDetail | undefined> {
  const rating = await findOwnRating(repositories, userId, entity);
  return rating && (await loadRatingDetails(repositories, [rating]))[0];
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
    const ownRating = await findOwnRating(transaction, userId, entity);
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
