import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, cleanup, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { I18nextProvider } from "react-i18next";
import { FavouriteButton } from "@/components/favourites/FavouriteButton";
import { RatingCard } from "@/components/rating/RatingCard";
import { useOwnRatingsQuery } from "@/hooks/account/use-own-ratings-query";
import { useOperatorWineQuery } from "@/hooks/operator/use-operator-wines";
import { usePushRegistration } from "@/hooks/push/use-push-registration";
import { useRatingDeletion } from "@/hooks/ratings/use-rating-mutations";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { useWineQuery } from "@/hooks/wines/use-wine-query";
import { i18n } from "@/runtime/i18n";
import { settleConfirmation } from "@/stores/confirmation-store";
import { addRecentVenue, setWineSearchText, useSearchStore } from "@/stores/search-store";
import { endSession, expireSession, startSession } from "@/stores/session-store";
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
  VENUE_KEY,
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
  expect(useToastStore.getState().toast.message).toBe(
    "Couldn’t add Vinárna U Mlýna to favourites. That is no longer available.",
  );
  expect(onOtherHeartRender).not.toHaveBeenCalled();
});

it("registers the push token on start, rotation and sign-in, but not for a guest", async () => {
  const fetch = jest.fn(async (_url, { method }) =>
    method === "GET" ? Response.json({ items: [] }) : new Response(null, { status: 204 }),
  );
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
    fetch.mock.calls
      .filter(([url]) => url === "/me/push-token")
      .map(([, { headers, body }]) => [headers.Authorization, JSON.parse(body).token]),
  ).toEqual([
    ["Bearer stored-token", "first"],
    ["Bearer stored-token", "second"],
    ["Bearer other-token", "third"],
  ]);
});

it("invalidates the push token of an offline sign-out on reconnection, even after a restart", async () => {
  const fetch = jest.fn(async (url) =>
    url.includes("health") ? Response.json({ status: "ok" }) : new Response(null, { status: 204 }),
  );
  const device = createFakeDevice({ permissionStatuses: { notifications: "granted" } });
  const listPushCalls = () =>
    device
      .getState()
      .calls.map(({ type }) => type)
      .filter((type) => type.endsWith("PushToken"));
  await loadStorageFixture();
  const { unmount } = renderHook(usePushRegistration, {
    wrapper: createWrapper(await startTestRuntime(fetch, device)),
  });
  await flushUpdates();
  await flushUpdates(() => device.setState({ networkMode: "offline" }));
  await flushUpdates(endSession);
  unmount();

  renderHook(usePushRegistration, {
    wrapper: createWrapper(await startTestRuntime(fetch, device)),
  });
  await flushUpdates();
  expect(listPushCalls()).toEqual(["registerPushToken"]);
  expect(await AsyncStorage.getItem("decivino:push")).toContain('"isTokenRegistered":true');

  for (const networkMode of ["online", "offline", "online"])
    await flushUpdates(() => device.setState({ networkMode }));
  expect(listPushCalls()).toEqual(["registerPushToken", "invalidatePushToken"]);
});

it("erases the searches on sign-out, but keeps a guest's on sign-in", async () => {
  await loadStorageFixture();
  await startTestRuntime();

  await flushUpdates(endSession);
  expect(JSON.parse(await AsyncStorage.getItem("decivino:search")).state).toMatchObject({
    center: { kind: "capital" },
    recentPlaces: [],
    recentVenueIds: [],
  });

  addRecentVenue(VENUE.id);
  await flushUpdates(() => startSession(OTHER_SESSION));
  expect(useSearchStore.getState().recentVenueIds).toEqual([VENUE.id]);
});

it("clears recent searches when the session expires, and the wine search when it ends", async () => {
  await startTestRuntime(jest.fn());
  startSession(SESSION);
  addRecentVenue(VENUE.id);
  setWineSearchText("Riesling");

  await flushUpdates(expireSession);
  expect(useSearchStore.getState()).toMatchObject({
    recentVenueIds: [],
    wineSearchText: "Riesling",
  });

  await flushUpdates(endSession);
  expect(useSearchStore.getState().wineSearchText).toBe("");
});

