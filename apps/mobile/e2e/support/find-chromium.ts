import { existsSync } from "node:fs";
import path from "node:path";

/** The headless shell needs about half the CPU time of the full browser. */
const EXECUTABLE_NAMES = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = configuredPath
    ? [configuredPath]
    : directories.flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (executablePath) return executablePath;

  const cause = configuredPath
    ? `CHROMIUM_PATH (${configuredPath}) does not exist`
    : `PATH has none of ${EXECUTABLE_NAMES.join(", ")}`;
  throw new Error(
    `The browser tests need Chromium, but ${cause}. Install it (on Debian: apt-get install chromium), or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
  );
}
