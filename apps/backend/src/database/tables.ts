import type { UpsertVenueRatingInput, UpsertWineRatingInput } from "@decivino/validators";
import type { GeneratedAlways, Kysely, Nullable } from "kysely";
import type { DerivedVenueColumns } from "../derived-data/venue-columns";
import type { DerivedWineColumns } from "../derived-data/wine-columns";
import type { ImportHistoryRecord } from "../models/import-history.model";
import type { InvitationRecord, InvitedAddressRecord } from "../models/invitation.model";
import type { DigestRecord, NoticeRecord } from "../models/notice.model";
import type {
  BlockRecord,
  ClaimRecord,
  EventRecord,
  IdempotencyKeyRecord,
  OperatorRecord,
  PhotoRecord,
  PushTokenRecord,
  RatingContent,
  RatingMetadata,
  RatingTombstoneRecord,
  ReportRecord,
  SessionRecord,
  SignInCodeRecord,
  UserRecord,
  VenueLinkRecord,
  VenueRecord,
  WineRecord,
} from "../models/records";

type VenueLinkTable = Omit<VenueLinkRecord, "id"> & { id: GeneratedAlways<number> };

/** Columns have the records' camelCase names, so rows need no mapping. */
export type Tables = {
  blocks: BlockRecord;
  claims: ClaimRecord;
  digests: DigestRecord;
  events: EventRecord;
  favourites: VenueLinkTable;
  idempotencyKeys: IdempotencyKeyRecord;
  importHistories: ImportHistoryRecord;
  invitations: InvitationRecord;
  invitedAddresses: InvitedAddressRecord;
  notices: NoticeRecord;
  operators: VenueLinkTable & Pick<OperatorRecord, "role">;
  photos: PhotoRecord;
  pushTokens: PushTokenRecord;
  rateLimits: { key: string; points: number; expire: number };
  ratings: RatingMetadata &
    Pick<RatingContent, "type" | "wineId"> &
    Partial<Nullable<UpsertWineRatingInput & UpsertVenueRatingInput>>;
  ratingTombstones: RatingTombstoneRecord;
  reports: ReportRecord;
  sessions: SessionRecord;
  signInCodes: SignInCodeRecord;
  subscriptions: VenueLinkTable;
  towns: { townKey: string; venueCount: number };
  users: UserRecord;
  venues: VenueRecord & DerivedVenueColumns & Nullable<{ townKey?: string; townSource?: string }>;
  venueSummaries: { id: string; summaryJson: string };
  wines: WineRecord & DerivedWineColumns;
  withheldJobs: { id: GeneratedAlways<number>; venueId: string; payload: object };
};

/** The connection pool or one transaction. */
export type Database = Kysely<Tables>;
