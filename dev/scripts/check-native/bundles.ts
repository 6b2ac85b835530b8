import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { exportPhoneBundles, HAS_HERMES_COMPILER, MAX_ANDROID_MEGABYTES } from "./phone-export";
import { ROOT_DIRECTORY } from "./release-command";

const BACKEND_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/backend/dist");

/** Returns the paths of the modules in a source map, relative to the repository root. */
function listSources(sourceMapPath: string, baseDirectory: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  return sources.map((source) => path.relative(ROOT_DIRECTORY, path.join(baseDirectory, source)));
}

function assertProductionSources(label: string, sources: string[], entryPath: string): void {
  // Finding the entry point shows that the paths resolve, so the search for dev/ can match.
  assert.ok(sources.includes(path.normalize(entryPath)), `${label} does not contain ${entryPath}`);
  const developmentSources = sources.filter((source) => source.startsWith(`dev${path.sep}`));
  assert.ok(developmentSources.length === 0, `${label} contains ${developmentSources.join(", ")}`);
  console.log(`ok  ${label}: ${sources.length} modules, none from dev/`);
}

function assertAndroidBudget(megabytes: number): void {
  const description = `android bytecode and assets: ${megabytes.toFixed(2)} MB of ${MAX_ANDROID_MEGABYTES} MB`;
  assert.ok(megabytes <= MAX_ANDROID_MEGABYTES, description);
  console.log(`ok  ${description}`);
}

export function checkPhoneBundles(): void {
  console.log("Exporting the Android and iOS bundles");
  for (const phoneExport of exportPhoneBundles(["android", "ios"])) {
    const { platform, sourceMapPath, bundleMegabytes, assetMegabytes } = phoneExport;
    const sources = listSources(sourceMapPath, ROOT_DIRECTORY);
    assertProductionSources(`${platform} bundle`, sources, "apps/mobile/index.ts");
    if (platform === "android" && HAS_HERMES_COMPILER)
      assertAndroidBudget(bundleMegabytes + assetMegabytes);
  }
  if (!HAS_HERMES_COMPILER)
    console.log(
      `Bytecode was not compiled or measured: Hermes has no compiler for linux-${process.arch}`,
    );
}

export function checkBackendBuild(): void {
  execFileSync("npm", ["run", "build"], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const sources = readdirSync(BACKEND_OUTPUT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".js"))
    .flatMap((fileName) =>
      listSources(path.join(BACKEND_OUTPUT_DIRECTORY, `${fileName}.map`), BACKEND_OUTPUT_DIRECTORY),
    );
  assertProductionSources("Backend build", sources, "apps/backend/src/index.ts");
}
