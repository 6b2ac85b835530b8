import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { afterAll, expect, it } from "vitest";
import { createTestBackend } from "../support/test-backend";

const parentDirectory = mkdtempSync(join(tmpdir(), "decivino-console-"));
const consoleDirectory = join(parentDirectory, "dist");
mkdirSync(join(consoleDirectory, "_expo"), { recursive: true });
for (const fileName of ["index.html", "_expo/index-1.js", "_expo/index-1.js.br", "../outside.js"])
  writeFileSync(join(consoleDirectory, fileName), fileName);
afterAll(() => rmSync(parentDirectory, { recursive: true }));

const dataStore = createMemoryDataStore();
const config = { ...createTestBackend(dataStore).dependencies.config, consoleDirectory };
const { sendRequest } = createTestBackend(dataStore, { config }).guest;

it.for(["/console", "/console/", "/console/operator/1/wines?q=100%25"])(
  "answers %s with the document, which cannot be framed or indexed",
  async (path) => {
    const response = await sendRequest(path);

    expect(await response.text()).toBe("index.html");
    expect(Object.fromEntries(response.headers)).toMatchObject({
      "cache-control": "no-cache",
      "content-security-policy": expect.stringMatching(
        /script-src 'self';.*frame-ancestors 'none'/,
      ),
      "x-content-type-options": "nosniff",
      "x-robots-tag": "noindex",
    });
  },
);

it.for([
  ["gzip, br", "_expo/index-1.js.br", "br"],
  ["identity", "_expo/index-1.js", null],
] as const)("answers Accept-Encoding %j with %s", async ([header, fileName, expectedEncoding]) => {
  const response = await sendRequest("/console/_expo/index-1.js", {
    headers: { "Accept-Encoding": header },
  });

  expect(await response.text()).toBe(fileName);
  expect(response.headers.get("Content-Encoding")).toBe(expectedEncoding);
  expect(response.headers.get("Cache-Control")).toContain("immutable");
});

it.for(["/console/_expo/index-0.js", "/console/_expo/..%2F..%2Foutside.js", "/consoles"])(
  "answers %s with an uncached 404",
  async (path) => {
    const response = await sendRequest(path);

    expect(response.status).toBe(404);
    expect(response.headers.get("Cache-Control")).toBe("no-store");
  },
);
