import { createBackendClient, createHttpTransport } from "@decivino/common";
import { spawnBackend, type LogEntry } from "@decivino/dev-server/production/backend-process";

export function spawnTestBackend(environment: Record<string, string>, commandPrefix?: string[]) {
  const logEntries: LogEntry[] = [];
  const backend = spawnBackend({
    environment,
    commandPrefix,
    onLogEntry: (entry) => logEntries.push(entry),
  });
  let url = "";

  return {
    ...backend,
    logEntries,
    async waitUntilListening() {
      url = await backend.waitUntilListening();
    },
    getUrl: () => url,
    listLogEntries: (message: string) => logEntries.filter(({ msg }) => msg === message),
    /** The app's own client, so a request that takes more than 10 s fails with a timeout. */
    createClient: (token?: string) =>
      createBackendClient(createHttpTransport({ baseUrl: url, fetch, getToken: () => token })),
  };
}

export type BackendProcess = ReturnType<typeof spawnTestBackend>;
