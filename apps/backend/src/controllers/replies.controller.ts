import type { VenueRating } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import type { VenueRatingRecord } from "../models/records";
import { lockRating } from "./rating-totals";
import { runUserTransaction } from "./user-transaction";

async function saveReply(
  transaction: Repositories,
  ratingId: string,
  reply: Pick<VenueRatingRecord, "operatorReply" | "replyAuthorId">,
): Promise<VenueRatingRecord> {
  const { rating } = await lockRating(transaction, ratingId);
  // Operators never see a hidden rating, but its reply can still be removed.
  if (rating.type !== "venue" || (rating.hidden && reply.operatorReply !== null)) {
    throw new NotFoundError("venue rating", ratingId);
  }
  const updatedRating = { ...rating, ...reply, isReplyOutdated: false };
  await transaction.ratings.saveRatings([updatedRating]);
  return updatedRating;
}

export function upsertReply(
  { dataStore }: StoreDependencies,
  userId: string,
  ratingId: string,
  operatorReply: string,
): Promise<VenueRating> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const rating = await saveReply(transaction, ratingId, { operatorReply, replyAuthorId: userId });
    const [author] = await transaction.users.listUsers([rating.userId]);
    return { ...rating, authorName: author?.displayName ?? null };
  });
}

export function deleteReply({ dataStore }: StoreDependencies, ratingId: string): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    await saveReply(transaction, ratingId, { operatorReply: null, replyAuthorId: null });
    await transaction.reports.resolveReports({ targetType: "reply", targetId: ratingId });
  });
}
