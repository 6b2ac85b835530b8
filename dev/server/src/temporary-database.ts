import { randomBytes } from "node:crypto";
import pg from "pg";

const DEFAULT_DATABASE_URL = "postgresql://postgres:postgres@localhost:5432/decivino_dev";
const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_CODE = "3D000";

export type TemporaryDatabase = { databaseUrl: string; drop: () => Promise<void> };

/** Its message is complete: print it without a stack trace. */
export class DatabaseUnreachableError extends Error {
  override readonly name = "DatabaseUnreachableError";

  constructor(databaseUrl: string, cause: NodeJS.ErrnoException) {
    const { host, username } = new URL(databaseUrl);
    super(
      `Cannot connect to PostgreSQL at ${host} as "${username}" (${cause.message || cause.code}). ` +
        "Start PostgreSQL 15 or newer, or set DATABASE_URL to a server and a role that can create " +
        `databases; the default is ${DEFAULT_DATABASE_URL}. To run the app without a database, ` +
        "use `npm run dev:memory`.",
      { cause },
    );
  }
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    throw new DatabaseUnreachableError(databaseUrl, error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function executeMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(databaseUrl, "postgres"), statement);
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? getDatabaseIdentifier(templateUrl) : "template0";
  return executeMaintenanceStatement(
    databaseUrl,
    `create database ${getDatabaseIdentifier(databaseUrl)} template ${template} encoding 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeMaintenanceStatement(
    databaseUrl,
    `drop database ${getDatabaseIdentifier(databaseUrl)} with (force)`,
  );
}

export async function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, "select 1");
  } catch (error) {
    const cause = error instanceof DatabaseUnreachableError ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNKNOWN_DATABASE_CODE) throw error;
    await createDatabase(databaseUrl);
  }
}

/**
 * Creates a uniquely named database on the server that `DATABASE_URL` names: an empty one, or a
 * copy of the database at `templateUrl`, which must have no open connections.
 */
export async function createTemporaryDatabase(templateUrl?: string): Promise<TemporaryDatabase> {
  const databaseName = `decivino_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl, templateUrl);
  // Tests need no durable commits. A copy keeps them, because the benchmarks time its writes.
  if (!templateUrl) {
    await executeMaintenanceStatement(
      databaseUrl,
      `alter database ${databaseName} set synchronous_commit = off`,
    );
  }
  return { databaseUrl, drop: () => dropDatabase(databaseUrl) };
}
