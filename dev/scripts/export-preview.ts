import path from "node:path";
import { PREVIEW_DIRECTORY, spawnExpo } from "./expo-cli";
import { waitForShutdownSignal } from "./shutdown-signal";

const EXPORT_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");

/** Returns the directory of the preview's production build. REUSE_PREVIEW_EXPORT skips the export. */
export async function exportPreview(...flags: string[]): Promise<string> {
  if (process.env.REUSE_PREVIEW_EXPORT) return EXPORT_DIRECTORY;

  const expo = spawnExpo(PREVIEW_DIRECTORY, ["export", "--platform", "web", ...flags]);
  void waitForShutdownSignal().then(expo.stop);
  const exitCode = await expo.exitCode;
  if (exitCode !== 0) throw new Error(`expo export ended with exit code ${exitCode}`);
  return EXPORT_DIRECTORY;
}
