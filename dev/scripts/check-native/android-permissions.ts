import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { runReleaseCommand } from "./release-command";

export type ManifestElement = { $: Record<string, string | undefined> };

type AndroidProject = { sourceDir: string };
type ExpoModules = { modules: { projects?: AndroidProject[] }[] };
type ReactNativeModules = {
  dependencies: Record<string, { platforms: { android: AndroidProject } }>;
};

function runAutolinking(subcommand: string): unknown {
  return JSON.parse(
    runReleaseCommand("expo-modules-autolinking", subcommand, "--platform", "android", "--json"),
  );
}

function listLibraryPermissions(): (string | undefined)[] {
  const { modules } = runAutolinking("resolve") as ExpoModules;
  const { dependencies } = runAutolinking("react-native-config") as ReactNativeModules;
  const projects = [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name);
}

/** Merges the permissions as Gradle does: the app's and its linked libraries', less the blocked ones. */
export function mergeAndroidPermissions(
  appPermissions: ManifestElement[],
): Set<string | undefined> {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of appPermissions) {
    if (attributes["tools:node"] === "remove") names.delete(attributes["android:name"]);
    else names.add(attributes["android:name"]);
  }
  return names;
}