it("deletes the confirmed rating when its row is recycled during the confirmation", async () => {
  const fetch = jest.fn(async () => new Response(null, { status: 204 }));
  const runtime = await startTestRuntime(fetch);
  const queryKey = ["account", "ratings"];
  const ratings = [1, 2].map((index) => ({
    id: createId(index),
    type: "wine",
    wineId: createId(10 + index),
  }));
  startSession(SESSION);
  runtime.queryClient.setQueryData(queryKey, { items: ratings });
  const { result, rerender } = renderHook(useRatingDeletion, {
    initialProps: ratings[0],
    wrapper: createWrapper(runtime),
  });

  await flushUpdates(result.current.requestDeletion);
  rerender(ratings[1]);
  await flushUpdates(() => settleConfirmation(true));

  expect(fetch.mock.calls.map(([url]) => url)).toEqual([
    expect.stringContaining(ratings[0].wineId),
  ]);
  expect(runtime.queryClient.getQueryData(queryKey)).toEqual({ items: [ratings[1]] });
});

it("shows own ratings page by page, and stops loading them at sign-out", async () => {
  const runtime = await startTestRuntime();
  const resolvers = [];
  const account = { listRatings: () => new Promise((resolve) => resolvers.push(resolve)) };
  const resolvePage = (id) => resolvers.at(-1)({ items: [{ id }], nextCursor: id });
  startSession(SESSION);
  const { result } = renderHook(() => ({ ...useOwnRatingsQuery() }), {
    wrapper: createWrapper({ ...runtime, backendClient: { account } }),
  });

  await flushUpdates(() => resolvePage("first"));
  await flushUpdates(() => resolvePage("second"));
  expect(result.current).toMatchObject({
    data: { items: [{ id: "first" }, { id: "second" }] },
    dataUpdatedAt: 0,
  });

  await flushUpdates(endSession);
  await flushUpdates(() => resolvePage("third"));
  expect(result.current.data).toBeUndefined();
  expect(resolvers).toHaveLength(3);
});

it("shows a wine from a venue that is cached after mount, but never again after a 404", async () => {
  let resolveResponse;
  const runtime = await startTestRuntime(
    () => new Promise((resolve) => (resolveResponse = resolve)),
  );
  const [wine] = VENUE.wines;
  const { result } = renderHook(useWineQuery, {
    initialProps: wine.id,
    wrapper: createWrapper(runtime),
  });
  await flushUpdates();

  await flushUpdates(() => runtime.queryClient.setQueryData(VENUE_KEY, VENUE));
  expect(result.current.data).toMatchObject(wine);

  await flushUpdates(() => resolveResponse(createErrorResponse(404, "not_found")));
  await flushUpdates(result.current.refetch);
  expect(result.current.data).toBeUndefined();
});

it.each([
  [404, "not_found"],
  [403, "forbidden"],
])("drops an operator's wine on a %d while the venue still lists it", async (status, code) => {
  const runtime = await startTestRuntime(async () => createErrorResponse(status, code));
  startSession(SESSION);
  const [wine] = VENUE.wines;
  const { result, rerender } = renderHook(() => ({ ...useOperatorWineQuery(VENUE, wine.id) }), {
    wrapper: createWrapper(runtime),
  });
  expect(result.current.data).toEqual(wine);

  await flushUpdates();
  await flushUpdates(() => rerender({}));

  expect(result.current).toMatchObject({ data: undefined, error: { code } });
});

it("bounds the line breaks of a rating and a reply that an earlier release stored", async () => {
  const createText = (word) => word + "\n".repeat(900) + word;
  const rating = {
    ...{ wine: 3, service: 3, ambience: 3, value: 3 },
    comment: createText("Good"),
    operatorReply: createText("Thanks"),
    updatedAt: "2027-01-05T18:00:00Z",
  };

  render(<RatingCard rating={rating} />, { wrapper: createWrapper(await startTestRuntime()) });

  expect(screen.getAllByText(/^(Good|Thanks)/).map(({ props }) => props.children)).toEqual([
    "Good\n\nGood",
    "Thanks\n\nThanks",
  ]);
});
