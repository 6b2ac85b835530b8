// Serves the exported preview to the browser tests and starts an isolated backend for each test.
import { ensureGazetteerIndex } from "@decivino/dev-server/cached-gazetteer";
import { exitIfDatabaseUnreachable } from "@decivino/dev-server/dev-data-store";
import { createTestBackendPool } from "@decivino/dev-server/test-backends";
import { startTestHost } from "@decivino/dev-server/test-host";
import { exportPreview } from "./export-preview";
import { waitForShutdownSignal } from "./shutdown-signal";

const shutdownSignal = waitForShutdownSignal();

const backendPool = await createTestBackendPool().catch(exitIfDatabaseUnreachable);
try {
  ensureGazetteerIndex();
  // The layout check uses no browser, and PREVIEW_URL names a running Metro.
  const needsExport = !process.argv.includes("--backends-only") && !process.env.PREVIEW_URL;
  const exportDirectory = needsExport
    ? await exportPreview("--no-minify", "--source-maps", "--max-workers=2")
    : undefined;
  const host = await startTestHost(backendPool, exportDirectory);
  console.log(`Test host: ${host.url}`);
  await shutdownSignal;
  await host.close();
} finally {
  await backendPool.close();
}
