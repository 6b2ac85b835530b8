import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import PgBoss from "pg-boss";
import {
  createConnectionPool,
  type ConnectionOptions,
  type ConnectionPool,
} from "../database/connection-pool";
import { RequestError } from "../errors";
import { MIGRATIONS } from "../migrations";
import { JOB_TYPES } from "../repositories/jobs.repository";

async function migrateTables(database: Kysely<unknown>): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error("database migration failed", { cause: error });
}

async function migrateJobQueues(pool: ConnectionPool): Promise<void> {
  const boss = new PgBoss({ db: { executeSql: pool.query }, supervise: false, schedule: false });
  await boss.start();
  for (const jobType of JOB_TYPES) await boss.createQueue(jobType);
  await boss.stop();
}

/** Brings the schema up to date. An advisory lock serializes processes that start together. */
export async function migrateDatabase(options: ConnectionOptions): Promise<void> {
  // One connection holds the lock while the other migrates.
  const pool = createConnectionPool({ ...options, poolSize: 2, queryTimeoutMs: 0 });
  const database = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    await database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('decivino_migration'))`.execute(transaction);
      await migrateTables(database);
      await migrateJobQueues(pool);
    });
  } finally {
    await pool.end();
  }
}

/** Rejects once a newer release has migrated the database: this process's statements may fail. */
export async function checkSchemaVersion(pool: ConnectionPool): Promise<void> {
  const { rows } = await pool.query("select from kysely_migration where name <> all($1)", [
    Object.keys(MIGRATIONS),
  ]);
  if (rows.length > 0) {
    throw new RequestError("service_unavailable", "the database schema is newer than this process");
  }
}
