import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Keeps Expo CLI from contacting Expo's services and from downloading its desktop debugger. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, "../../apps/mobile");
export const PREVIEW_DIRECTORY = path.resolve(import.meta.dirname, "../preview");

/** `exitCode` resolves with `null` when a signal ended the process. */
type ExpoProcess = { exitCode: Promise<number | null>; stop: () => void };

/** Runs Expo CLI without a shell or `npx` in between, so that `stop` reaches it. */
export function spawnExpo(
  projectDirectory: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): ExpoProcess {
  const childProcess = spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ["ignore", "inherit", "inherit"],
  });
  return {
    exitCode: once(childProcess, "exit").then(() => childProcess.exitCode),
    stop: () => childProcess.kill(),
  };
}
