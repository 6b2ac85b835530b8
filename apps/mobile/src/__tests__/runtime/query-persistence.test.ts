import { venueDetailSchema } from "@decivino/validators";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { noop } from "@tanstack/react-query";
import { AppState } from "react-native";
import { WRITE_DELAY_MS } from "@/runtime/query-cache/write-queue";
import { recordCalendarEntry, useCalendarStore } from "@/stores/calendar-store";
import { usePreferencesStore } from "@/stores/preferences-store";
import { setViewMode, setWineSearchText } from "@/stores/search-store";
import { endSession, expireSession, getActiveSession, startSession } from "@/stores/session-store";
import addedValues from "./storage-format-1-additions.json";
import storedValues from "./storage-format-1.json";
import {
  createErrorResponse,
  createId,
  FAVOURITES_KEY,
  listStoredQueryKeys,
  loadStorageFixture,
  OTHER_SESSION,
  resetAppState,
  SESSION,
  startTestRuntime,
  STORED_QUERIES,
  STORES,
  VENUE,
  VENUE_KEY,
} from "./test-runtime";

const VENUE_ROW_KEY = `decivino:query:1:${JSON.stringify(VENUE_KEY)}`;
const STORED_KEYS = STORED_QUERIES.map(({ queryKey }) => queryKey);
const PUBLIC_KEYS = STORED_KEYS.filter(([prefix]) => prefix !== "account");

/** A higher `index` is a newer entry. */
function cacheVenue(queryClient, index, descriptionByteCount = 0) {
  const id = createId(index);
  // Two bytes per character, so that counting characters would exceed the limit.
  const description = "ž".repeat(descriptionByteCount / 2);
  queryClient.setQueryData(["venue", id], { ...VENUE, id, description }, { updatedAt: index });
  jest.advanceTimersByTime(WRITE_DELAY_MS);
}

beforeEach(() => jest.useFakeTimers());
afterEach(resetAppState);

