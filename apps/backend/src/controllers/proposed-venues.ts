import { calculateDistanceKm, normalizeSearchText } from "@decivino/common";
import { submittedVenueSchema, type NewVenue, type SubmittedVenue } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { NotFoundError } from "../errors";
import type { ClaimRecord, VenueRecord } from "../models/records";
import { SAME_VENUE_RADIUS_KM } from "../models/venue-similarity";
import { createVenueRecord, replaceContactFields } from "../models/venue.model";
import { saveVenueDecision } from "./venue-status";
import { lockVenue } from "./venues.controller";

type VenueProposal = { userId: string; newVenue: NewVenue; rejectedClaimId: string | undefined };

export type ClaimedVenue = Pick<ClaimRecord, "venueId" | "submittedVenue" | "isVenueProposal">;

async function hasOtherPendingClaim(
  { claims }: Repositories,
  venueId: string,
  claimId: string | undefined,
): Promise<boolean> {
  const venueClaims = await claims.listByVenues([venueId]);
  return venueClaims.some(({ id, status }) => status === "pending" && id !== claimId);
}

/**
 * True when the venue has wines, ratings, operators or a pending claim other than `claimId`. A
 * deleted wine counts only through its ratings.
 */
export async function isVenueInUse(
  repositories: Repositories,
  venueId: string,
  claimId?: string,
): Promise<boolean> {
  const { operators, ratings, wines } = repositories;
  return (
    (await wines.countByVenue(venueId)).totalCount > 0 ||
    (await ratings.listPage({ venueId })).items.length > 0 ||
    (await operators.listByVenues([venueId])).length > 0 ||
    hasOtherPendingClaim(repositories, venueId, claimId)
  );
}

/** Locks the claim's venue, and returns it only if it is still nothing but this claim's proposal. */
async function lockProposedVenue(
  transaction: Repositories,
  claim: ClaimRecord,
): Promise<VenueRecord | undefined> {
  const venue = await lockVenue(transaction, claim.venueId);
  if (!claim.isVenueProposal || venue.isEquipmentApproved) return undefined;
  return (await isVenueInUse(transaction, venue.id, claim.id)) ? undefined : venue;
}

/** Without `rejectedClaimId`, as when the member fills in an empty form again, matches by name and position. */
async function findRejectedClaim(
  { claims }: Repositories,
  { userId, newVenue, rejectedClaimId }: VenueProposal,
): Promise<ClaimRecord | undefined> {
  const isSameVenue = (venue: SubmittedVenue): boolean =>
    normalizeSearchText(venue.name) === normalizeSearchText(newVenue.name) &&
    calculateDistanceKm(venue, newVenue) <= SAME_VENUE_RADIUS_KM;
  const claim = (await claims.listByUser(userId)).find(({ id, status, submittedVenue }) => {
    if (status !== "rejected" || !submittedVenue) return false;
    return rejectedClaimId ? id === rejectedClaimId : isSameVenue(submittedVenue);
  });
  if (rejectedClaimId && !claim) throw new NotFoundError("rejected claim", rejectedClaimId);
  return claim;
}

/**
 * Applies `newVenue` to the venue that `claim` proposed, which becomes pending. Any other venue
 * stays unchanged, and the administrator sees the values in `submittedVenue`.
 */
export async function correctProposedVenue(
  transaction: Repositories,
  claim: ClaimRecord,
  newVenue: NewVenue,
  now: Date,
): Promise<ClaimedVenue> {
  const submittedVenue = submittedVenueSchema.parse(createVenueRecord(newVenue, "pending", now));
  const venue = await lockProposedVenue(transaction, claim);
  if (venue) {
    const correctedVenue = replaceContactFields(venue, newVenue, now);
    await saveVenueDecision(transaction, [correctedVenue], { status: "pending" }, now);
  }
  return { venueId: claim.venueId, submittedVenue, isVenueProposal: venue !== undefined };
}

/** Saves `newVenue` as a pending venue. A resubmission reuses the venue of the rejected claim. */
export async function saveProposedVenue(
  transaction: Repositories,
  proposal: VenueProposal,
  now: Date,
): Promise<ClaimedVenue> {
  const { newVenue, rejectedClaimId } = proposal;
  const rejectedClaim = await findRejectedClaim(transaction, proposal);
  if (rejectedClaim) {
    const claimedVenue = await correctProposedVenue(transaction, rejectedClaim, newVenue, now);
    if (claimedVenue.isVenueProposal || rejectedClaimId) return claimedVenue;
  }
  const venue = createVenueRecord(newVenue, "pending", now);
  await transaction.venues.saveVenues([venue]);
  const submittedVenue = submittedVenueSchema.parse(venue);
  return { venueId: venue.id, submittedVenue, isVenueProposal: true };
}

/** Without its claim, a proposed venue would look like an imported one that awaits approval. */
export async function hideProposedVenue(
  transaction: Repositories,
  claim: ClaimRecord,
  now: Date,
): Promise<void> {
  const venue = await lockVenue(transaction, claim.venueId);
  if (!claim.isVenueProposal || venue.status !== "pending") return;
  if (await hasOtherPendingClaim(transaction, venue.id, claim.id)) return;
  await saveVenueDecision(transaction, [venue], { status: "hidden" }, now);
}

/** Call it once `claim` no longer refers to its venue. Earlier claims keep that venue, hidden. */
export async function discardProposedVenue(
  transaction: Repositories,
  claim: ClaimRecord,
  now: Date,
): Promise<void> {
  const venue = await lockProposedVenue(transaction, claim);
  const otherClaims = await transaction.claims.listByVenues([claim.venueId]);
  if (venue && otherClaims.length === 0) await transaction.venues.deleteVenue(venue.id);
  else await hideProposedVenue(transaction, claim, now);
}
