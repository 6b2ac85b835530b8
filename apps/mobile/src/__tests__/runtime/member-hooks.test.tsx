import { QueryClientProvider } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { I18nextProvider } from "react-i18next";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { usePushRegistration } from "@/hooks/push/use-push-registration";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { i18n } from "@/lib/i18n";
import { endSession, startSession } from "@/stores/session-store";
import { useToastStore } from "@/stores/toast-store";
import { createFakeDevice } from "../../../../../dev/preview/src/device/fake-device";
import {
  createErrorResponse,
  createId,
  FAVOURITES_KEY,
  loadStorageFixture,
  OTHER_SESSION,
  resetAppState,
  SESSION,
  startTestRuntime,
  VENUE,
} from "./test-runtime";

function createWrapper(runtime) {
  return function RuntimeProviders({ children }) {
    return (
      <AppRuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
        </QueryClientProvider>
      </AppRuntimeContext>
    );
  };
}

async function flushUpdates(update = () => {}) {
  act(() => void update());
  await act(() => jest.advanceTimersByTimeAsync(10));
}

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  cleanup();
  await resetAppState();
});

it("fills the heart at once, rolls back on failure, and renders no other heart", async () => {
  let resolveResponse;
  const runtime = await startTestRuntime(
    () => new Promise((resolve) => (resolveResponse = resolve)),
  );
  startSession(SESSION);
  runtime.queryClient.setQueryData(FAVOURITES_KEY, { items: [] });
  const onOtherHeartRender = jest.fn();
  render(
    <>
      <FavouriteButton venue={VENUE} />
      <Profiler id="otherHeart" onRender={onOtherHeartRender}>
        <FavouriteButton venue={{ ...VENUE, id: createId(1) }} />
      </Profiler>
    </>,
    { wrapper: createWrapper(runtime) },
  );
  await flushUpdates();
  onOtherHeartRender.mockClear();
  const [heart] = screen.getAllByRole("button");

  await flushUpdates(() => fireEvent.press(heart));
  expect(heart).toHaveAccessibleName("Remove from favourites");

  await flushUpdates(() => resolveResponse(createErrorResponse(404, "not_found")));
  expect(heart).toHaveAccessibleName("Add to favourites");
  expect(useToastStore.getState().toast.message).toBe("That is no longer available.");
  expect(onOtherHeartRender).not.toHaveBeenCalled();
});

it("registers the push token on start, rotation and sign-in, but not for a guest", async () => {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));
  const device = createFakeDevice({ permissionStatuses: { notifications: "granted" } });
  await loadStorageFixture();
  const runtime = await startTestRuntime(fetch, device);
  const getDeviceToken = jest.spyOn(runtime.pushGateway, "getDeviceToken");
  const subscribeToTokenChanges = jest.spyOn(runtime.pushGateway, "subscribeToTokenChanges");

  function rotateToken(token) {
    getDeviceToken.mockResolvedValue({ token, platform: "ios" });
    subscribeToTokenChanges.mock.lastCall?.[0]({ token, platform: "ios" });
  }

  rotateToken("first");
  renderHook(usePushRegistration, { wrapper: createWrapper(runtime) });
  await flushUpdates();
  await flushUpdates(() => rotateToken("second"));
  await flushUpdates(endSession);
  await flushUpdates(() => rotateToken("third"));
  await flushUpdates(() => startSession(OTHER_SESSION));

  expect(
    fetch.mock.calls.map(([, { headers, body }]) => [
      headers.Authorization,
      JSON.parse(body).token,
    ]),
  ).toEqual([
    ["Bearer stored-token", "first"],
    ["Bearer stored-token", "second"],
    ["Bearer other-token", "third"],
  ]);
});
