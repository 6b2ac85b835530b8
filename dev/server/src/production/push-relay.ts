import { Hono } from "hono";
import { startHttpServer } from "../http-server";

type Notification = { tokens: string[]; data: { body: { eventId: string } } };
type RelayFailure = { status?: 500; errorsByToken?: Record<string, string> };

export type PushRelay = {
  url: string;
  /** Replace it to delay each notification, or to fail it as the result describes. */
  interceptNotification: (notification: Notification) => Promise<RelayFailure | void> | void;
  /** Sorted, with a token repeated for each delivery. */
  listNotifiedTokens: (eventId: string) => string[];
  close: () => Promise<void>;
};

/** Answers as gorush does in synchronous mode, and records each delivery. */
export async function startPushRelay(): Promise<PushRelay> {
  const server = await startHttpServer();
  const deliveries: { eventId: string; token: string }[] = [];
  const relay: PushRelay = {
    url: server.url,
    close: server.close,
    interceptNotification: () => undefined,
    listNotifiedTokens: (eventId) =>
      deliveries
        .filter((delivery) => delivery.eventId === eventId)
        .map(({ token }) => token)
        .sort(),
  };

  server.serveApp(
    new Hono().post("/api/push", async (context) => {
      const body = await context.req.json<{ notifications: [Notification] }>();
      const [notification] = body.notifications;
      const { status, errorsByToken = {} } =
        (await relay.interceptNotification(notification)) ?? {};
      if (status) return context.body(null, status);

      const logs = [];
      for (const token of notification.tokens) {
        const error = errorsByToken[token];
        if (error) logs.push({ type: "failed-push", token, error });
        else deliveries.push({ eventId: notification.data.body.eventId, token });
      }
      return context.json({ success: "ok", counts: notification.tokens.length, logs });
    }),
  );
  return relay;
}
