import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { expect, it } from "vitest";
import type { PhoneAppConfig } from "../../dependencies";
import { parseEnvironment, serverEnvironmentSchema } from "../../environment";
import { createTestBackend } from "../support/test-backend";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";
const FINGERPRINT = Array(32).fill("A1").join(":");

function sendRequest(path: string, settings?: Partial<PhoneAppConfig>) {
  const { dependencies, guest } = createTestBackend(createMemoryDataStore());
  dependencies.config.phoneApp = { id: "app.decivino", ...settings };
  return guest.sendRequest(path);
}

it("associates only the venue, wine and event paths with the iOS app", async () => {
  const response = await sendRequest(APPLE_PATH, { appleTeamId: "ABCDE12345" });
  const idPattern = crypto.randomUUID().replace(/\w/g, "?");

  expect(response.headers.get("Content-Type")).toBe("application/json");
  expect((await response.json()).applinks.details).toEqual([
    {
      appIDs: ["ABCDE12345.app.decivino"],
      components: [
        { "/": `/venue/${idPattern}` },
        { "/": `/wine/${idPattern}` },
        { "/": `/event/${idPattern}` },
      ],
    },
  ]);
});

it("delegates links to the Android app with the configured certificate", async () => {
  const response = await sendRequest(ANDROID_PATH, {
    androidCertificateFingerprints: [FINGERPRINT],
  });

  expect(await response.json()).toEqual([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: "app.decivino",
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

it.for([APPLE_PATH, ANDROID_PATH])("answers %s with 404 until it is configured", async (path) => {
  expect((await sendRequest(path)).status).toBe(404);
});

it("links only to the stores that are configured", async () => {
  const html = await (await sendRequest("/", { playStoreUrl: "https://store.example/app" })).text();

  expect(html).toContain('href="https://store.example/app">Google Play<');
  expect(html).not.toContain("App Store");
});

it("normalizes a list of fingerprints and refuses a SHA-1 fingerprint", () => {
  const name = "ANDROID_CERTIFICATE_FINGERPRINTS";
  const parseValue = (value: string) =>
    parseEnvironment(serverEnvironmentSchema.pick({ [name]: true }), { [name]: value })[name];

  expect(parseValue(`${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`)).toEqual([
    FINGERPRINT,
    FINGERPRINT,
  ]);
  expect(() => parseValue(Array(20).fill("A1").join(":"))).toThrow(
    `${name}: must be comma-separated SHA-256`,
  );
});
