import type { Language } from "@decivino/validators";
import type { Logger } from "pino";
import type { DataStore } from "./data-store/data-store";
import type { Gazetteer } from "./gazetteer/gazetteer";

export type Clock = { now: () => Date };

export const systemClock: Clock = { now: () => new Date() };

export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers?: Record<string, string>;
};
export type MailSender = {
  /**
   * Rejects with `email_undeliverable` for an unknown mailbox. A request passes `onLateFailure`:
   * the call then settles within seconds, and resolves if a slow server is still receiving mail.
   */
  send: (message: MailMessage, onLateFailure?: (error: unknown) => unknown) => Promise<void>;
};

/** Goes to those devices of the users whose language is `language`. */
export type PushMessage = { title: string; body: string; eventId: string; language: Language };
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
  /** The build of `apps/web`. */
  consoleDirectory?: string;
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
