import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json as readJson } from "node:stream/consumers";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import type { PushToken } from "@decivino/validators";
import { expect, it, onTestFinished } from "vitest";
import { createRelayPushSender } from "../adapters/relay-push-sender";
import { createTestBackend } from "./support/test-backend";

type Notification = { tokens: string[]; platform: number };
type RequestHandler = (response: ServerResponse, notification: Notification) => void;

const MESSAGE = {
  title: "New event: Riesling",
  body: "U Sudu",
  eventId: "event-1",
  language: "en",
} as const;
const IOS_TOKEN = { token: "iphone", platform: "ios" } as const;
const ANDROID_TOKEN = { token: "pixel", platform: "android" } as const;

/** Answers as gorush does in synchronous mode: 200, with a log entry for each failed token. */
function createRelayHandler(errorsByToken: Record<string, string> = {}): RequestHandler {
  return (response, { tokens }) => {
    const logs = tokens
      .filter((token) => token in errorsByToken)
      .map((token) => ({ type: "failed-push", token, error: errorsByToken[token] }));
    response.end(JSON.stringify({ success: "ok", counts: tokens.length, logs }));
  };
}

async function startRelay(
  deviceTokens: PushToken[],
  handleRequest = createRelayHandler(),
  timeoutMs?: number,
) {
  const requests: { line: string; authorization?: string; notification: Notification }[] = [];
  const server = createServer(async (request, response) => {
    const {
      notifications: [notification],
    } = (await readJson(request)) as { notifications: Notification[] };
    requests.push({
      line: `${request.method} ${request.url}`,
      authorization: request.headers.authorization,
      notification,
    });
    handleRequest(response, notification);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());

  const backend = createTestBackend(createMemoryDataStore());
  const { pushTokens, sessions } = backend.dataStore;
  const { userId } = await backend.createMember();
  const [session] = await sessions.listByUser(userId);
  for (const pushToken of deviceTokens) {
    await sessions.insertSession({ ...session, tokenHash: pushToken.token });
    await pushTokens.saveToken({ language: null, ...pushToken, sessionTokenHash: pushToken.token });
  }
  const sender = createRelayPushSender({
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    bearerToken: "relay-secret",
    apnsTopic: "app.decivino",
    logger: backend.dependencies.logger,
    pushTokens,
    timeoutMs,
  });
  return {
    requests,
    userId,
    logLines: backend.logLines,
    sendMessage: () => sender.send([userId], MESSAGE),
    listStoredTokens: () => pushTokens.listByUsers([userId]),
  };
}

it("posts one notification per platform, with a topic for iOS only, to devices in its language", async () => {
  const relay = await startRelay([
    IOS_TOKEN,
    ANDROID_TOKEN,
    { token: "ipad", platform: "ios", language: "pl" },
  ]);
  const request = { line: "POST /api/push", authorization: "Bearer relay-secret" };
  const content = {
    title: MESSAGE.title,
    message: MESSAGE.body,
    data: { body: { eventId: "event-1" } },
  };

  await relay.sendMessage();

  expect(new Set(relay.requests)).toEqual(
    new Set([
      {
        ...request,
        notification: {
          ...content,
          platform: 1,
          tokens: ["iphone"],
          topic: "app.decivino",
          sound: "default",
          collapse_id: "event-1",
        },
      },
      {
        ...request,
        notification: {
          ...content,
          platform: 2,
          tokens: ["pixel"],
          android: {
            priority: "high",
            notification: { channel_id: "venue-events", tag: "event-1" },
          },
        },
      },
    ]),
  );
});

it.for([
  [0, []],
  [501, [1, 500]],
] as const)("splits %i tokens into notifications of %j", async ([tokenCount, expectedSizes]) => {
  const relay = await startRelay(
    Array.from({ length: tokenCount }, (_, index) => ({
      ...ANDROID_TOKEN,
      token: `pixel-${index}`,
    })),
  );

  await relay.sendMessage();

  expect(relay.requests.map(({ notification }) => notification.tokens.length).sort()).toEqual(
    expectedSizes,
  );
});

it("deletes unregistered tokens, and keeps and logs a token that failed for another reason", async () => {
  const sandboxToken = { ...IOS_TOKEN, token: "sandbox" };
  const relay = await startRelay(
    [IOS_TOKEN, { ...IOS_TOKEN, token: "ipad" }, ANDROID_TOKEN, sandboxToken],
    createRelayHandler({
      iphone: "Unregistered",
      ipad: "ExpiredToken",
      pixel: "Requested entity was not found.",
      sandbox: "BadDeviceToken",
    }),
  );

  await relay.sendMessage();

  expect(await relay.listStoredTokens()).toMatchObject([sandboxToken]);
  expect(relay.logLines).toEqual([expect.stringContaining("BadDeviceToken")]);
});

it("logs the tokens that the relay drops because their platform is disabled", async () => {
  const relay = await startRelay([IOS_TOKEN], (response) =>
    response.end('{"success":"ok","counts":0,"logs":[]}'),
  );

  await relay.sendMessage();

  expect(relay.logLines).toEqual([expect.stringContaining('"droppedCount":1')]);
});

it("rejects when the relay answers with an error or not at all", async () => {
  const failingRelay = await startRelay([IOS_TOKEN], (response) => response.writeHead(503).end());
  const hangingRelay = await startRelay([IOS_TOKEN], () => undefined, 50);

  await expect(failingRelay.sendMessage()).rejects.toMatchObject({
    undeliveredUserIds: [failingRelay.userId],
    cause: { message: expect.stringContaining("status 503") },
  });
  await expect(hangingRelay.sendMessage()).rejects.toMatchObject({
    undeliveredUserIds: [],
    unconfirmedUserIds: [hangingRelay.userId],
    cause: { name: "TimeoutError" },
  });
});

it("reports the user as undelivered when a whole FCM request fails", async () => {
  const logs = [{ type: "failed-push", token: "", error: "fcm service send message error" }];
  const relay = await startRelay([ANDROID_TOKEN], (response) =>
    response.end(JSON.stringify({ success: "ok", counts: 1, logs })),
  );

  await expect(relay.sendMessage()).rejects.toMatchObject({ undeliveredUserIds: [relay.userId] });
});

it("does not report a user as undelivered when one of their devices was notified", async () => {
  const relay = await startRelay(
    [IOS_TOKEN, ANDROID_TOKEN],
    createRelayHandler({ iphone: "ServiceUnavailable" }),
  );

  await expect(relay.sendMessage()).resolves.toBeUndefined();
});
