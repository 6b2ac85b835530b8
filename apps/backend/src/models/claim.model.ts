import type { Claim } from "@decivino/validators";
import type { ClaimRecord, VenueRecord } from "./records";

/** The claimant's view. Until approval, a venue has the name and address that this claim submitted. */
export function toOwnClaim(claim: ClaimRecord, venue: VenueRecord): Claim {
  const { name, address } = claim.status === "approved" ? venue : (claim.submittedVenue ?? venue);
  return { ...claim, venueName: name, venueAddress: address };
}
