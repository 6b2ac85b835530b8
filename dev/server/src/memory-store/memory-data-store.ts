import type { DataStore, Repositories } from "@decivino/backend/data-store/data-store";
import { createCatalogRepository } from "./catalog-repository";
import { createDirectoryRepository } from "./directory-repository";
import { createEventRepository } from "./event-repository";
import {
  createIdempotencyKeyRepository,
  createRateLimitRepository,
} from "./infrastructure-repositories";
import { createJobRepository } from "./job-repository";
import { createTableOpener, type MemoryRows, type UndoLog } from "./memory-tables";
import {
  createBlockRepository,
  createClaimRepository,
  createRatingRepository,
  createReportRepository,
} from "./moderation-repositories";
import {
  createDigestRepository,
  createInvitationRepository,
  createNoticeRepository,
  createOperatorRepository,
} from "./team-repositories";
import {
  createPushTokenRepository,
  createSessionRepository,
  createSignInCodeRepository,
  createUserRepository,
  createVenueLinkRepository,
} from "./user-repositories";
import {
  createPhotoRepository,
  createVenueRepository,
  createWineRepository,
} from "./venue-repositories";
import { createImportHistoryRepository } from "./wine-import-repositories";

/** A store that needs no database. Transactions run one at a time, so it needs no row locks. */
export function createMemoryDataStore(): DataStore {
  const rowsByTable: MemoryRows = new Map();
  const rateLimits = createRateLimitRepository();
  let previousTransaction: Promise<unknown> = Promise.resolve();

  function createRepositories(undoLog?: UndoLog): Repositories {
    const openTable = createTableOpener(rowsByTable, undoLog);
    return {
      blocks: createBlockRepository(openTable),
      claims: createClaimRepository(openTable),
      digests: createDigestRepository(openTable),
      events: createEventRepository(openTable),
      favourites: createVenueLinkRepository(openTable, "favourites"),
      idempotencyKeys: createIdempotencyKeyRepository(openTable),
      importHistories: createImportHistoryRepository(openTable),
      invitations: createInvitationRepository(openTable),
      jobs: createJobRepository(openTable),
      notices: createNoticeRepository(openTable),
      operators: createOperatorRepository(openTable),
      photos: createPhotoRepository(openTable),
      pushTokens: createPushTokenRepository(openTable),
      rateLimits,
      ratings: createRatingRepository(openTable),
      reports: createReportRepository(openTable),
      sessions: createSessionRepository(openTable),
      signInCodes: createSignInCodeRepository(openTable),
      subscriptions: createVenueLinkRepository(openTable, "subscriptions"),
      users: createUserRepository(openTable),
      venues: createVenueRepository(openTable),
      wines: createWineRepository(openTable),
    };
  }

  return {
    ...createRepositories(),
    catalog: createCatalogRepository(createTableOpener(rowsByTable)),
    directory: createDirectoryRepository(createTableOpener(rowsByTable)),
    runTransaction(operation) {
      const undoLog: UndoLog = [];
      const result = previousTransaction.then(() => operation(createRepositories(undoLog)));
      previousTransaction = result.catch(() => {
        for (const undoChange of undoLog.reverse()) undoChange();
      });
      return result;
    },
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
