import type { PushToken } from "@decivino/validators";
import type { Logger } from "pino";
import { z } from "zod";
import type { PushMessage, PushSender } from "../dependencies";
import type { PushTokenRepository } from "../repositories/push-tokens.repository";

/** Below the job expiry, so that a slow request fails before its job is handed out again. */
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_TOKENS_PER_NOTIFICATION = 500;

/** What APNs and FCM answer for an uninstalled app. Other errors can be a relay's misconfiguration. */
const DEAD_TOKEN_PATTERN = /Unregistered|NotRegistered|Requested entity was not found/i;

const relayResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string() })).nullish(),
});

type RelayOptions = {
  url: string;
  bearerToken?: string;
  /** The iOS bundle identifier. */
  apnsTopic: string;
  timeoutMs?: number;
  pushTokens: PushTokenRepository;
  logger: Logger;
};

type RelayNotification = { tokens: string[] } & Record<string, unknown>;

function buildNotifications(
  pushTokens: PushToken[],
  { title, body, eventId }: PushMessage,
  apnsTopic: string,
): RelayNotification[] {
  // expo-notifications reads a notification's data from the `body` key on both platforms.
  const content = { title, message: body, data: { body: { eventId } } };
  // On Android, a `topic` would broadcast the notification to an FCM topic.
  const fieldsByPlatform = {
    ios: { platform: 1, topic: apnsTopic, sound: "default" },
    android: { platform: 2 },
  };

  const notifications: RelayNotification[] = [];
  for (const [platform, fields] of Object.entries(fieldsByPlatform)) {
    const tokens = pushTokens
      .filter((pushToken) => pushToken.platform === platform)
      .map(({ token }) => token);
    while (tokens.length > 0) {
      notifications.push({
        ...content,
        ...fields,
        tokens: tokens.splice(0, MAX_TOKENS_PER_NOTIFICATION),
      });
    }
  }
  return notifications;
}

/** Sends through a gorush relay, and deletes the tokens that it reports as dead. */
export function createRelayPushSender({
  url,
  bearerToken,
  apnsTopic,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  pushTokens,
  logger,
}: RelayOptions): PushSender {
  async function postNotification(notification: RelayNotification): Promise<void> {
    const response = await fetch(new URL("/api/push", url), {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify({ notifications: [notification] }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const responseText = await response.text();
    if (!response.ok) throw new Error(`the push relay answered with status ${response.status}`);

    const { counts: acceptedCount, logs } = relayResponseSchema.parse(JSON.parse(responseText));
    const failures = logs?.filter(({ type }) => type === "failed-push") ?? [];
    const deadTokens = failures
      .filter(({ error }) => DEAD_TOKEN_PATTERN.test(error))
      .map(({ token }) => token);
    if (deadTokens.length > 0) await pushTokens.deleteTokens(deadTokens);

    // Logged rather than thrown: a retry would notify the rest of the batch a second time.
    const droppedCount = notification.tokens.length - acceptedCount;
    if (droppedCount > 0 || failures.length > deadTokens.length) {
      const providerErrors = [...new Set(failures.map(({ error }) => error))];
      logger.warn(
        { droppedCount, providerErrors },
        "the push relay did not deliver to every token",
      );
    }
  }

  return {
    async send(userIds, message) {
      const recipientTokens = await pushTokens.listByUsers(userIds);
      await Promise.all(
        buildNotifications(recipientTokens, message, apnsTopic).map(postNotification),
      );
    },
  };
}
