import { BackendError } from "@decivino/common";
import * as Sentry from "@sentry/react-native";
import { Platform } from "react-native";
import type { CrashReporter } from "../device-services";
import type { BuildSettings } from "./build-settings";

/**
 * No pattern can recognise a note or a search text, so the whole message is omitted. So are function
 * names, because a line of a message can parse as a stack frame; the source map restores them.
 */
function redactException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  const frames = stacktrace?.frames
    ?.filter((frame) => frame.colno !== undefined)
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
  return { type, mechanism, stacktrace: { frames } };
}

/** Copies an allowlist of fields, so that nothing a later SDK version collects is sent unreviewed. */
function redactEvent(event: Sentry.ErrorEvent, error: unknown): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk, debug_meta } =
    event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    debug_meta,
    exception: { values: event.exception?.values?.map(redactException) },
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    tags:
      error instanceof BackendError
        ? { kind: error.kind, status: error.status, code: error.code }
        : {},
  };
}

export function createCrashReporter({
  sentryDsn,
  release,
}: Pick<BuildSettings, "sentryDsn" | "release">): CrashReporter {
  if (!sentryDsn) return { reportError: () => undefined };

  Sentry.init({
    dsn: sentryDsn,
    release,
    // The native SDK bypasses `beforeSend` and stores unsent reports on the device.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      // Replaces every frame's file name with that of the bundle.
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: (event, hint) => redactEvent(event, hint.originalException),
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
