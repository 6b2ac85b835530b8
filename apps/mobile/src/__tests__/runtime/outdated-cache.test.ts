import { MutationObserver, noop, QueryObserver } from "@tanstack/react-query";
import {
  createErrorResponse,
  FAVOURITES_KEY,
  loadStorageFixture,
  resetAppState,
  startTestRuntime,
  VENUE,
  VENUE_KEY,
} from "./test-runtime";

const [WINE] = VENUE.wines;
const SEARCH_KEY = ["wineSearch", {}];
const OPERATOR_KEY = ["account", "operator", "venue", VENUE.id];

beforeEach(async () => {
  jest.useFakeTimers();
  await loadStorageFixture();
});
afterEach(resetAppState);

it.each([
  { queryKey: ["wine", WINE.id], expectedWines: [], expectedVenueCount: 1 },
  { queryKey: VENUE_KEY, expectedWines: undefined, expectedVenueCount: 0 },
])(
  "removes a $queryKey.0 that answers 404 from the guests' lists, also after a restart",
  async ({ queryKey, expectedWines, expectedVenueCount }) => {
    const { queryClient, backendClient } = await startTestRuntime(async () =>
      createErrorResponse(404, "not_found"),
    );
    queryClient.setQueryData(SEARCH_KEY, { pages: [{ items: [{ ...WINE, venue: VENUE }] }] });
    queryClient.setQueryData(OPERATOR_KEY, VENUE);

    await queryClient
      .query({ queryKey, queryFn: () => backendClient.wines.getWine(WINE.id) })
      .catch(noop);

    expect(queryClient.getQueryData(SEARCH_KEY)).toEqual({ pages: [{ items: [] }] });
    expect(queryClient.getQueryData(OPERATOR_KEY)).toEqual(VENUE);
    const restoredClient = (await startTestRuntime()).queryClient;
    expect(restoredClient.getQueryData(VENUE_KEY)?.wines).toEqual(expectedWines);
    for (const listKey of [FAVOURITES_KEY, ["account", "subscriptions"], ["venueCatalog"]])
      expect(restoredClient.getQueryData(listKey).items).toHaveLength(expectedVenueCount);
  },
);

it("sends a bounded number of requests when several open screens answer 404", async () => {
  const fetch = jest.fn(async () => createErrorResponse(404, "not_found"));
  const { queryClient, backendClient } = await startTestRuntime(fetch);
  const queryFn = () => backendClient.wines.getWine(WINE.id);

  for (const queryKey of [VENUE_KEY, ["wine", WINE.id]])
    new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(noop);
  await jest.advanceTimersByTimeAsync(1000);

  expect(fetch).toHaveBeenCalledTimes(3);
});

it.each([
  { status: 404, hasInlineError: false, refetchCount: 1, isInvalidated: false },
  { status: 404, hasInlineError: true, refetchCount: 0, isInvalidated: true },
  { status: 503, hasInlineError: false, refetchCount: 0, isInvalidated: true },
  { status: 400, hasInlineError: false, refetchCount: 0, isInvalidated: false },
])(
  "refetches $refetchCount times after a write fails with $status and hasInlineError $hasInlineError",
  async ({ status, hasInlineError, refetchCount, isInvalidated }) => {
    const { queryClient, backendClient } = await startTestRuntime(async () =>
      createErrorResponse(status, "not_found"),
    );
    const queryFn = jest.fn(async () => []);
    const queryKey = ["reports"];
    new QueryObserver(queryClient, { queryKey, queryFn, initialData: [] }).subscribe(noop);

    await new MutationObserver(queryClient, {
      meta: { hasInlineError },
      mutationFn: () => backendClient.admin.resolveReport(VENUE.id),
    })
      .mutate()
      .catch(noop);
    await jest.advanceTimersByTimeAsync(0);

    expect(queryFn).toHaveBeenCalledTimes(refetchCount);
    expect(queryClient.getQueryState(queryKey)).toMatchObject({ isInvalidated });
  },
);
