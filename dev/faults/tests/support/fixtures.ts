import { startMailServer } from "@decivino/dev-server/production/mail-server";
import { startPushRelay } from "@decivino/dev-server/production/push-relay";
import { createTemporaryDatabase } from "@decivino/dev-server/temporary-database";
import { test } from "vitest";
import { spawnTestBackend, type BackendProcess } from "./backend-process";
import { startTcpProxy } from "./tcp-proxy";
import { openTestData, type TestData } from "./test-data";

const DEFAULT_POSTGRES_PORT = 5432;

/** An empty database, a mail server and a push relay, each behind its own proxy. */
async function startDeployment() {
  const { databaseUrl, drop: dropDatabase } = await createTemporaryDatabase();
  const mailServer = await startMailServer();
  const relay = await startPushRelay();
  const databaseProxy = await startTcpProxy(databaseUrl, DEFAULT_POSTGRES_PORT);
  const mailProxy = await startTcpProxy(mailServer.url);
  const relayProxy = await startTcpProxy(relay.url);
  const services = { databaseProxy, mailProxy, relayProxy, mailServer, relay };
  const backends: BackendProcess[] = [];
  const environment = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: mailProxy.url,
    PUSH_RELAY_URL: relayProxy.url,
  };

  return {
    ...services,
    databaseUrl,
    async startBackend(commandPrefix?: string[]) {
      const backend = spawnTestBackend(environment, commandPrefix);
      backends.push(backend);
      await backend.waitUntilListening();
      return backend;
    },
    async close() {
      await Promise.all(backends.map((backend) => backend.sendSignal("SIGKILL")));
      await Promise.all(Object.values(services).map((service) => service.close()));
      await dropDatabase();
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof startDeployment>>;

export const it = test.extend<{ deployment: Deployment; data: TestData; backend: BackendProcess }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  async deployment({}, provide) {
    const deployment = await startDeployment();
    await provide(deployment);
    await deployment.close();
  },
  async data({ deployment }, provide) {
    const data = await openTestData(deployment.databaseUrl);
    await provide(data);
    await data.close();
  },
  backend: async ({ deployment }, provide) => provide(await deployment.startBackend()),
});
