// Serves the exported preview to the browser tests and starts an isolated backend for each test.
import path from "node:path";
import { ensureGazetteerIndex } from "@decivino/dev-server/cached-gazetteer";
import { exitIfDatabaseUnreachable } from "@decivino/dev-server/dev-data-store";
import { createTestBackendPool } from "@decivino/dev-server/test-backends";
import { startTestHost } from "@decivino/dev-server/test-host";
import { PREVIEW_DIRECTORY, spawnExpo } from "./expo-cli";
import { waitForShutdownSignal } from "./shutdown-signal";

const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");

const shutdownSignal = waitForShutdownSignal();

/** Returns the directory to serve, or `undefined` when PREVIEW_URL names a running Metro. */
async function prepareExport(): Promise<string | undefined> {
  if (process.env.PREVIEW_URL) return undefined;
  if (process.env.REUSE_PREVIEW_EXPORT) return EXPORT_DIRECTORY;

  const expo = spawnExpo(PREVIEW_DIRECTORY, ["export", "--platform", "web", "--no-minify"]);
  void shutdownSignal.then(expo.stop);
  const exitCode = await expo.exitCode;
  if (exitCode !== 0) throw new Error(`expo export ended with exit code ${exitCode}`);
  return EXPORT_DIRECTORY;
}

const backendPool = await createTestBackendPool().catch(exitIfDatabaseUnreachable);
try {
  ensureGazetteerIndex();
  const host = await startTestHost(backendPool, await prepareExport());
  console.log(`Test host: ${host.url}`);
  await shutdownSignal;
  await host.close();
} finally {
  await backendPool.close();
}
