import type {
  Claim,
  Language,
  ListingState,
  PushToken,
  Report,
  TeamRole,
  UpsertVenueRatingInput,
  UpsertWineRatingInput,
  User,
  VenueDetail,
  VenueEvent,
  VenueRatingAverages,
  Wine,
} from "@decivino/validators";

// What the repositories store. Timestamps are ISO 8601 strings in UTC with milliseconds, so they
// compare chronologically as text.

export type UserRecord = Omit<User, "role" | "operatedVenueIds"> & { isAdmin: boolean };

export type SessionRecord = {
  tokenHash: string;
  userId: string;
  createdAt: string;
  lastUsedAt: string;
};

export type PushTokenRecord = Omit<PushToken, "language"> & {
  language: Language | null;
  sessionTokenHash: string;
};

export type SignInCodeRecord = {
  emailHash: string;
  codeHash: string;
  language: Language;
  failedAttemptCount: number;
  expiresAt: string;
};

/** Running totals of a venue's visible ratings. */
export type VenueRatingTotals = {
  count: number;
  sums: VenueRatingAverages;
  /** Index 0 counts the ratings whose overall score rounds to one star. */
  starCounts: number[];
  /** Count and sum of overall scores by `YYYY-MM` in UTC. */
  months: Record<string, { count: number; sum: number }>;
};

export type VenueRecord = Omit<
  VenueDetail,
  "photoUrl" | "ratingAvg" | "ratingCount" | "wines" | "events"
> &
  ListingState & {
    photoId: string | null;
    ratingTotals: VenueRatingTotals;
    /** Identifies the spreadsheet row that last wrote the venue. */
    importKey: string | null;
    /** When the first of `nextEvents` ends. */
    nextEventsExpireAt: string | null;
  };

export const PHOTO_SIZES = ["list", "detail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
export type PhotoRecord = {
  id: string;
  size: PhotoSize;
  venueId: string;
  bytes: Uint8Array<ArrayBuffer>;
};

/** A deleted wine is inactive, and remains only as the subject of its ratings. */
export type WineRecord = Wine & { ratingSum: number; editedAt: string; isDeleted: boolean };

/** `revision` starts at 0 and increases with each edit and with cancellation. */
export type EventRecord = VenueEvent & {
  revision: number;
  /** The revision that last changed the times. */
  scheduleRevision: number;
};

/** A favourite, a subscription or an operator's link. `id` increases with each new link. */
export type VenueLinkRecord = { id: number; userId: string; venueId: string; createdAt: string };

export type OperatorRecord = VenueLinkRecord & { role: TeamRole };

/** `wineId` is `null` when the venue itself is rated. */
export type RatingTarget = { venueId: string; wineId: string | null };

/** Identifies a rating: a user has one per target. */
export type RatingKey = RatingTarget & { userId: string };

export type RatingContent =
  | ({ type: "wine"; wineId: string } & UpsertWineRatingInput)
  | ({ type: "venue"; wineId: null } & UpsertVenueRatingInput);

export type RatingMetadata = {
  id: string;
  userId: string;
  venueId: string;
  hidden: boolean;
  hiddenReason: string | null;
  operatorReply: string | null;
  replyAuthorId: string | null;
  isReplyOutdated: boolean;
  isByOperator: boolean;
  createdAt: string;
  /** When the author last changed it; moderation and replies leave it unchanged. */
  updatedAt: string;
};

export type RatingRecord = RatingMetadata & RatingContent;
export type VenueRatingRecord = Extract<RatingRecord, { type: "venue" }>;

/** Remains when an author deletes a hidden rating, so that their next one starts hidden. */
export type RatingTombstoneRecord = RatingKey & { hiddenReason: string | null };

export type ClaimRecord = Omit<Claim, "venueName" | "venueAddress"> & {
  userId: string;
  /** The claim created its venue, or sent that venue again after a rejection. */
  isVenueProposal: boolean;
};

export type ReportRecord = Report & { userId: string; venueId: string; resolved: boolean };

export type BlockRecord = { userId: string; blockedUserId: string; createdAt: string };

/** Who used a client-generated record ID, and for what. */
export type IdempotencyKeyRecord = {
  recordId: string;
  userId: string;
  scope: string;
  /** The hash of the request body that was last applied. */
  inputHash: string;
};
