import type { Logger } from "pino";
import type { DataStore } from "./data-store/data-store";
import type { Gazetteer } from "./gazetteer/gazetteer";

export type Clock = { now: () => Date };

export const systemClock: Clock = { now: () => new Date() };

export type MailMessage = { to: string; subject: string; text: string; html: string };
export type MailSender = { send: (message: MailMessage) => Promise<void> };

export type PushMessage = { title: string; body: string; eventId: string };
export type PushSender = { send: (userIds: string[], message: PushMessage) => Promise<void> };

/** Identifies the published phone app. A link or file is omitted while its setting is absent. */
export type PhoneAppConfig = {
  id: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
  appStoreUrl?: string;
  playStoreUrl?: string;
};

export type BackendConfig = {
  /** The origin in links, without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  contactEmail: string;
  trustedProxyCount: number;
  phoneApp?: PhoneAppConfig;
};

/** What most controllers need, and all that a command has. */
export type StoreDependencies = { dataStore: DataStore; clock: Clock };

/** An entry point chooses each implementation. */
export type BackendDependencies = StoreDependencies & {
  config: BackendConfig;
  gazetteer: Gazetteer;
  logger: Logger;
  mailSender: MailSender;
  pushSender: PushSender;
};
