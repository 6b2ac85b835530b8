import type { TeamRole } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { lockRatingTargets, updateRatingTotals } from "./rating-totals";

// The ratings of a venue and its wines do not count while their author operates that venue.
// The transaction must hold the user's lock, and no wine's lock.

type OperatorLink = { userId: string; venueId: string };

async function markOperatorRatings(
  transaction: Repositories,
  { userId, venueId }: OperatorLink,
  isByOperator: boolean,
): Promise<void> {
  const venueRatings = (await transaction.ratings.listByUser(userId)).filter(
    (rating) => rating.venueId === venueId,
  );
  if (venueRatings.length === 0) return;

  const targets = await lockRatingTargets(transaction, venueRatings);
  // Read again: an administrator may have hidden a rating while this waited for the locks.
  const ratings = await transaction.ratings.listRatings(venueRatings.map(({ id }) => id));
  const markedRatings = ratings.map((rating) => ({ ...rating, isByOperator }));
  await transaction.ratings.saveRatings(markedRatings);
  await updateRatingTotals(transaction, targets, { removed: ratings, added: markedRatings });
}

export async function grantOperatorAccess(
  transaction: Repositories,
  { userId, venueId, role }: OperatorLink & { role?: TeamRole },
  now: Date,
): Promise<void> {
  await transaction.operators.addLink({ userId, venueId, role, createdAt: now.toISOString() });
  await markOperatorRatings(transaction, { userId, venueId }, true);
}

export async function endOperatorAccess(
  transaction: Repositories,
  link: OperatorLink,
): Promise<void> {
  await transaction.operators.removeLink(link.userId, link.venueId);
  await markOperatorRatings(transaction, link, false);
}
