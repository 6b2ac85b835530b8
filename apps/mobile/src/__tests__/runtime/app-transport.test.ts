import { REQUEST_TIMEOUT_MS } from "@decivino/common";
import { noop } from "@tanstack/react-query";
import { useConnectivityStore } from "@/stores/connectivity-store";
import {
  endSession,
  getActiveSession,
  startSession,
  useSessionStore,
} from "@/stores/session-store";
import { closeSignInPrompt, useSignInPromptStore } from "@/stores/sign-in-prompt-store";
import { createFakeDevice } from "../../../../../dev/preview/src/device/fake-device";
import {
  createErrorResponse,
  OTHER_SESSION,
  resetAppState,
  SESSION,
  startTestRuntime,
  VENUE,
} from "./test-runtime";

const RENEWED_SESSION = { ...SESSION, token: "renewed-token" };

const isOffline = () => useConnectivityStore.getState().isOffline;
const isPromptOpen = () => useSignInPromptStore.getState().resolvers.length > 0;
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(resetAppState);

describe("a 401", () => {
  const fetch = jest.fn(async (_url, { headers }) =>
    headers.Authorization === "Bearer renewed-token"
      ? new Response(null, { status: 204 })
      : createErrorResponse(401, "unauthenticated"),
  );
  let sendWrite;

  beforeEach(async () => {
    const { backendClient } = await startTestRuntime(fetch);
    startSession(SESSION);
    sendWrite = () =>
      backendClient.favourites.addVenue(VENUE.id).then(
        () => "saved",
        (error) => error.code,
      );
  });

  async function answerPrompt(session) {
    await flushPromises();
    expect(isPromptOpen()).toBe(true);
    if (session) startSession(session);
    closeSignInPrompt();
  }

  it("repeats every rejected request after one sign-in", async () => {
    const results = Promise.all([sendWrite(), sendWrite()]);
    await answerPrompt(RENEWED_SESSION);

    expect(await results).toEqual(["saved", "saved"]);
  });

  it("does not repeat the request as a different user", async () => {
    const result = sendWrite();
    await answerPrompt(OTHER_SESSION);

    expect(await result).toBe("unauthenticated");
    expect(fetch.mock.calls.filter(([, { method }]) => method === "PUT")).toHaveLength(1);
  });

  it("signs out when the prompt is dismissed, and prompts again on the next write", async () => {
    const firstResult = sendWrite();
    await answerPrompt(null);
    expect(await firstResult).toBe("unauthenticated");
    expect(useSessionStore.getState().session).toBeNull();

    const secondResult = sendWrite();
    await answerPrompt(RENEWED_SESSION);
    expect(await secondResult).toBe("saved");
  });

  it.each([
    ["sign-out", endSession, "unauthenticated"],
    ["a new sign-in", () => startSession(RENEWED_SESSION), "saved"],
  ])("does not prompt when it arrives after %s", async (_description, changeSession, expected) => {
    const result = sendWrite();
    changeSession();

    expect(await result).toBe(expected);
    expect(fetch.mock.calls[0][1].headers.Authorization).toBe(`Bearer ${SESSION.token}`);
    expect(isPromptOpen()).toBe(false);
  });
});

describe("the offline state", () => {
  const fetch = jest.fn(async () => Response.json({ status: "ok" }));

  it.each(["offline", "unreachable", "hang", "server-error", "captive-portal"])(
    "starts in network mode %s, keeps the session, and ends without replaying the write",
    async (networkMode) => {
      const device = createFakeDevice({ networkMode });
      const { backendClient } = await startTestRuntime(fetch, device);
      startSession(SESSION);

      backendClient.favourites.addVenue(VENUE.id).catch(noop);
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
      expect(isOffline()).toBe(true);

      device.setState({ networkMode: "online" });
      await jest.advanceTimersByTimeAsync(5000);
      expect(isOffline()).toBe(false);
      expect(getActiveSession()).toEqual(SESSION);
      expect(fetch.mock.calls.map(([url]) => url)).toEqual(["/health"]);
    },
  );

  it("does not return when a request from the outage times out after the recovery", async () => {
    const device = createFakeDevice({ networkMode: "offline" });
    await startTestRuntime(fetch, device);
    await jest.advanceTimersByTimeAsync(1000);
    device.setState({ networkMode: "hang" });
    device.setState({ networkMode: "online" });

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(isOffline()).toBe(false);
  });

  it("continues when a response from before a disconnection arrives after it", async () => {
    let resolveResponse;
    const device = createFakeDevice();
    const runtime = await startTestRuntime(
      () => new Promise((resolve) => (resolveResponse = resolve)),
      device,
    );
    const healthCheck = runtime.backendClient.service.checkHealth();

    device.setState({ networkMode: "offline" });
    resolveResponse(Response.json({ status: "ok" }));
    await healthCheck;

    await flushPromises();
    expect(isOffline()).toBe(true);
  });

  it("does not start when only the mail server is unavailable", async () => {
    const { backendClient } = await startTestRuntime(async () =>
      createErrorResponse(503, "mail_unavailable"),
    );

    await expect(backendClient.auth.requestCode(SESSION.user)).rejects.toMatchObject({
      code: "mail_unavailable",
    });
    expect(isOffline()).toBe(false);
  });
});
