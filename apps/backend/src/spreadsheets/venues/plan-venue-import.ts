import { isDeepStrictEqual } from "node:util";
import type { ImportedRow, VenueImportOptions } from "@decivino/validators";
import { hashInvitedAddress, type InvitedAddress } from "../../models/invitation.model";
import type { VenueRecord } from "../../models/records";
import { getDecidedStatus } from "../../models/venue-status.model";
import { buildVenueRecord, hasIncompleteHours } from "./build-venue-record";
import type { MatchedVenue } from "./match-venues";

/** What refers to the stored venues. */
export type VenueUsage = {
  operatedVenueIds: ReadonlySet<string>;
  /** Those with a pending claim. */
  claimedVenueIds: ReadonlySet<string>;
  /** Those that a claim of any status created. */
  proposedVenueIds: ReadonlySet<string>;
  invitedAddressHashes: ReadonlySet<string>;
};

export type RowPlan = {
  result: ImportedRow;
  /** The record to save, with the decision that it then has. */
  write?: { venue: VenueRecord; status: "pending" | "approved" };
  invitation?: InvitedAddress;
};

/** True for a venue whose values a claimant entered and no administrator has accepted. */
export function isUncheckedProposal(venue: VenueRecord, usage: VenueUsage): boolean {
  return usage.proposedVenueIds.has(venue.id) && !venue.isEquipmentApproved && !venue.importKey;
}

export function createRowResult(
  row: Pick<ImportedRow, "row" | "name" | "address">,
  outcome: ImportedRow["outcome"],
  notes: ImportedRow["notes"],
): ImportedRow {
  return { ...row, outcome, notes, approximatePlace: null, invitedEmail: null };
}

/** Returns the plan for a venue whose values the file must not change, if `stored` is one. */
function planProtectedVenue(
  rowNumber: number,
  stored: VenueRecord,
  usage: VenueUsage,
  approve: boolean,
): RowPlan | undefined {
  const row = { row: rowNumber, name: stored.name, address: stored.address };
  const isUndecided = getDecidedStatus(stored) === "pending";
  if (stored.status === "hidden")
    return { result: createRowResult(row, "skipped", ["hidden_venue"]) };
  if (isUndecided && usage.claimedVenueIds.has(stored.id)) {
    return { result: createRowResult(row, "skipped", ["has_pending_claim"]) };
  }
  if (!usage.operatedVenueIds.has(stored.id)) return undefined;
  const write =
    approve && isUndecided ? ({ venue: stored, status: "approved" } as const) : undefined;
  return { result: createRowResult(row, write ? "updated" : "skipped", ["has_operator"]), write };
}

/** Returns `undefined` after adding an error to the row's report. */
export function planVenueRow(
  matchedVenue: MatchedVenue,
  usage: VenueUsage,
  { approve, invite }: VenueImportOptions,
): RowPlan | undefined {
  const { row, fields, email, stored, hasNamesake, town } = matchedVenue;
  const protectedPlan = stored && planProtectedVenue(row.row, stored, usage, approve);
  if (protectedPlan) return protectedPlan;

  const isUnchecked = stored && isUncheckedProposal(stored, usage);
  const baseVenue = isUnchecked
    ? { ...stored, phone: null, formattedPhone: null, website: null }
    : stored;
  const venue = buildVenueRecord(matchedVenue, baseVenue);
  if (!venue) return undefined;

  const wasApproved = stored !== undefined && getDecidedStatus(stored) === "approved";
  const isUnchanged =
    stored !== undefined &&
    (wasApproved || !approve) &&
    isDeepStrictEqual({ ...venue, importKey: stored.importKey }, stored);
  const address = invite && email ? { venueId: venue.id, email } : undefined;
  const invitation =
    address && !usage.invitedAddressHashes.has(hashInvitedAddress(address)) ? address : undefined;

  const assumedTown = venue.isPositionApproximate ? town : null;
  const notes: ImportedRow["notes"] = [];
  if (assumedTown?.isDoubtful) notes.push("doubtful_town");
  if (hasIncompleteHours(fields, stored)) notes.push("incomplete_hours");
  if (invite && !email) notes.push("missing_email");
  if (!stored && hasNamesake) notes.push("possible_duplicate");
  const storedOutcome = isUnchanged ? "unchanged" : "updated";
  return {
    result: {
      row: row.row,
      name: venue.name,
      address: venue.address,
      outcome: stored ? storedOutcome : "created",
      notes,
      approximatePlace: assumedTown && `${assumedTown.name}, ${assumedTown.country}`,
      invitedEmail: invitation?.email ?? null,
    },
    write:
      isUnchanged && stored.importKey === venue.importKey
        ? undefined
        : { venue, status: approve || wasApproved ? "approved" : "pending" },
    invitation,
  };
}
