import { randomUUID } from "node:crypto";
import { systemClock } from "@decivino/backend/dependencies";
import { openDevDataStore } from "./dev-data-store";
import { startDevServer, type DevServer } from "./dev-server";
import { seedSampleData } from "./seed/seed-sample-data";
import { createTemporaryDatabase, type TemporaryDatabase } from "./temporary-database";

export type TestBackendPool = {
  startBackend: (
    hasSampleData: boolean,
  ) => Promise<{ id: string; url: string; databaseUrl: string }>;
  stopBackend: (id: string) => Promise<void>;
  close: () => Promise<void>;
};

async function seedDatabase({ databaseUrl }: TemporaryDatabase): Promise<void> {
  const dataStore = await openDevDataStore(databaseUrl);
  await seedSampleData({ dataStore, clock: systemClock }).finally(dataStore.close);
}

/** Seeds one template database; each backend then gets a copy of it, or an empty database. */
export async function createTestBackendPool(): Promise<TestBackendPool> {
  const backendsById = new Map<
    string,
    { server: Promise<DevServer>; database: TemporaryDatabase }
  >();
  const template = await createTemporaryDatabase();
  await seedDatabase(template).catch(async (error: unknown) => {
    await template.drop();
    throw error;
  });

  async function stopBackend(id: string): Promise<void> {
    const backend = backendsById.get(id);
    backendsById.delete(id);
    await backend?.server.then((server) => server.close(), console.error);
    await backend?.database.drop();
  }

  return {
    async startBackend(hasSampleData) {
      const id = randomUUID();
      const database = await createTemporaryDatabase(
        hasSampleData ? template.databaseUrl : undefined,
      );
      const server = openDevDataStore(database.databaseUrl).then(startDevServer);
      backendsById.set(id, { server, database });
      return { id, url: (await server).url, databaseUrl: database.databaseUrl };
    },
    stopBackend,
    async close() {
      await Promise.all([...backendsById.keys()].map(stopBackend)).finally(template.drop);
    },
  };
}
