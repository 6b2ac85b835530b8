import {
  claimListSchema,
  invitationSchema,
  pushTokenSchema,
  ratingDetailSchema,
  reportSchema,
  type AccountExport,
  type UpdateUserInput,
  type User,
  type VerifyCodeInput,
} from "@decivino/validators";
import type { BackendDependencies, StoreDependencies } from "../dependencies";
import type { VenueLinkRecord } from "../models/records";
import { toUser } from "../models/user.model";
import { assertNotSuspended } from "./authorization";
import { listBlockedUsers } from "./blocks.controller";
import { listOwnClaims } from "./claims.controller";
import { hideProposedVenue } from "./proposed-venues";
import { loadRatingDetails } from "./rating-details";
import { lockRatingTargets, updateRatingTotals } from "./rating-totals";
import { redeemSignInCode } from "./sign-in.controller";
import { runUserTransaction } from "./user-transaction";
import { indexPublicVenues } from "./venues.controller";

export function updateAccount(
  { dataStore }: StoreDependencies,
  user: User,
  changes: UpdateUserInput,
): Promise<User> {
  // Other users see the display name beside each rating.
  if (changes.displayName !== undefined) assertNotSuspended(user);
  return runUserTransaction(dataStore, user.id, async (transaction, storedUser) => {
    await transaction.users.updateUser(user.id, changes);
    return toUser({ ...storedUser, ...changes }, user.operatedVenueIds);
  });
}

export function deleteAccount(
  { dataStore, clock }: StoreDependencies,
  userId: string,
): Promise<void> {
  return runUserTransaction(dataStore, userId, async (transaction, { email }) => {
    const pendingClaims = (await transaction.claims.listByUser(userId)).filter(
      ({ status }) => status === "pending",
    );
    // A venue's lock orders the deletion with the notices and invitations that refer to its operator.
    const venueLinks = [...pendingClaims, ...(await transaction.operators.listByUser(userId))];
    // One call takes every lock, because it sorts them to avoid deadlocks.
    const targets = await lockRatingTargets(transaction, [
      ...venueLinks.map(({ venueId }) => ({ venueId, wineId: null })),
      ...(await transaction.ratings.listByUser(userId)),
      // The deletion clears `replyAuthorId`, which a concurrent edit would write back.
      ...(await transaction.ratings.listByReplyAuthor(userId)),
    ]);
    // Read again: an administrator may have hidden a rating while this waited for the locks.
    const ratings = await transaction.ratings.listByUser(userId);
    await updateRatingTotals(transaction, targets, { removed: ratings });
    for (const claim of pendingClaims) await hideProposedVenue(transaction, claim, clock.now());
    await transaction.invitations.deleteInvitations({ email });
    await transaction.users.deleteUser(userId);
  });
}

/** Returns whether `input.email` had an account. Unlike signing in, this never creates one. */
export async function deleteAccountByCode(
  dependencies: BackendDependencies,
  input: VerifyCodeInput,
  clientAddress: string,
): Promise<boolean> {
  const user = await redeemSignInCode(dependencies, input, clientAddress, ({ users }) =>
    users.findByEmail(input.email),
  );
  if (user) await deleteAccount(dependencies, user.id);
  return user !== undefined;
}

export async function exportAccount(
  dependencies: StoreDependencies,
  user: User,
): Promise<AccountExport> {
  const { dataStore, clock } = dependencies;
  const favourites = await dataStore.favourites.listByUser(user.id);
  const subscriptions = await dataStore.subscriptions.listByUser(user.id);
  const venuesById = await indexPublicVenues(dataStore, [...favourites, ...subscriptions]);
  const ratings = await loadRatingDetails(dataStore, await dataStore.ratings.listByUser(user.id));
  const repliedRatings = await dataStore.ratings.listByReplyAuthor(user.id);
  const sessions = await dataStore.sessions.listByUser(user.id);
  const teams = await dataStore.operators.listByUser(user.id);
  const digests = await dataStore.digests.listByUser(user.id);
  const receivedInvitations = await dataStore.invitations.listInvitations("email", [user.email]);
  const sentInvitations = await dataStore.invitations.listInvitations("inviterId", [user.id]);

  function describeLink({ venueId, createdAt }: VenueLinkRecord): Record<string, string | null> {
    return { venueId, venueName: venuesById.get(venueId)?.name ?? null, createdAt };
  }

  // The export's schema keeps unknown properties, so each list is reduced to its own schema here.
  return {
    exportedAt: clock.now().toISOString(),
    user,
    favourites: favourites.map(describeLink),
    subscriptions: subscriptions.map(describeLink),
    ratings: ratingDetailSchema.array().parse(ratings),
    replies: repliedRatings.map(({ id, venueId, operatorReply }) => ({
      ratingId: id,
      venueId,
      reply: operatorReply,
    })),
    claims: claimListSchema.parse(await listOwnClaims(dependencies, user)).items,
    teams: teams.map(({ venueId, role, createdAt }) => ({ venueId, role, createdAt })),
    receivedInvitations: invitationSchema.array().parse(receivedInvitations),
    sentInvitations: invitationSchema.array().parse(sentInvitations),
    digests: digests.map(({ kind, sentAt }) => ({ kind, sentAt })),
    reports: reportSchema.array().parse(await dataStore.reports.listByUser(user.id)),
    blocks: (await listBlockedUsers(dependencies, user.id)).items,
    sessions: sessions.map(({ createdAt, lastUsedAt }) => ({ createdAt, lastUsedAt })),
    pushTokens: pushTokenSchema.array().parse(await dataStore.pushTokens.listByUsers([user.id])),
  };
}
