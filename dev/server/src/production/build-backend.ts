import { execFileSync } from "node:child_process";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { GAZETTEER_FILE_NAME } from "@decivino/backend/gazetteer/gazetteer-index";
import { ensureGazetteerIndex } from "../cached-gazetteer";

const BACKEND_DIRECTORY = join(import.meta.dirname, "../../../../apps/backend");
export const BUILD_DIRECTORY = join(BACKEND_DIRECTORY, ".cache/build");

/** Equivalent to `npm run build`, but reuses the cached gazetteer and leaves `dist/` unchanged. */
export function buildBackend(): void {
  execFileSync("npx", ["tsup", "--out-dir", BUILD_DIRECTORY], { cwd: BACKEND_DIRECTORY });
  copyFileSync(ensureGazetteerIndex(), join(BUILD_DIRECTORY, GAZETTEER_FILE_NAME));
}
