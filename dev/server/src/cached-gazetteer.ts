import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildGazetteerIndex, readPlaces } from "@decivino/backend/gazetteer/build/build-index";
import { createGazetteer, type Gazetteer } from "@decivino/backend/gazetteer/gazetteer";
import {
  readGazetteerIndex,
  writeGazetteerIndex,
  type GazetteerIndex,
} from "@decivino/backend/gazetteer/gazetteer-index";

const ROOT_DIRECTORY = fileURLToPath(new URL("../../..", import.meta.url));
const CACHE_DIRECTORY = join(ROOT_DIRECTORY, "dev/server/.cache/gazetteer");
const SOURCE_DIRECTORY = join(ROOT_DIRECTORY, "apps/backend/src/gazetteer");

function hashInputFiles(): string {
  const inputPaths = [
    // The manifest pins the versions of the data packages.
    join(ROOT_DIRECTORY, "apps/backend/package.json"),
    join(ROOT_DIRECTORY, "packages/common/src/search-text.ts"),
    ...readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
      .filter((relativePath) => /\.(ts|csv)$/.test(relativePath))
      .sort()
      .map((relativePath) => join(SOURCE_DIRECTORY, relativePath)),
  ];
  const hash = createHash("sha256");
  for (const inputPath of inputPaths) hash.update(readFileSync(inputPath));
  return hash.digest("hex").slice(0, 16);
}

/**
 * Returns the path of an index for the current inputs, building it when it is absent. Concurrent
 * processes need no lock: each writes the same content and renames it into place.
 */
export function ensureGazetteerIndex(): string {
  const indexFileName = `${hashInputFiles()}.bin`;
  const indexPath = join(CACHE_DIRECTORY, indexFileName);
  if (existsSync(indexPath)) return indexPath;

  writeGazetteerIndex(indexPath, buildGazetteerIndex(readPlaces()));
  for (const fileName of readdirSync(CACHE_DIRECTORY)) {
    const isStale = fileName.endsWith(".bin") && fileName !== indexFileName;
    if (isStale) rmSync(join(CACHE_DIRECTORY, fileName), { force: true });
  }
  return indexPath;
}

let index: GazetteerIndex | undefined;

export function getCachedGazetteerIndex(): GazetteerIndex {
  index ??= readGazetteerIndex(ensureGazetteerIndex());
  return index;
}

/** Reads the index at the first query. */
export function loadCachedGazetteer(): Gazetteer {
  return createGazetteer(getCachedGazetteerIndex);
}
