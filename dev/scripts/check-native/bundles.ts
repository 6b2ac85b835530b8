import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY, runReleaseCommand } from "./release-command";

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile/dist");
const BACKEND_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/backend/dist");
const ANDROID_TARGET_BYTES = 10_000_000;
/** React Native ships its Linux Hermes compiler for x64 only. */
const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

type ExportedFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<"android" | "ios", ExportedFiles> };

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

function sumFileSizes(exportedPaths: string[]): number {
  return [...new Set(exportedPaths)].reduce(
    (sum, exportedPath) => sum + statSync(path.join(EXPORT_DIRECTORY, exportedPath)).size,
    0,
  );
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printAndroidSize({ bundle, assets }: ExportedFiles): void {
  const bytecodeBytes = sumFileSizes([bundle]);
  const assetBytes = sumFileSizes(assets.map((asset) => asset.path));
  const totalBytes = bytecodeBytes + assetBytes;
  console.log(
    `Android: ${formatMegabytes(bytecodeBytes)} bytecode + ${formatMegabytes(assetBytes)} assets = ${formatMegabytes(totalBytes)}`,
    `(target ${formatMegabytes(ANDROID_TARGET_BYTES)}: ${totalBytes <= ANDROID_TARGET_BYTES ? "met" : "missed"})`,
  );
}

export function checkPhoneBundles(): void {
  console.log("Exporting the Android and iOS bundles");
  const bytecodeFlags = HAS_HERMES_COMPILER ? [] : ["--no-bytecode"];
  runReleaseCommand(
    "expo",
    "export",
    "--output-dir",
    EXPORT_DIRECTORY,
    ...bytecodeFlags,
    "--source-maps",
  );

  const metadataJson = readFileSync(path.join(EXPORT_DIRECTORY, "metadata.json"), "utf8");
  const { android, ios } = (JSON.parse(metadataJson) as ExportMetadata).fileMetadata;
  for (const [platform, { bundle }] of Object.entries({ Android: android, iOS: ios })) {
    const sources = listSources(path.join(EXPORT_DIRECTORY, `${bundle}.map`), ROOT_DIRECTORY);
    assertProductionSources(`${platform} bundle`, sources, "apps/mobile/index.ts");
  }

  if (HAS_HERMES_COMPILER) printAndroidSize(android);
  else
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
