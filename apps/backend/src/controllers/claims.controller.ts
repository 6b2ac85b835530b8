import {
  LIMITS,
  type AdminClaim,
  type Claim,
  type CreateClaimInput,
  type List,
  type Page,
  type User,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError, RequestError } from "../errors";
import { toOwnClaim } from "../models/claim.model";
import { indexById } from "./index-by-id";
import type { ClaimRecord } from "../models/records";
import { loadAdminVenues } from "./admin-venues.controller";
import { createRecordOnce } from "./idempotency";
import { grantOperatorAccess } from "./operator-access";
import { correctProposedVenue, saveProposedVenue } from "./proposed-venues";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue, getVenue, lockVenue } from "./venues.controller";

type ClaimDecision = { status: "approved"; reason: null } | { status: "rejected"; reason: string };

async function assertClaimAllowed(
  transaction: Repositories,
  user: User,
  venueId: string,
): Promise<void> {
  if (user.operatedVenueIds.includes(venueId)) {
    throw new RequestError("already_operator", `the caller already operates venue ${venueId}`);
  }
  const claims = await transaction.claims.listByUser(user.id);
  const pendingClaims = claims.filter(({ status }) => status === "pending");
  if (pendingClaims.some((claim) => claim.venueId === venueId)) {
    throw new RequestError("claim_exists", `the caller has a pending claim for venue ${venueId}`);
  }
  if (pendingClaims.length >= LIMITS.openClaimsPerMember) {
    throw new RequestError(
      "claim_limit_reached",
      `a member has at most ${LIMITS.openClaimsPerMember} pending claims`,
    );
  }
}

function assertClaimPending({ id, status }: ClaimRecord): void {
  if (status !== "pending") {
    throw new RequestError("claim_already_decided", `claim ${id} is already ${status}`);
  }
}

async function resolveClaimedVenue(
  transaction: Repositories,
  userId: string,
  { venue: newVenue, venueId = "", rejectedClaimId }: CreateClaimInput,
  now: Date,
): Promise<Pick<ClaimRecord, "venueId" | "submittedVenue">> {
  if (newVenue) return saveProposedVenue(transaction, { userId, newVenue, rejectedClaimId }, now);
  return { venueId: (await getPublicVenue(transaction, venueId)).id, submittedVenue: null };
}

export function createClaim(
  { dataStore, clock }: StoreDependencies,
  user: User,
  input: CreateClaimInput,
): Promise<Claim> {
  return runUserTransaction(dataStore, user.id, async (transaction) => {
    const claim = await createRecordOnce(transaction, {
      input,
      userId: user.id,
      scope: `claim:${input.venueId ?? "new"}`,
      findRecord: transaction.claims.findClaim,
      async createRecord(id) {
        const claimedVenue = await resolveClaimedVenue(transaction, user.id, input, clock.now());
        await assertClaimAllowed(transaction, user, claimedVenue.venueId);
        const newClaim: ClaimRecord = {
          id,
          userId: user.id,
          ...claimedVenue,
          message: input.message,
          status: "pending",
          reason: null,
          createdAt: clock.now().toISOString(),
        };
        await transaction.claims.saveClaim(newClaim);
        return newClaim;
      },
      async correctRecord(storedClaim) {
        assertClaimPending(storedClaim);
        const submittedVenue = input.venue
          ? await correctProposedVenue(transaction, storedClaim.venueId, input.venue, clock.now())
          : null;
        const correctedClaim = { ...storedClaim, submittedVenue, message: input.message };
        await transaction.claims.saveClaim(correctedClaim);
        return correctedClaim;
      },
    });
    return toOwnClaim(claim, await getVenue(transaction, claim.venueId));
  });
}

export async function listOwnClaims(
  { dataStore }: StoreDependencies,
  userId: string,
): Promise<List<Claim>> {
  const claims = await dataStore.claims.listByUser(userId);
  const venuesById = indexById(
    await dataStore.venues.listVenues(claims.map(({ venueId }) => venueId)),
  );
  const items = claims.flatMap((claim) => {
    const venue = venuesById.get(claim.venueId);
    return venue ? toOwnClaim(claim, venue) : [];
  });
  return { items };
}

export async function listPendingClaims(
  { dataStore }: StoreDependencies,
  cursor: string | undefined,
): Promise<Page<AdminClaim>> {
  const { items: claims, nextCursor } = await dataStore.claims.listPendingPage(cursor);
  const venues = await dataStore.venues.listVenues(claims.map(({ venueId }) => venueId));
  const venuesById = indexById(await loadAdminVenues(dataStore, venues));
  const usersById = indexById(await dataStore.users.listUsers(claims.map(({ userId }) => userId)));
  const items = claims.flatMap((claim) => {
    const venue = venuesById.get(claim.venueId);
    const claimant = usersById.get(claim.userId);
    return venue && claimant ? { ...claim, venue, claimant, venueName: venue.name } : [];
  });
  return { items, nextCursor };
}

async function getClaim(repositories: Repositories, claimId: string): Promise<ClaimRecord> {
  const claim = await repositories.claims.findClaim(claimId);
  if (!claim) throw new NotFoundError("claim", claimId);
  return claim;
}

/** The decision also settles a pending venue: approval lists it, and rejection hides it. */
export function decideClaim(
  { dataStore, clock }: StoreDependencies,
  claimId: string,
  decision: ClaimDecision,
): Promise<Claim> {
  return dataStore.runTransaction(async (transaction) => {
    const { userId, venueId } = await getClaim(transaction, claimId);
    // Concurrent decisions wait for the claimant's lock, and then find the claim decided.
    await transaction.users.lockUser(userId);
    const claim = await getClaim(transaction, claimId);
    assertClaimPending(claim);

    const isApproved = decision.status === "approved";
    const decidedAt = clock.now().toISOString();
    const venue = await lockVenue(transaction, venueId);
    if (venue.status === "pending") {
      const status = isApproved ? "approved" : "hidden";
      await transaction.venues.saveVenues([{ ...venue, status, updatedAt: decidedAt }]);
    }
    if (isApproved) await grantOperatorAccess(transaction, { userId, venueId }, clock.now());
    await transaction.claims.saveClaim({ ...claim, ...decision });
    await transaction.jobs.enqueueJob({ type: "claim_mail", claimId });
    return { ...claim, ...decision, venueName: venue.name };
  });
}
