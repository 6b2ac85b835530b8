import { MILLISECONDS_PER_DAY } from "@decivino/common";

/** Longer than a job's retries. */
export const UNSENT_NOTICE_RETENTION_MS = 7 * MILLISECONDS_PER_DAY;

export const DIGEST_KINDS = ["adminDigest", "operatorDigest"] as const;
export type DigestKind = (typeof DIGEST_KINDS)[number];

/** When the user's last digest of this kind was queued. */
export type DigestRecord = { userId: string; kind: DigestKind; sentAt: string };

export type VenueLabel = { id: string; name: string; address: string };

/** What has happened to a venue since an operator's last digest. */
export type VenueActivity = VenueLabel & {
  ratingCount: number;
  reportCount: number;
  isConfirmationDue: boolean;
};

export type VenueNotice = {
  kind: "venueHidden" | "venueRestored" | "removedByAdmin" | "removedByOwner";
  venue: VenueLabel;
  reason: string | null;
};

export type Notice =
  | VenueNotice
  | { kind: "adminDigest"; claimCount: number; reportCount: number }
  | { kind: "operatorDigest"; venues: VenueActivity[] };

/** An e-mail that is not sent yet. Unlike a job's payload, it is deleted with its user. */
export type NoticeRecord = { id: string; userId: string; content: Notice; createdAt: string };
