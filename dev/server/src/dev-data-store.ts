import type { DataStore } from "@decivino/backend/data-store/data-store";
import { openPostgresDataStore } from "@decivino/backend/data-store/postgres-data-store";
import { createLogger } from "@decivino/backend/logger";
import { DatabaseUnreachableError, ensureDatabaseExists } from "./temporary-database";

export const logger = createLogger("warn");

/** Creates the database when it is absent, migrates it and connects. */
export async function openDevDataStore(databaseUrl: string): Promise<DataStore> {
  await ensureDatabaseExists(databaseUrl);
  return openPostgresDataStore({ databaseUrl, logger, poolSize: 4, queryTimeoutMs: 30_000 });
}

export function exitIfDatabaseUnreachable(error: unknown): never {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
