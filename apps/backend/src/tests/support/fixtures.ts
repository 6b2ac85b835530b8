import { createTemporaryDatabase } from "@decivino/dev-server/temporary-database";
import pg from "pg";
import { test } from "vitest";
import { openPostgresDataStore } from "../../database/postgres-data-store";
import { createLogger } from "../../logger";
import { createTestBackend, type TestBackend } from "./test-backend";

/** Deleting these in order empties every other table by cascade. */
const ROOT_TABLES = [
  "users",
  "wines",
  "events",
  "photos",
  "venues",
  '"signInCodes"',
  '"rateLimits"',
  "pgboss.job",
];

async function openTestDatabase() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const dataStore = await openPostgresDataStore({ databaseUrl, logger: createLogger("silent") });
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return {
    databaseUrl,
    dataStore,
    executeSql: async (text: string, values?: unknown[]) => (await client.query(text, values)).rows,
    async close() {
      await client.end();
      await dataStore.close();
      await drop();
    },
  };
}

type Fixtures = { database: Awaited<ReturnType<typeof openTestDatabase>>; backend: TestBackend };

/** Provides `backend` on PostgreSQL: one database per file, emptied before each test. */
export const it = test.extend<Fixtures>({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const database = await openTestDatabase();
      await provide(database);
      await database.close();
    },
    { scope: "file" },
  ],
  async backend({ database }, provide) {
    await database.executeSql(ROOT_TABLES.map((table) => `delete from ${table}`).join(";"));
    await provide(createTestBackend(database.dataStore));
  },
});
