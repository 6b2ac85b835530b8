import type { AdminClaim, Claim, Page } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError, RequestError } from "../errors";
import type { ClaimRecord } from "../models/records";
import { createSimilarVenueSearch } from "../models/venue-similarity";
import { loadAdminVenues } from "./admin-venues.controller";
import { assertClaimPending, assertVenueClaimable } from "./claims.controller";
import { indexById } from "./index-by-id";
import { grantOperatorAccess } from "./operator-access";
import { discardProposedVenue, hideProposedVenue } from "./proposed-venues";
import { saveVenueDecision } from "./venue-status";
import { getVenue, lockVenue } from "./venues.controller";

export async function listPendingClaims(
  { dataStore, clock }: StoreDependencies,
  cursor: string | undefined,
): Promise<Page<AdminClaim>> {
  const { items: claims, nextCursor } = await dataStore.claims.listPendingPage(cursor);
  const venues = await dataStore.venues.listVenues(claims.map(({ venueId }) => venueId));
  const venuesById = indexById(await loadAdminVenues(dataStore, venues, clock.now()));
  const usersById = indexById(await dataStore.users.listUsers(claims.map(({ userId }) => userId)));
  const candidates = await dataStore.venues.listSimilarCandidates(
    claims.flatMap((claim) => (claim.isVenueProposal && venuesById.get(claim.venueId)) || []),
  );
  const findSimilarVenues = createSimilarVenueSearch(candidates);
  const items = claims.flatMap((claim) => {
    const venue = venuesById.get(claim.venueId);
    const claimant = usersById.get(claim.userId);
    if (!venue || !claimant) return [];
    const similarVenues = (claim.isVenueProposal ? findSimilarVenues(venue) : []).map(
      (similarVenue) => ({
        ...similarVenue,
        isListed: similarVenue.status === "approved",
      }),
    );
    const { name: venueName, address: venueAddress } = venue;
    return { ...claim, venue, claimant, similarVenues, venueName, venueAddress };
  });
  return { items, nextCursor };
}

async function getClaim(repositories: Repositories, claimId: string): Promise<ClaimRecord> {
  const claim = await repositories.claims.findClaim(claimId);
  if (!claim) throw new NotFoundError("claim", claimId);
  return claim;
}

/** A claim changes only while its claimant is locked. */
async function lockPendingClaim(transaction: Repositories, claimId: string): Promise<ClaimRecord> {
  await transaction.users.lockUser((await getClaim(transaction, claimId)).userId);
  const claim = await getClaim(transaction, claimId);
  assertClaimPending(claim);
  return claim;
}

async function saveDecidedClaim(transaction: Repositories, claim: ClaimRecord): Promise<Claim> {
  await transaction.claims.saveClaim(claim);
  await transaction.jobs.enqueueJob({ type: "claim_mail", claimId: claim.id });
  const { name, address } = await getVenue(transaction, claim.venueId);
  return { ...claim, venueName: name, venueAddress: address };
}

/** Also approves a pending venue. */
export function approveClaim(
  { dataStore, clock }: StoreDependencies,
  claimId: string,
  expectedUpdatedAt: string | undefined,
): Promise<Claim> {
  return dataStore.runTransaction(async (transaction) => {
    const claim = await lockPendingClaim(transaction, claimId);
    const { userId, venueId, updatedAt } = claim;
    if (expectedUpdatedAt !== undefined && expectedUpdatedAt !== updatedAt) {
      const message = `updatedAt of claim ${claimId} is ${updatedAt}, received ${expectedUpdatedAt}`;
      throw new RequestError("claim_changed", message);
    }

    const now = clock.now();
    const venue = await lockVenue(transaction, venueId);
    if (venue.status === "pending") {
      await saveVenueDecision(transaction, [venue], { status: "approved" }, now);
    }
    await grantOperatorAccess(transaction, { userId, venueId }, now);
    return saveDecidedClaim(transaction, { ...claim, status: "approved" });
  });
}

export function rejectClaim(
  { dataStore, clock }: StoreDependencies,
  claimId: string,
  reason: string,
): Promise<Claim> {
  return dataStore.runTransaction(async (transaction) => {
    const claim = await lockPendingClaim(transaction, claimId);
    await hideProposedVenue(transaction, claim, clock.now());
    return saveDecidedClaim(transaction, { ...claim, status: "rejected", reason });
  });
}

/** Moves the claim to the existing `venueId` and discards the duplicate. The claim stays pending. */
export function reassignClaim(
  { dataStore, clock }: StoreDependencies,
  claimId: string,
  venueId: string,
): Promise<void> {
  return dataStore.runTransaction(async (transaction) => {
    const claim = await lockPendingClaim(transaction, claimId);
    if (claim.venueId === venueId) return;
    const venues = await transaction.venues.lockVenues([claim.venueId, venueId]);
    if (!venues.some(({ id }) => id === venueId)) throw new NotFoundError("venue", venueId);
    await assertVenueClaimable(transaction, claim.userId, venueId);

    const now = clock.now();
    const updatedAt = now.toISOString();
    await transaction.claims.saveClaim({ ...claim, venueId, isVenueProposal: false, updatedAt });
    await discardProposedVenue(transaction, claim, now);
  });
}
