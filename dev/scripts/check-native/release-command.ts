import { execFileSync } from "node:child_process";
import { devNull } from "node:os";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../../..");
export const BACKEND_HOST = "decivino.example";

/** Sample values for the required settings, and the default (an empty value) for the others. */
const RELEASE_ENVIRONMENT = {
  NODE_ENV: "production",
  EXPO_PUBLIC_BACKEND_URL: `https://${BACKEND_HOST}`,
  GOOGLE_MAPS_API_KEY: "sample-maps-key",
  GOOGLE_SERVICES_FILE: devNull,
  APP_ID: "",
  BUILD_NUMBER: "",
  SENTRY_DSN: "",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
};

/** Runs an installed tool in apps/mobile as a release build would, and returns its standard output. */
export function runReleaseCommand(...command: string[]): string {
  return execFileSync("npx", ["--no", "--", ...command], {
    cwd: path.join(ROOT_DIRECTORY, "apps/mobile"),
    env: { ...process.env, ...RELEASE_ENVIRONMENT },
    stdio: ["ignore", "pipe", "inherit"],
    encoding: "utf8",
  });
}
