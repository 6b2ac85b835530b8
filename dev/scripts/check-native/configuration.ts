import { NOTIFICATION_CHANNEL_ID, PALETTE } from "@decivino/common";
import { LANGUAGES } from "@decivino/validators";
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";
import { mergeAndroidPermissions, type ManifestElement } from "./android-permissions";
import { BACKEND_HOST, ROOT_DIRECTORY, runReleaseCommand } from "./release-command";

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "READ_CALENDAR",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WRITE_CALENDAR",
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  "NSCalendarsUsageDescription",
  "NSCalendarsWriteOnlyAccessUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
  "NSRemindersFullAccessUsageDescription",
  "NSRemindersUsageDescription",
];

type IntentFilter = Partial<ManifestElement> & { data?: ManifestElement[] };
type Application = ManifestElement & {
  activity: [{ "intent-filter": IntentFilter[] }];
  "meta-data": ManifestElement[];
};
type ColorResources = { resources: { color: (ManifestElement & { _: string })[] } };

type AndroidFiles = {
  manifest: { manifest: { "uses-permission": ManifestElement[]; application: [Application] } };
  colors: ColorResources;
  colorsNight: ColorResources;
};
type IosFiles = Record<"infoPlist" | "entitlements", Record<string, unknown>>;

/** The output of `expo config --type introspect`: the native files after every config plugin ran. */
type Introspection = {
  locales: Record<string, string>;
  _internal: { modResults: { android: AndroidFiles; ios: IosFiles } };
};

/** Wrapping both values puts `label` in the assertion's diff. */
function assertSetting(label: string, actual: unknown, expected: unknown): void {
  assert.deepEqual({ [label]: actual }, { [label]: expected });
  console.log(`ok  ${label}`);
}

function checkAndroidManifest({ manifest: { manifest } }: AndroidFiles): void {
  const [application] = manifest.application;
  const permissions = mergeAndroidPermissions(manifest["uses-permission"]);
  assertSetting("Android permissions", permissions, new Set(EXPECTED_ANDROID_PERMISSIONS));
  assertSetting("Android allowBackup", application.$["android:allowBackup"], "false");

  const metadata = new Map(
    application["meta-data"].map(({ $ }) => [$["android:name"], $["android:value"]]),
  );
  assertSetting(
    "Android maps key",
    metadata.get("com.google.android.geo.API_KEY"),
    "sample-maps-key",
  );
  assertSetting(
    "Android notification channel",
    metadata.get("com.google.firebase.messaging.default_notification_channel_id"),
    NOTIFICATION_CHANNEL_ID,
  );

  const links = application.activity[0]["intent-filter"].flatMap((filter) =>
    (filter.data ?? []).map(({ $ }) => ({
      pattern: `${$["android:scheme"]}://${$["android:host"] ?? ""}${$["android:pathPattern"] ?? ""}`,
      isVerified: filter.$?.["android:autoVerify"] === "true",
    })),
  );
  const idPattern = randomUUID().replace(/\w/g, ".");
  assertSetting("Android links", links, [
    { pattern: "decivino://", isVerified: false },
    ...["venue", "wine", "event"].map((resource) => ({
      pattern: `https://${BACKEND_HOST}/${resource}/${idPattern}`,
      isVerified: true,
    })),
  ]);
}

function checkBrandColors({ colors, colorsNight }: AndroidFiles): void {
  const { light, dark } = PALETTE;
  assertSetting(
    "Icon and splash colours",
    [colors, colorsNight].map(({ resources }) => new Set(resources.color.map((color) => color._))),
    [new Set([light.primary, light.background]), new Set([dark.background])],
  );
}

function checkIosFiles({ infoPlist, entitlements }: IosFiles): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assertSetting("iOS permissions", usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assertSetting("iOS scene life cycle", infoPlist.UIApplicationSceneManifest, {
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [
        {
          UISceneConfigurationName: "Default Configuration",
          UISceneDelegateClassName: "EXExpoAppSceneDelegate",
        },
      ],
    },
  });
  assertSetting("iOS background modes", infoPlist.UIBackgroundModes, undefined);
  assertSetting("iOS URL schemes", infoPlist.CFBundleURLTypes, [
    { CFBundleURLSchemes: ["decivino", "app.decivino"] },
  ]);
  assertSetting("iOS entitlements", entitlements, {
    // Xcode changes it to "production" when it signs an archive for distribution.
    "aps-environment": "development",
    "com.apple.developer.associated-domains": [`applinks:${BACKEND_HOST}`],
  });
}

function checkPermissionTexts(localePaths: Introspection["locales"]): void {
  assertSetting("iOS languages", new Set(Object.keys(localePaths)), new Set(LANGUAGES));
  const texts = Object.entries(localePaths).flatMap(([language, localePath]) => {
    const json = readFileSync(path.join(ROOT_DIRECTORY, "apps/mobile", localePath), "utf8");
    const { ios } = JSON.parse(json) as { ios: Record<string, string> };
    assertSetting(
      `iOS permission texts (${language})`,
      Object.keys(ios).sort(),
      EXPECTED_IOS_USAGE_KEYS,
    );
    return [...new Set(Object.values(ios))];
  });
  assertSetting("iOS permission texts differ between languages", texts, [...new Set(texts)]);
  // Expo writes each text into InfoPlist.strings without escaping it.
  const invalidTexts = texts.filter((text) => !/^[^"\\]+$/.test(text));
  assertSetting("iOS permission texts need no escaping", invalidTexts, []);
}

export function checkNativeConfiguration(): void {
  const output = runReleaseCommand("expo", "config", "--type", "introspect", "--json");
  const introspection = JSON.parse(output) as Introspection;
  const { android, ios } = introspection._internal.modResults;
  checkAndroidManifest(android);
  checkBrandColors(android);
  checkIosFiles(ios);
  checkPermissionTexts(introspection.locales);
}
