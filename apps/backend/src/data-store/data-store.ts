import type { BlockRepository } from "../repositories/blocks.repository";
import type { CatalogRepository } from "../repositories/catalog.repository";
import type { ClaimRepository } from "../repositories/claims.repository";
import type { DigestRepository } from "../repositories/digests.repository";
import type { DirectoryRepository } from "../repositories/directory.repository";
import type { EventRepository } from "../repositories/events.repository";
import type { IdempotencyKeyRepository } from "../repositories/idempotency-keys.repository";
import type { ImportHistoryRepository } from "../repositories/import-histories.repository";
import type { InvitationRepository } from "../repositories/invitations.repository";
import type { JobRepository } from "../repositories/jobs.repository";
import type { NoticeRepository } from "../repositories/notices.repository";
import type { OperatorRepository } from "../repositories/operators.repository";
import type { PhotoRepository } from "../repositories/photos.repository";
import type { PushTokenRepository } from "../repositories/push-tokens.repository";
import type { RateLimitRepository } from "../repositories/rate-limits.repository";
import type { RatingRepository } from "../repositories/ratings.repository";
import type { ReportRepository } from "../repositories/reports.repository";
import type { SessionRepository } from "../repositories/sessions.repository";
import type { SignInCodeRepository } from "../repositories/sign-in-codes.repository";
import type { UserRepository } from "../repositories/users.repository";
import type { VenueLinkRepository } from "../repositories/venue-links.repository";
import type { VenueRepository } from "../repositories/venues.repository";
import type { WineRepository } from "../repositories/wines.repository";

export type Repositories = {
  blocks: BlockRepository;
  claims: ClaimRepository;
  digests: DigestRepository;
  events: EventRepository;
  favourites: VenueLinkRepository;
  idempotencyKeys: IdempotencyKeyRepository;
  importHistories: ImportHistoryRepository;
  invitations: InvitationRepository;
  jobs: JobRepository;
  notices: NoticeRepository;
  operators: OperatorRepository;
  photos: PhotoRepository;
  pushTokens: PushTokenRepository;
  rateLimits: RateLimitRepository;
  ratings: RatingRepository;
  reports: ReportRepository;
  sessions: SessionRepository;
  signInCodes: SignInCodeRepository;
  subscriptions: VenueLinkRepository;
  users: UserRepository;
  venues: VenueRepository;
  wines: WineRepository;
};

export type DataStore = Repositories & {
  catalog: CatalogRepository;
  directory: DirectoryRepository;
  /**
   * Commits when `operation` resolves and rolls back when it rejects. To avoid deadlocks, lock the
   * user first, then venues, then wines, and use no repository other than those of `transaction`.
   */
  runTransaction: <Result>(
    operation: (transaction: Repositories) => Promise<Result>,
  ) => Promise<Result>;
  /** Rejects when the database is unavailable or has a migration that this process lacks. */
  checkHealth: () => Promise<void>;
  close: () => Promise<void>;
};
