import type { ListingState, VenueDecision, VenueStatus } from "@decivino/validators";

/** The administrator's last decision, which differs from `status` while only the position is missing. */
export function getDecidedStatus(state: ListingState): VenueStatus {
  const isAwaitingPosition = state.isEquipmentApproved && state.isPositionApproximate;
  return state.status === "pending" && isAwaitingPosition ? "approved" : state.status;
}

/**
 * The only way to the status `approved`, which is all that public queries check. It needs an exact
 * position, and restoring a hidden venue does not approve one that never was.
 */
export function applyVenueDecision<Venue extends ListingState>(
  venue: Venue,
  { status, reason }: VenueDecision,
): Venue {
  if (status === "hidden") return { ...venue, status, hiddenReason: reason || venue.hiddenReason };

  const isEquipmentApproved =
    status === "approved" && (venue.status !== "hidden" || venue.isEquipmentApproved);
  return {
    ...venue,
    status: isEquipmentApproved && !venue.isPositionApproximate ? "approved" : "pending",
    isEquipmentApproved,
    hiddenReason: null,
  };
}
