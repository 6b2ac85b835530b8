import { translateReason } from "@decivino/locales/server";
import {
  LIMITS,
  type Claim,
  type CorrectClaimInput,
  type CreateClaimInput,
  type List,
  type User,
} from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import type { StoreDependencies } from "../dependencies";
import { NotFoundError, RequestError } from "../errors";
import { toOwnClaim } from "../models/claim.model";
import type { ClaimRecord } from "../models/records";
import { createRecordOnce } from "./idempotency";
import { indexById } from "./index-by-id";
import {
  correctProposedVenue,
  discardProposedVenue,
  saveProposedVenue,
  type ClaimedVenue,
} from "./proposed-venues";
import { runUserTransaction } from "./user-transaction";
import { getPublicVenue, getVenue } from "./venues.controller";

export function assertClaimPending({ id, status }: ClaimRecord): void {
  if (status === "pending") return;
  throw new RequestError("claim_already_decided", `claim ${id} is already ${status}`);
}

async function listPendingOwnClaims(
  { claims }: Repositories,
  userId: string,
): Promise<ClaimRecord[]> {
  return (await claims.listByUser(userId)).filter(({ status }) => status === "pending");
}

export async function assertVenueClaimable(
  transaction: Repositories,
  userId: string,
  venueId: string,
): Promise<void> {
  const refersToVenue = (record: { venueId: string }): boolean => record.venueId === venueId;
  if ((await transaction.operators.listByUser(userId)).some(refersToVenue)) {
    throw new RequestError("already_operator", `the claimant already operates venue ${venueId}`);
  }
  if ((await listPendingOwnClaims(transaction, userId)).some(refersToVenue)) {
    throw new RequestError("claim_exists", `the claimant has a pending claim for venue ${venueId}`);
  }
}

async function assertWithinClaimLimit(transaction: Repositories, userId: string): Promise<void> {
  if ((await listPendingOwnClaims(transaction, userId)).length < LIMITS.openClaimsPerMember) return;
  throw new RequestError(
    "claim_limit_reached",
    `a member has at most ${LIMITS.openClaimsPerMember} pending claims`,
  );
}

async function resolveClaimedVenue(
  transaction: Repositories,
  userId: string,
  { venue: newVenue, venueId = "", rejectedClaimId }: CreateClaimInput,
  now: Date,
): Promise<ClaimedVenue> {
  if (newVenue) return saveProposedVenue(transaction, { userId, newVenue, rejectedClaimId }, now);
  // Without the lock, a concurrent deletion of the venue would delete this claim by cascade.
  await transaction.venues.lockVenues([venueId]);
  await getPublicVenue(transaction, venueId);
  return { venueId, submittedVenue: null, isVenueProposal: false };
}

async function saveCorrection(
  transaction: Repositories,
  claim: ClaimRecord,
  { venue, message }: CorrectClaimInput,
  now: Date,
): Promise<ClaimRecord> {
  assertClaimPending(claim);
  const { submittedVenue } =
    venue && claim.submittedVenue
      ? await correctProposedVenue(transaction, claim, venue, now)
      : claim;
  const correctedClaim = { ...claim, submittedVenue, message, updatedAt: now.toISOString() };
  await transaction.claims.saveClaim(correctedClaim);
  return correctedClaim;
}

export function createClaim(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  input: CreateClaimInput,
): Promise<Claim> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const now = clock.now();
    const claim = await createRecordOnce(transaction, {
      input,
      userId,
      scope: `claim:${input.venueId ?? "new"}`,
      findRecord: transaction.claims.findClaim,
      async createRecord(id) {
        const claimedVenue = await resolveClaimedVenue(transaction, userId, input, now);
        await assertVenueClaimable(transaction, userId, claimedVenue.venueId);
        await assertWithinClaimLimit(transaction, userId);
        const newClaim: ClaimRecord = {
          id,
          userId,
          ...claimedVenue,
          message: input.message,
          status: "pending",
          reason: null,
          createdAt: now.toISOString(),
          updatedAt: now.toISOString(),
        };
        await transaction.claims.saveClaim(newClaim);
        return newClaim;
      },
      correctRecord: (storedClaim) => saveCorrection(transaction, storedClaim, input, now),
    });
    return toOwnClaim(claim, await getVenue(transaction, claim.venueId));
  });
}

export function correctClaim(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  claimId: string,
  input: CorrectClaimInput,
): Promise<Claim> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const storedClaim = await transaction.claims.findClaim(claimId);
    if (storedClaim?.userId !== userId) throw new NotFoundError("claim", claimId);
    const claim = await saveCorrection(transaction, storedClaim, input, clock.now());
    return toOwnClaim(claim, await getVenue(transaction, claim.venueId));
  });
}

/** Succeeds when the user has no such claim, as after an earlier withdrawal. */
export function withdrawClaim(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  claimId: string,
): Promise<void> {
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const claim = await transaction.claims.findClaim(claimId);
    if (claim?.userId !== userId) return;
    assertClaimPending(claim);
    await transaction.claims.deleteClaim(claimId);
    await discardProposedVenue(transaction, claim, clock.now());
  });
}

export async function listOwnClaims(
  { dataStore }: StoreDependencies,
  user: User,
): Promise<List<Claim>> {
  const claims = await dataStore.claims.listByUser(user.id);
  const venuesById = indexById(
    await dataStore.venues.listVenues(claims.map(({ venueId }) => venueId)),
  );
  const items = claims.flatMap((claim) => {
    const venue = venuesById.get(claim.venueId);
    const reason = claim.reason && translateReason(claim.reason, user.language);
    return venue ? toOwnClaim({ ...claim, reason }, venue) : [];
  });
  return { items };
}
