// Starts the development server and Metro, for the browser preview or (--phone) a development build.
import { exec } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { exitIfDatabaseUnreachable, openDevDataStore } from "@decivino/dev-server/dev-data-store";
import { startDevServer } from "@decivino/dev-server/dev-server";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { seedSampleData } from "@decivino/dev-server/seed/seed-sample-data";
import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import { getDatabaseUrl } from "@decivino/dev-server/temporary-database";
import { systemClock } from "@decivino/backend/dependencies";
import getPort from "get-port";
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, spawnExpo } from "./expo-cli";
import { waitForShutdownSignal } from "./shutdown-signal";

const DEFAULT_BACKEND_PORT = 8080;

function findLocalNetworkAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === "IPv4" && !candidate.internal);
  if (!networkInterface)
    throw new Error("--phone found no IPv4 network: connect to the phone's network or pass --host");
  return networkInterface.address;
}

const { values: options } = parseArgs({
  options: { memory: { type: "boolean" }, phone: { type: "boolean" }, host: { type: "string" } },
});
const host = options.phone ? (options.host ?? findLocalNetworkAddress()) : undefined;

console.log("Preparing the sample data and the gazetteer…");
const dataStore = options.memory
  ? createMemoryDataStore()
  : await openDevDataStore(getDatabaseUrl()).catch(exitIfDatabaseUnreachable);
await seedSampleData({ dataStore, clock: systemClock });
const port = await getPort({ port: DEFAULT_BACKEND_PORT });
const metroPort = await getPort({ port: port + 1 });
const metroUrl = `http://${host ?? "localhost"}:${metroPort}`;
const server = await startDevServer(dataStore, {
  host,
  port,
  previewUrl: options.phone ? undefined : metroUrl,
});

const metro = spawnExpo(
  options.phone ? MOBILE_DIRECTORY : PREVIEW_DIRECTORY,
  ["start", "--port", String(metroPort), options.phone ? "--dev-client" : "--localhost"],
  { EXPO_PUBLIC_BACKEND_URL: server.url },
);
void waitForShutdownSignal().then(metro.stop);
exec("npm run build --workspace @decivino/web", (error) =>
  console.log(error?.message ?? `The console is built: ${server.url}/console`),
);

console.log(`
  ${options.phone ? "Metro:  " : "Preview:"}      ${metroUrl}
  Backend:      ${server.url} (${options.memory ? "in memory" : "PostgreSQL"})
  Console:      ${server.url}/console (once its build ends)
  Test logins:  ${Object.values(TEST_LOGINS).join(", ")}

  Sign-in codes are printed here. Ctrl-C stops everything.
`);

process.exitCode = (await metro.exitCode) ?? 0;
await server.close();
