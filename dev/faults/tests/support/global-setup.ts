import { execFileSync } from "node:child_process";
import { copyFileSync } from "node:fs";
import { join } from "node:path";
import { GAZETTEER_FILE_NAME } from "@decivino/backend/gazetteer/gazetteer-index";
import { ensureGazetteerIndex } from "@decivino/dev-server/cached-gazetteer";
import { BACKEND_DIRECTORY, BUILD_DIRECTORY } from "./build-paths";

/** Equivalent to `npm run build`, but reuses the cached gazetteer and leaves `dist/` unchanged. */
export default function buildBackend() {
  execFileSync("npx", ["tsup", "--out-dir", BUILD_DIRECTORY], { cwd: BACKEND_DIRECTORY });
  copyFileSync(ensureGazetteerIndex(), join(BUILD_DIRECTORY, GAZETTEER_FILE_NAME));
}
