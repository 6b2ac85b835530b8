import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { ROOT_DIRECTORY, runReleaseCommand } from "./release-command";

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile/dist");

/** The budget for bytecode plus assets. */
export const MAX_ANDROID_MEGABYTES = 9;
/** React Native ships its Linux Hermes compiler for x64 only. */
export const HAS_HERMES_COMPILER = process.platform !== "linux" || process.arch === "x64";

type Platform = "android" | "ios";
type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
};
type PhoneExport = {
  platform: Platform;
  sourceMapPath: string;
  bundleMegabytes: number;
  assetMegabytes: number;
};

function sumMegabytes(exportedPaths: string[]): number {
  const byteCount = [...new Set(exportedPaths)].reduce(
    (sum, exportedPath) => sum + statSync(path.join(EXPORT_DIRECTORY, exportedPath)).size,
    0,
  );
  return byteCount / 1_000_000;
}

/** Each bundle is Hermes bytecode if `HAS_HERMES_COMPILER` is true, and JavaScript otherwise. */
export function exportPhoneBundles(platforms: Platform[]): PhoneExport[] {
  const flags = [
    ...platforms.flatMap((platform) => ["--platform", platform]),
    ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
  ];
  runReleaseCommand("expo", "export", "--output-dir", EXPORT_DIRECTORY, ...flags, "--source-maps");

  const metadataJson = readFileSync(path.join(EXPORT_DIRECTORY, "metadata.json"), "utf8");
  const { fileMetadata } = JSON.parse(metadataJson) as ExportMetadata;
  return platforms.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      sourceMapPath: path.join(EXPORT_DIRECTORY, `${bundle}.map`),
      bundleMegabytes: sumMegabytes([bundle]),
      assetMegabytes: sumMegabytes(assets.map((asset) => asset.path)),
    };
  });
}