describe("start-up", () => {
  // Installed apps hold this data. When this fails, add a migration; never edit the fixture.
  it("restores every value of storage format 1, which releases 1.0 and 1.1 wrote", async () => {
    const values = { ...storedValues, ...addedValues };
    await loadStorageFixture(values);
    const { queryClient } = await startTestRuntime();

    for (const [key, value] of Object.entries(values).filter(([name]) => !name.includes("query"))) {
      const store = STORES.find(({ persist }) => persist?.getOptions().name === key);
      expect(store.getState()).toMatchObject(JSON.parse(value).state);
    }
    expect(STORED_QUERIES).toHaveLength(10);
    for (const { queryKey, data, updatedAt } of STORED_QUERIES) {
      expect(queryClient.getQueryState(queryKey)).toMatchObject({
        data: queryKey.join() === "account,ratings" ? { items: data.pages[0].items } : data,
        dataUpdatedAt: updatedAt,
        isInvalidated: true,
      });
    }
  });

  it.each([
    ["truncated data", (row) => row.slice(0, -20)],
    ["a truncated header", (row) => row.slice(0, 20)],
    ["data that fails its schema", (row) => row.replace('"priceMinor":12500', '"priceMinor":"a"')],
  ])("drops only the row with %s", async (_description, corruptRow) => {
    await loadStorageFixture({ [VENUE_ROW_KEY]: corruptRow(storedValues[VENUE_ROW_KEY]) });
    const { queryClient } = await startTestRuntime();

    expect(queryClient.getQueryData(VENUE_KEY)).toBeUndefined();
    expect(await listStoredQueryKeys()).toEqual(STORED_KEYS.filter((key) => key !== VENUE_KEY));
  });

  it("restores the events that were added to the calendar", async () => {
    const event = {
      id: createId(1),
      startsAt: "2099-01-01T18:00:00Z",
      endsAt: "2099-01-01T20:00:00Z",
    };
    await startTestRuntime();
    recordCalendarEntry(event);
    const storedValue = await AsyncStorage.getItem("decivino:calendar");
    await resetAppState();
    await AsyncStorage.setItem("decivino:calendar", storedValue);

    await startTestRuntime();

    expect(useCalendarStore.getState().addedEvents).toEqual([event]);
  });

  it("uses the defaults for a corrupt store and deletes the rows of the lost session", async () => {
    await loadStorageFixture({
      "decivino:session": "{",
      "decivino:preferences": '{"state":{"language":"xx"},"version":1}',
    });
    await startTestRuntime();

    expect(getActiveSession()).toBeNull();
    expect(usePreferencesStore.getState().language).toBe("en");
    expect(await listStoredQueryKeys()).toEqual(PUBLIC_KEYS);
  });

  it("starts with an empty cache when the rows cannot be listed", async () => {
    await loadStorageFixture();
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error("database disk image is malformed"));
    const { queryClient } = await startTestRuntime();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
    expect(getActiveSession()).toEqual(SESSION);
  });

  it("works from memory when the storage is full", async () => {
    await AsyncStorage.setItem.withImplementation(
      () => Promise.reject(new Error("database or disk is full")),
      async () => {
        const { queryClient } = await startTestRuntime();
        startSession(SESSION);
        queryClient.setQueryData(VENUE_KEY, VENUE);
        jest.advanceTimersByTime(WRITE_DELAY_MS);

        expect(getActiveSession()).toEqual(SESSION);
        expect(queryClient.getQueryData(VENUE_KEY)).toEqual(VENUE);
        expect(await AsyncStorage.getAllKeys()).toEqual([]);
      },
    );
  });

  it("restores older rows later, except those deleted or refetched meanwhile", async () => {
    const firstRuntime = await startTestRuntime();
    for (let index = 1; index <= 40; index++) cacheVenue(firstRuntime.queryClient, index);
    const { queryClient, backendClient } = await startTestRuntime(async () =>
      createErrorResponse(404, "not_found"),
    );
    const [deletedKey, refetchedKey, unchangedKey] = [1, 2, 3].map((index) => [
      "venue",
      createId(index),
    ]);

    queryClient.setQueryData(refetchedKey, { ...VENUE, name: "Renamed" });
    await queryClient
      .query({ queryKey: deletedKey, queryFn: () => backendClient.venues.getVenue(createId(1)) })
      .catch(noop);
    expect(queryClient.getQueryData(unchangedKey)).toBeUndefined();
    await jest.advanceTimersByTimeAsync(10);

    expect(queryClient.getQueryData(deletedKey)).toBeUndefined();
    expect(queryClient.getQueryData(refetchedKey).name).toBe("Renamed");
    expect(queryClient.getQueryData(unchangedKey).name).toBe(VENUE.name);
  });
});

describe("writes", () => {
  it("stores only the last of several updates, after the delay", async () => {
    const { queryClient } = await startTestRuntime();
    AsyncStorage.setItem.mockClear();

    for (const name of ["First", "Last"]) queryClient.setQueryData(VENUE_KEY, { ...VENUE, name });
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
    jest.advanceTimersByTime(WRITE_DELAY_MS);

    expect(AsyncStorage.setItem.mock.calls).toEqual([
      [VENUE_ROW_KEY, expect.stringContaining('"name":"Last"')],
    ]);
  });

  it("stores queued data at once when the app leaves the foreground", async () => {
    AppState.addEventListener.mockClear();
    const { queryClient } = await startTestRuntime();
    queryClient.setQueryData(VENUE_KEY, VENUE);

    for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");

    expect(await listStoredQueryKeys()).toEqual([VENUE_KEY]);
  });

  it("writes a store only when its stored part changes", async () => {
    await startTestRuntime();
    AsyncStorage.setItem.mockClear();

    setViewMode("list");
    for (const text of ["r", "ri", "rie"]) setWineSearchText(text);

    expect(AsyncStorage.setItem.mock.calls).toEqual([
      ["decivino:search", expect.stringContaining('"viewMode":"list"')],
    ]);
  });
});

