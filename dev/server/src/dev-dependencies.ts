import { join } from "node:path";
import type { DataStore } from "@decivino/backend/data-store/data-store";
import { systemClock, type BackendDependencies } from "@decivino/backend/dependencies";
import { loadCachedGazetteer } from "./cached-gazetteer";
import { logger } from "./dev-data-store";
import { createRecordingMailSender, type RecordingMailSender } from "./fakes/recording-mail-sender";
import { createRecordingPushSender, type RecordingPushSender } from "./fakes/recording-push-sender";

export type DevDependencies = BackendDependencies & {
  mailSender: RecordingMailSender;
  pushSender: RecordingPushSender;
};

export function createDevDependencies(dataStore: DataStore, publicUrl: string): DevDependencies {
  return {
    dataStore,
    logger,
    clock: systemClock,
    gazetteer: loadCachedGazetteer(),
    mailSender: createRecordingMailSender(({ to, subject, signInCode }) =>
      console.log(
        signInCode ? `Sign-in code for ${to}: ${signInCode}` : `Mail to ${to}: ${subject}`,
      ),
    ),
    pushSender: createRecordingPushSender(),
    config: {
      publicUrl,
      authSecret: "development-only-sign-in-code-key",
      contactEmail: "hello@decivino.test",
      trustedProxyCount: 0,
      consoleDirectory: join(import.meta.dirname, "../../../apps/web/dist"),
    },
  };
}
