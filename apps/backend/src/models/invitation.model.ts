import { hash, randomUUID } from "node:crypto";
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_MINUTE } from "@decivino/common";
import type { Invitation, TeamRole } from "@decivino/validators";

export const INVITATION_LIFETIME_DAYS = 30;
/** An expired invitation stays this long on the Team screen, where it can be sent again. */
export const EXPIRED_INVITATION_RETENTION_MS = 30 * MILLISECONDS_PER_DAY;

const REPEAT_WINDOW_MS = 5 * MILLISECONDS_PER_MINUTE;

export type InvitationRecord = Invitation & {
  /** The owner with whose access the invitation ends; `null` when an administrator sent it. */
  inviterId: string | null;
  /** An accepted invitation is kept, so that a repeated acceptance succeeds. */
  isAccepted: boolean;
};

export type InvitedAddress = Pick<Invitation, "venueId" | "email">;

/** Outlives the invitation, so that an import never invites an address to a venue twice. */
export type InvitedAddressRecord = { venueId: string; addressHash: string };

export function hashInvitedAddress({ venueId, email }: InvitedAddress): string {
  return hash("sha256", `${venueId} ${email}`, "base64url");
}

/** An administrator invites to `maxRole`, and an owner invites staff. */
export function createInvitationRecord(
  { venueId, email }: InvitedAddress,
  inviterId: string | null,
  now: Date,
  maxRole: TeamRole = "owner",
): InvitationRecord {
  const expiryTime = now.getTime() + INVITATION_LIFETIME_DAYS * MILLISECONDS_PER_DAY;
  return {
    id: randomUUID(),
    venueId,
    email,
    role: inviterId === null ? maxRole : "staff",
    inviterId,
    isAccepted: false,
    expiresAt: new Date(expiryTime).toISOString(),
  };
}

export function isInvitationOpen({ isAccepted, expiresAt }: InvitationRecord, now: Date): boolean {
  return !isAccepted && expiresAt > now.toISOString();
}

/**
 * Returns the record that replaces `stored` when `received` is sent to the same address. A repeat
 * within `REPEAT_WINDOW_MS`, as after a lost response, returns `stored` itself.
 */
export function renewInvitation(
  stored: InvitationRecord,
  received: InvitationRecord,
): InvitationRecord {
  const isPromotion = stored.role === "staff" && received.role === "owner";
  const replacement = { ...received, id: stored.id };
  if (stored.isAccepted || isPromotion) return replacement;

  const ageMs = Date.parse(received.expiresAt) - Date.parse(stored.expiresAt);
  if (ageMs < REPEAT_WINDOW_MS) return stored;
  // A renewal never lowers the role.
  return stored.role === "owner" ? { ...stored, expiresAt: received.expiresAt } : replacement;
}
