import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { createTemporaryDatabase } from "@decivino/dev-server/temporary-database";
import pg from "pg";
import { test } from "vitest";
import { openPostgresDataStore } from "../../data-store/postgres-data-store";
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
  const dataStore = await openPostgresDataStore({
    databaseUrl,
    logger: createLogger("silent"),
  });
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const executeSql = async (text: string, values?: unknown[]) =>
    (await client.query(text, values)).rows;
  return {
    databaseUrl,
    dataStore,
    executeSql,
    /** Returns every row of every table, including the job queue's, as text. */
    async dumpRows() {
      const rows = await executeSql(`
        select query_to_xml(format('table %I.%I', schemaname, tablename), false, true, '')::text
        from pg_tables where schemaname in ('public', 'pgboss')`);
      return rows.flatMap(Object.values).join("");
    },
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

const memoryTest = test.extend<Pick<Fixtures, "backend">>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  backend: ({}, provide) => provide(createTestBackend(createMemoryDataStore())),
});

/** For `describe.each`: an `it` that provides `backend` on each store. */
export const STORES = [
  { storeName: "PostgreSQL", it },
  { storeName: "the in-memory store", it: memoryTest },
];
