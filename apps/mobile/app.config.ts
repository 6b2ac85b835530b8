import type { ExpoConfig } from "expo/config";
import { z } from "zod";
import { ios as permissionTexts } from "./locales/en.json";
import { version } from "./package.json";
import type { BuildSettings } from "./src/device/native/build-settings";

// Expo compiles this file alone, so it cannot import these values; check:native compares them.
const COLORS = { primary: "#7A1F3D", lightBackground: "#FAF6F0", darkBackground: "#181214" };
const NOTIFICATION_CHANNEL_ID = "venue-events";
/** Android's pattern for a UUID. A path prefix would also capture printable pages and downloads. */
const ID_PATTERN = "........-....-....-....-............";

function createOriginSchema(protocol: RegExp, error: string): z.ZodType<string> {
  return z
    .url({ protocol, error, abort: true })
    .refine((url) => new URL(url).pathname === "/", error)
    .transform((url) => new URL(url).origin);
}

const environmentSchema = z.object({
  EXPO_PUBLIC_BACKEND_URL: createOriginSchema(/^https?$/, "must be an HTTP(S) origin").optional(),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  GOOGLE_SERVICES_FILE: z.string().optional(),
  SENTRY_DSN: z.url().optional(),
  APP_ID: z.string().default("app.decivino"),
  BUILD_NUMBER: z.coerce.number().int().positive().default(1),
});

const releaseEnvironmentSchema = environmentSchema.extend({
  EXPO_PUBLIC_BACKEND_URL: createOriginSchema(
    /^https$/,
    "must be an HTTPS origin in a release build",
  ),
  GOOGLE_MAPS_API_KEY: z.string("is required in a release build"),
  GOOGLE_SERVICES_FILE: z.string("is required in a release build"),
});

type Environment = z.output<typeof environmentSchema>;

function readEnvironment(): Environment {
  // Expo CLI sets NODE_ENV to production whenever it bundles for a release.
  const schema =
    process.env.NODE_ENV === "production" ? releaseEnvironmentSchema : environmentSchema;
  const nonEmptyVariables = Object.entries(process.env).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(nonEmptyVariables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(`Invalid build environment (see docs/release.md)\n${problems.join("\n")}`);
}

function listPlugins(environment: Environment): ExpoConfig["plugins"] {
  return [
    "expo-router",
    // Without the scene life cycle, a build with the iOS 27 SDK crashes at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    "expo-font",
    "expo-image",
    ["expo-localization", { supportedLocales: ["en", "cs", "pl"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 180,
        backgroundColor: COLORS.lightBackground,
        dark: { image: "./assets/splash-dark.png", backgroundColor: COLORS.darkBackground },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown, but the App Store requires the text because the library links Core Motion.
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    [
      "expo-calendar",
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: permissionTexts.NSCalendarsWriteOnlyAccessUsageDescription,
        calendarPermission: permissionTexts.NSCalendarsUsageDescription,
        // Never shown, but the library links the reminders API.
        remindersPermission: permissionTexts.NSRemindersUsageDescription,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: COLORS.primary,
        defaultChannel: NOTIFICATION_CHANNEL_ID,
      },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    ...(environment.SENTRY_DSN ? ["@sentry/react-native/expo"] : []),
  ];
}

export default function createAppConfig(): ExpoConfig {
  const environment = readEnvironment();
  const { APP_ID, BUILD_NUMBER, EXPO_PUBLIC_BACKEND_URL: backendUrl, SENTRY_DSN } = environment;
  // Both platforms verify link ownership over HTTPS only.
  const linkHosts = backendUrl?.startsWith("https:") ? [new URL(backendUrl).hostname] : [];

  return {
    name: "Decivino",
    slug: "decivino",
    scheme: "decivino",
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: COLORS.primary,
    locales: { en: "./locales/en.json", cs: "./locales/cs.json", pl: "./locales/pl.json" },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // A backup would copy the session token off the device.
      allowBackup: false,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: COLORS.primary,
      },
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
      intentFilters: linkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: ["venue", "wine", "event"].map((resource) => ({
          scheme: "https",
          host,
          pathPattern: `/${resource}/${ID_PATTERN}`,
        })),
      })),
    },
    plugins: listPlugins(environment),
    experiments: { reactCompiler: true, typedRoutes: false },
    extra: {
      backendUrl,
      hasAndroidMapsKey: environment.GOOGLE_MAPS_API_KEY !== undefined,
      release: `${APP_ID}@${version}+${BUILD_NUMBER}`,
      sentryDsn: SENTRY_DSN,
    } satisfies Partial<BuildSettings>,
  };
}
