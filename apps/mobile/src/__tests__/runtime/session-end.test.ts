import { hash } from "node:crypto";
import { MILLISECONDS_PER_DAY } from "@decivino/common";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "@tanstack/react-query";
import { digestStringAsync } from "expo-crypto";
import { requestAccountDeletion } from "@/runtime/account-deletion";
import { signOut } from "@/runtime/session-revocation";
import { useCalendarStore } from "@/stores/calendar-store";
import {
  endSession,
  expireSession,
  getActiveSession,
  startSession,
  useSessionStore,
} from "@/stores/session-store";
import { closeSignInPrompt, useSignInPromptStore } from "@/stores/sign-in-prompt-store";
import { useToastStore } from "@/stores/toast-store";
import { createFakeDevice } from "../../../../../dev/preview/src/device/fake-device";
import addedValues from "./storage-format-1-additions.json";
import {
  createErrorResponse,
  loadStorageFixture,
  OTHER_SESSION,
  resetAppState,
  SESSION,
  startTestRuntime,
} from "./test-runtime";

jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  digestStringAsync: jest.fn(),
}));

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(async () => {
  jest.useFakeTimers();
  digestStringAsync.mockImplementation(async (algorithm, text) => hash(algorithm, text));
  await loadStorageFixture(addedValues);
});
afterEach(resetAppState);

it("revokes an offline sign-out once, at the first connection after a restart", async () => {
  const fetch = jest.fn(async (url) =>
    url === "/health" ? Response.json({ status: "ok" }) : new Response(null, { status: 204 }),
  );
  const device = createFakeDevice({ networkMode: "offline" });
  await startTestRuntime(fetch, device);

  await signOut();
  await startTestRuntime(fetch, device);
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const networkMode of ["online", "offline", "online"]) {
    device.setState({ networkMode });
    await flushPromises();
  }

  expect(storedPairs.join()).not.toContain(SESSION.token);
  expect(useCalendarStore.getState().addedEvents).toEqual([]);
  expect(
    fetch.mock.calls.filter(([url]) => url !== "/health").map(([url, { body }]) => [url, body]),
  ).toEqual([["/auth/revoke", JSON.stringify({ tokenDigest: hash("sha256", SESSION.token) })]]);
});

describe("a 401 after a deletion request", () => {
  const answerUnauthenticated = async () => createErrorResponse(401, "unauthenticated");
  const readOutcome = () => ({
    isPromptOpen: useSignInPromptStore.getState().resolvers.length > 0,
    isConfirmed: useToastStore.getState().toast !== null,
  });

  it.each([
    { dayCount: 1, isConfirmed: true },
    { dayCount: 91, isConfirmed: false },
  ])(
    "confirms an unanswered deletion $dayCount days later: $isConfirmed",
    async ({ dayCount, isConfirmed }) => {
      const firstRuntime = await startTestRuntime(async (_url, { method }) =>
        method === "GET" ? Response.json(SESSION.user) : Promise.reject(new TypeError("reset")),
      );
      await requestAccountDeletion(firstRuntime.backendClient).catch(noop);
      expect(getActiveSession()).toEqual(SESSION);
      jest.setSystemTime(Date.now() + dayCount * MILLISECONDS_PER_DAY);

      const { backendClient } = await startTestRuntime(answerUnauthenticated);
      backendClient.favourites.listVenues().catch(noop);
      requestAccountDeletion(backendClient).catch(noop);
      await flushPromises();

      expect(getActiveSession()).toBeNull();
      expect(readOutcome()).toEqual({ isConfirmed, isPromptOpen: !isConfirmed });
    },
  );

  it("prompts for sign-in when the session had expired before the request", async () => {
    const { backendClient } = await startTestRuntime(answerUnauthenticated);

    requestAccountDeletion(backendClient).catch(noop);
    await flushPromises();

    expect(readOutcome()).toEqual({ isConfirmed: false, isPromptOpen: true });
  });
});

it.each([
  ["a sign-out", [endSession], 1],
  ["a dismissed prompt", [expireSession, closeSignInPrompt, closeSignInPrompt], 0],
  ["the same user's return", [expireSession, closeSignInPrompt, () => startSession(SESSION)], 0],
  [
    "another user's sign-in",
    [expireSession, closeSignInPrompt, () => startSession(OTHER_SESSION)],
    1,
  ],
])("counts the screen resets after %s", async (_description, sessionChanges, expectedCount) => {
  await startTestRuntime();

  for (const changeSession of sessionChanges) changeSession();

  expect(useSessionStore.getState().screenResetCount).toBe(expectedCount);
});