describe("eviction", () => {
  it("evicts the catalog's oldest venues other than favourites to fit one row", async () => {
    const { queryClient } = await startTestRuntime();
    startSession(SESSION);
    // The addresses alone take 200 kB each.
    const items = Array.from({ length: 10 }, (_, index) => ({
      ...VENUE,
      id: createId(index),
      address: "ž".repeat(100_000),
    }));
    queryClient.setQueryData(FAVOURITES_KEY, { items: [items[9]] });
    queryClient.setQueryData(["venueCatalog"], { items });

    const restoredCatalog = (await startTestRuntime()).queryClient.getQueryData(["venueCatalog"]);

    expect(restoredCatalog.items.map(({ id }) => id)).toEqual([0, 1, 2, 3, 4, 5, 9].map(createId));
  });

  it("stays under 4 MB by evicting the oldest rows, but not favourites or the catalog", async () => {
    const { queryClient } = await startTestRuntime();
    startSession(SESSION);
    const favourites = { items: [{ ...VENUE, id: createId(2) }] };
    queryClient.setQueryData(FAVOURITES_KEY, favourites, { updatedAt: 1 });
    queryClient.setQueryData(["venueCatalog"], favourites, { updatedAt: 1 });

    for (const index of [2, 5, 3, 6, 4, 7]) cacheVenue(queryClient, index, 900_000);

    expect(await listStoredQueryKeys()).toEqual([
      FAVOURITES_KEY,
      ["venueCatalog"],
      ...[2, 5, 6, 7].map((index) => ["venue", createId(index)]),
    ]);
    expect(queryClient.getQueryData(["venue", createId(3)])).toBeUndefined();
  });

  it("counts the rows of earlier runs toward the limit", async () => {
    for (const index of [1, 2, 3]) cacheVenue((await startTestRuntime()).queryClient, index, 1.5e6);

    expect(await listStoredQueryKeys()).toEqual([2, 3].map((index) => ["venue", createId(index)]));
  });

  it("keeps an entry above the row size limit in memory only", async () => {
    const { queryClient } = await startTestRuntime();
    cacheVenue(queryClient, 1);
    cacheVenue(queryClient, 1, 2_000_000);

    expect(await listStoredQueryKeys()).toEqual([]);
    expect(queryClient.getQueryData(["venue", createId(1)]).description).toHaveLength(1_000_000);
  });

  it.each([
    { status: 404, code: "not_found", isKept: false },
    { status: 403, code: "forbidden", isKept: false },
    { status: 500, code: "internal_error", isKept: true },
  ])("keeps the entry after status $status: $isKept", async ({ status, code, isKept }) => {
    await loadStorageFixture();
    const { queryClient, backendClient } = await startTestRuntime(async () =>
      createErrorResponse(status, code),
    );

    await queryClient
      .query({ queryKey: VENUE_KEY, queryFn: () => backendClient.venues.getVenue(VENUE.id) })
      .catch(noop);

    expect(queryClient.getQueryData(VENUE_KEY)).toEqual(
      isKept ? venueDetailSchema.parse(VENUE) : undefined,
    );
    expect(await listStoredQueryKeys()).toEqual(
      STORED_KEYS.filter((key) => isKept || key !== VENUE_KEY),
    );
  });
});

describe("account isolation", () => {
  it.each([
    ["sign-out", endSession],
    ["another user's sign-in", () => startSession(OTHER_SESSION)],
  ])("clears account data from memory and storage on %s", async (_description, changeSession) => {
    await loadStorageFixture();
    const { queryClient } = await startTestRuntime();
    await queryClient.query({ queryKey: ["account", "derived"], initialData: "private note" });
    const response = Promise.resolve("private note");
    const request = queryClient.query({
      queryKey: ["account", "pending"],
      queryFn: () => response,
    });
    queryClient.setQueryData(FAVOURITES_KEY, { items: [VENUE] });

    changeSession();
    await request.catch(noop);
    jest.advanceTimersByTime(WRITE_DELAY_MS);

    const accountData = queryClient.getQueriesData({ queryKey: ["account"] });
    expect(accountData.map(([, data]) => data)).toEqual(Array(5).fill(undefined));
    expect(await listStoredQueryKeys()).toEqual(PUBLIC_KEYS);
  });

  it("removes an expired session and its rows from storage at once", async () => {
    await loadStorageFixture();
    await startTestRuntime();

    expireSession();

    expect(await AsyncStorage.getItem("decivino:session")).not.toContain(SESSION.token);
    expect(await listStoredQueryKeys()).toEqual(PUBLIC_KEYS);
  });
});
