import { NOTIFICATION_CHANNEL_ID } from "@decivino/common";
import type { PushToken } from "@decivino/validators";
import type { Logger } from "pino";
import { z } from "zod";
import type { PushMessage, PushSender } from "../dependencies";
import { PushDeliveryError } from "../errors";
import type { PushTokenRepository, UserPushToken } from "../repositories/push-tokens.repository";

/** Below the job expiry, so that a slow request fails before its job is handed out again. */
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_TOKENS_PER_NOTIFICATION = 500;

/** What APNs and FCM answer for an uninstalled app. Other errors can be a relay's misconfiguration. */
const UNREGISTERED_TOKEN_PATTERN =
  /Unregistered|ExpiredToken|NotRegistered|Requested entity was not found/i;
/** A malformed token, or one of another app or environment: a retry cannot succeed. */
const INVALID_TOKEN_PATTERN =
  /BadDeviceToken|DeviceTokenNotForTopic|not a valid FCM registration token|SenderId mismatch/i;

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

/** `unconfirmed` follows a timeout, and `undeliverable` needs no retry. */
type DeliveryStatus = "delivered" | "unconfirmed" | "failed" | "undeliverable";
type DeliveryResult = { token: string; status: DeliveryStatus; cause?: unknown };

function buildNotifications(
  pushTokens: PushToken[],
  { title, body, eventId }: PushMessage,
  apnsTopic: string,
): RelayNotification[] {
  // expo-notifications reads a notification's data from the `body` key on both platforms.
  const content = { title, message: body, data: { body: { eventId } } };
  // On Android, a `topic` would broadcast the notification to an FCM topic.
  const fieldsByPlatform = {
    // `collapse_id` and `tag` make a notification replace the earlier one of its event.
    ios: { platform: 1, topic: apnsTopic, sound: "default", collapse_id: eventId },
    android: {
      platform: 2,
      // Doze delays a message of normal priority.
      android: {
        priority: "high",
        notification: { channel_id: NOTIFICATION_CHANNEL_ID, tag: eventId },
      },
    },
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

function getDeliveryStatus(providerError: string | undefined): DeliveryStatus {
  if (providerError === undefined) return "delivered";
  const patterns = [UNREGISTERED_TOKEN_PATTERN, INVALID_TOKEN_PATTERN];
  return patterns.some((pattern) => pattern.test(providerError)) ? "undeliverable" : "failed";
}

/** Omits a user with any notified device, to which each retry would repeat the notification. */
function assertDelivered(pushTokens: UserPushToken[], results: DeliveryResult[]): void {
  const statusesByToken = new Map(results.map(({ token, status }) => [token, status]));
  const statusesByUser = new Map<string, DeliveryStatus>();
  for (const status of ["failed", "unconfirmed", "delivered"] as const) {
    for (const { userId, token } of pushTokens) {
      if (statusesByToken.get(token) === status) statusesByUser.set(userId, status);
    }
  }
  const listUserIds = (status: DeliveryStatus): string[] =>
    [...statusesByUser.keys()].filter((userId) => statusesByUser.get(userId) === status);
  const [failedUserIds, unconfirmedUserIds] = [listUserIds("failed"), listUserIds("unconfirmed")];
  if (failedUserIds.length + unconfirmedUserIds.length === 0) return;
  const failure = results.find(({ status }) => status === "failed" || status === "unconfirmed");
  throw new PushDeliveryError(failedUserIds, unconfirmedUserIds, failure?.cause);
}

/** Sends through a gorush relay, and deletes the tokens that it reports as unregistered. */
export function createRelayPushSender({
  url,
  bearerToken,
  apnsTopic,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  pushTokens,
  logger,
}: RelayOptions): PushSender {
  async function postNotification(notification: RelayNotification): Promise<DeliveryResult[]> {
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
    const unregisteredTokens = failures
      .filter(({ error }) => UNREGISTERED_TOKEN_PATTERN.test(error))
      .map(({ token }) => token);
    if (unregisteredTokens.length > 0) await pushTokens.deleteTokens(unregisteredTokens);

    const droppedCount = notification.tokens.length - acceptedCount;
    if (droppedCount > 0 || failures.length > unregisteredTokens.length) {
      const providerErrors = [...new Set(failures.map(({ error }) => error))];
      logger.warn(
        { droppedCount, providerErrors },
        "the push relay did not deliver to every token",
      );
    }

    const errorsByToken = new Map(failures.map(({ token, error }) => [token, error]));
    return notification.tokens.map((token) => {
      // gorush reports the failure of a whole FCM request under an empty token.
      const cause = errorsByToken.get(token) ?? errorsByToken.get("");
      return { token, status: getDeliveryStatus(cause), cause };
    });
  }

  return {
    async send(userIds, message) {
      const recipientTokens = (await pushTokens.listByUsers(userIds)).filter(
        ({ language }) => language === message.language,
      );
      const results = await Promise.all(
        buildNotifications(recipientTokens, message, apnsTopic).map((notification) =>
          postNotification(notification).catch((cause: unknown): DeliveryResult[] => {
            const isTimeout = cause instanceof Error && cause.name === "TimeoutError";
            const status = isTimeout ? "unconfirmed" : "failed";
            return notification.tokens.map((token) => ({ token, status, cause }));
          }),
        ),
      );
      assertDelivered(recipientTokens, results.flat());
    },
  };
}
