import { Kysely, PostgresDialect } from "kysely";
import PgBoss from "pg-boss";
import { createConnectionPool, type ConnectionOptions } from "../database/connection-pool";
import { createBlockRepository } from "../repositories/blocks.repository";
import { createCatalogRepository } from "../repositories/catalog.repository";
import { createClaimRepository } from "../repositories/claims.repository";
import { createDigestRepository } from "../repositories/digests.repository";
import { createDirectoryRepository } from "../repositories/directory.repository";
import { createEventRepository } from "../repositories/events.repository";
import { createIdempotencyKeyRepository } from "../repositories/idempotency-keys.repository";
import { createImportHistoryRepository } from "../repositories/import-histories.repository";
import { createInvitationRepository } from "../repositories/invitations.repository";
import { createJobRepository, JOB_MAINTENANCE_OPTIONS } from "../repositories/jobs.repository";
import { createNoticeRepository } from "../repositories/notices.repository";
import { createOperatorRepository } from "../repositories/operators.repository";
import { createPhotoRepository } from "../repositories/photos.repository";
import { createPushTokenRepository } from "../repositories/push-tokens.repository";
import { createRateLimitRepository } from "../repositories/rate-limits.repository";
import { createRatingRepository } from "../repositories/ratings.repository";
import { createReportRepository } from "../repositories/reports.repository";
import { createSessionRepository } from "../repositories/sessions.repository";
import { createSignInCodeRepository } from "../repositories/sign-in-codes.repository";
import { createUserRepository } from "../repositories/users.repository";
import { createVenueLinkRepository } from "../repositories/venue-links.repository";
import { createVenueRepository } from "../repositories/venues.repository";
import { createWineRepository } from "../repositories/wines.repository";
import type { DataStore, Repositories } from "./data-store";
import { checkSchemaVersion, migrateDatabase } from "./migrate-database";
import { maintainDerivedData } from "./rebuild-derived-data";
import type { Database, Tables } from "../database/tables";

function createRepositories(database: Database, boss: PgBoss): Repositories {
  return {
    blocks: createBlockRepository(database),
    claims: createClaimRepository(database),
    digests: createDigestRepository(database),
    events: createEventRepository(database),
    favourites: createVenueLinkRepository(database, "favourites"),
    idempotencyKeys: createIdempotencyKeyRepository(database),
    importHistories: createImportHistoryRepository(database),
    invitations: createInvitationRepository(database),
    jobs: createJobRepository(database, boss),
    notices: createNoticeRepository(database),
    operators: createOperatorRepository(database),
    photos: createPhotoRepository(database),
    pushTokens: createPushTokenRepository(database),
    rateLimits: createRateLimitRepository(database),
    ratings: createRatingRepository(database),
    reports: createReportRepository(database),
    sessions: createSessionRepository(database),
    signInCodes: createSignInCodeRepository(database),
    subscriptions: createVenueLinkRepository(database, "subscriptions"),
    users: createUserRepository(database),
    venues: createVenueRepository(database),
    wines: createWineRepository(database),
  };
}

/** Migrates the database, rebuilds its outdated derived data and connects to it. */
export async function openPostgresDataStore(options: ConnectionOptions): Promise<DataStore> {
  await migrateDatabase(options);

  const pool = createConnectionPool(options);
  const database = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const stopRebuilding = await maintainDerivedData(database, options.logger).catch(
    async (error: unknown) => {
      await pool.end();
      throw error;
    },
  );
  const boss = new PgBoss({
    ...JOB_MAINTENANCE_OPTIONS,
    db: { executeSql: pool.query },
    migrate: false,
    schedule: false,
  });
  boss.on("error", (error) => options.logger.warn({ error }, "job queue maintenance failed"));
  await boss.start();

  return {
    ...createRepositories(database, boss),
    catalog: createCatalogRepository(pool),
    directory: createDirectoryRepository(database),
    runTransaction: (operation) =>
      database
        .transaction()
        .execute((transaction) => operation(createRepositories(transaction, boss))),
    checkHealth: () => checkSchemaVersion(pool),
    async close() {
      stopRebuilding();
      await boss.stop();
      await pool.end();
    },
  };
}
