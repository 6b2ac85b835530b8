import { normalizeSearchText } from "@decivino/common";
import { submittedVenueSchema, type NewVenue, type SubmittedVenue } from "@decivino/validators";
import type { Repositories } from "../data-store/data-store";
import { NotFoundError } from "../errors";
import type { ClaimRecord, VenueRecord } from "../models/records";
import { applyVenueChanges, createVenueRecord } from "../models/venue.model";
import { lockVenue } from "./venues.controller";

type VenueProposal = { userId: string; newVenue: NewVenue; rejectedClaimId: string | undefined };

/** Without `rejectedClaimId`, as when the member fills in an empty form again, matches by name. */
async function findRejectedClaim(
  { claims }: Repositories,
  { userId, newVenue, rejectedClaimId }: VenueProposal,
): Promise<ClaimRecord | undefined> {
  const claim = (await claims.listByUser(userId)).find(({ id, status, submittedVenue }) => {
    if (status !== "rejected" || !submittedVenue) return false;
    if (rejectedClaimId) return id === rejectedClaimId;
    return normalizeSearchText(submittedVenue.name) === normalizeSearchText(newVenue.name);
  });
  if (rejectedClaimId && !claim) throw new NotFoundError("rejected claim", rejectedClaimId);
  return claim;
}

/** An administrator can list a rejected venue, after which others may operate, claim or rate it. */
async function isVenueInUse(
  { claims, operators }: Repositories,
  venue: VenueRecord,
): Promise<boolean> {
  return (
    venue.status === "approved" ||
    venue.wineListConfirmedAt !== null ||
    venue.ratingTotals.count > 0 ||
    (await operators.listByVenues([venue.id])).length > 0 ||
    (await claims.listClaimedVenueIds([venue.id])).length > 0
  );
}

function replaceProposedFields(venue: VenueRecord, newVenue: NewVenue, now: Date): VenueRecord {
  return applyVenueChanges(venue, { phone: null, website: null, ...newVenue }, now);
}

/**
 * Saves `newVenue` as a pending venue. A resubmission reuses the venue of the rejected claim, but
 * never changes one that is in use.
 */
export async function saveProposedVenue(
  transaction: Repositories,
  proposal: VenueProposal,
  now: Date,
): Promise<Pick<ClaimRecord, "venueId" | "submittedVenue">> {
  let venue = createVenueRecord(proposal.newVenue, "pending", now);
  const submittedVenue = submittedVenueSchema.parse(venue);
  const rejectedClaim = await findRejectedClaim(transaction, proposal);
  if (rejectedClaim) {
    const rejectedVenue = await lockVenue(transaction, rejectedClaim.venueId);
    if (!(await isVenueInUse(transaction, rejectedVenue))) {
      venue = replaceProposedFields(
        { ...rejectedVenue, status: "pending" },
        proposal.newVenue,
        now,
      );
    } else if (proposal.rejectedClaimId) {
      return { venueId: rejectedVenue.id, submittedVenue };
    }
  }
  await transaction.venues.saveVenues([venue]);
  return { venueId: venue.id, submittedVenue };
}

/** Applies `newVenue` to the venue of a pending claim, unless an administrator has changed its status. */
export async function correctProposedVenue(
  transaction: Repositories,
  venueId: string,
  newVenue: NewVenue,
  now: Date,
): Promise<SubmittedVenue> {
  const venue = replaceProposedFields(await lockVenue(transaction, venueId), newVenue, now);
  if (venue.status === "pending") await transaction.venues.saveVenues([venue]);
  return submittedVenueSchema.parse(venue);
}
