import type { AdminRating, AdminUser, ModerateRatingInput } from "@decivino/validators";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError, RequestError } from "../errors";
import { getRatingDetails } from "./rating-details";
import { lockRating, updateRatingTotals } from "./rating-totals";

/** Hiding a rating also resolves its reports. */
export function moderateRating(
  { dataStore }: StoreDependencies,
  ratingId: string,
  { hidden, reason }: ModerateRatingInput,
): Promise<AdminRating> {
  return dataStore.runTransaction(async (transaction) => {
    const { rating, targets } = await lockRating(transaction, ratingId);
    const moderatedRating = { ...rating, hidden, hiddenReason: hidden ? reason : null };
    await transaction.ratings.saveRatings([moderatedRating]);
    await updateRatingTotals(transaction, targets, { removed: [rating], added: [moderatedRating] });
    if (hidden) {
      await transaction.reports.resolveReports({ targetType: "rating", targetId: ratingId });
    }
    return getRatingDetails(transaction, moderatedRating);
  });
}

/** A suspension also resolves the user's open reports. */
export async function setUserSuspended(
  { dataStore }: StoreDependencies,
  administratorId: string,
  userId: string,
  suspended: boolean,
): Promise<AdminUser> {
  // A suspended administrator cannot write, so they could not undo it.
  if (userId === administratorId) {
    throw new RequestError("forbidden", "an administrator cannot change their own suspension");
  }
  return dataStore.runTransaction(async ({ users, reports }) => {
    const user = await users.updateUser(userId, { suspended });
    if (!user) throw new NotFoundError("user", userId);
    if (suspended) await reports.resolveReports({ userId });
    return user;
  });
}
