import { BackendError } from "@decivino/common";
import { replaceCatalogEventsInArea } from "@/runtime/query-cache/event-catalog";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import { createQueryClient } from "@/runtime/query-cache/query-client";
import { replaceCatalogArea, startVenueCatalogSync } from "@/runtime/query-cache/venue-catalog";
import { createId } from "../runtime/test-runtime";
import { createVenue, moveNorth, OLOMOUC } from "./venue-fixtures";

const CATALOG_KEY = PERSISTED_QUERIES.venueCatalog.keyPrefix;
const FAVOURITES_KEY = PERSISTED_QUERIES.favourites.keyPrefix;
const [venueAt1Km, venueAt2Km, venueAt8Km] = [1, 2, 8].map((distanceKm) =>
  createVenue(distanceKm, { ...moveNorth(OLOMOUC, distanceKm), photoUrl: "/photos/a/list" }),
);
let queryClient;

beforeEach(() => {
  queryClient = createQueryClient({ reportError: jest.fn() });
  startVenueCatalogSync(queryClient);
  applySearch(10, [venueAt1Km, venueAt2Km, venueAt8Km]);
});

function applySearch(radiusKm, items, truncated = false) {
  return replaceCatalogArea(queryClient, { ...OLOMOUC, radiusKm }, { items, truncated });
}

function getCatalog() {
  return queryClient.getQueryData(CATALOG_KEY).items;
}

function fetchVenue({ id }, queryFn) {
  return queryClient.prefetchQuery({ queryKey: ["venue", id], queryFn });
}

it("removes a venue that a newer covering search omits, and keeps those outside it", () => {
  expect(applySearch(5, [venueAt2Km])).toBe(5);
  expect(getCatalog()).toEqual([venueAt2Km, venueAt8Km]);
});

it("treats a truncated search as complete only up to its farthest venue", () => {
  expect(applySearch(25, [venueAt2Km], true)).toBeCloseTo(2);
  expect(getCatalog()).toEqual([venueAt2Km, venueAt8Km]);
});

it("removes a venue on a 404, but not on a network failure", async () => {
  const notFoundError = new BackendError("http", "not found", { status: 404, code: "not_found" });
  await fetchVenue(venueAt1Km, () => Promise.reject(notFoundError));
  await fetchVenue(venueAt2Km, () => Promise.reject(new BackendError("network", "offline")));

  expect(getCatalog()).toEqual([venueAt2Km, venueAt8Km]);
});

it("adds fetched favourites, but not restored ones", async () => {
  applySearch(5, []);
  queryClient.setQueryData(FAVOURITES_KEY, { items: [venueAt1Km] });
  await queryClient.prefetchQuery({
    queryKey: FAVOURITES_KEY,
    staleTime: 0,
    queryFn: () => ({ items: [venueAt2Km] }),
  });

  expect(getCatalog()).toEqual([venueAt2Km, venueAt8Km]);
});

it.each([
  ["/photos/a/detail", "/photos/a/list"],
  ["/photos/b/detail", "/photos/b/detail"],
  [null, null],
])(
  "summarizes a venue detail whose photo is %s with the photo %s",
  async (photoUrl, expectedUrl) => {
    const ratedVenue = { ...venueAt2Km, ratingCount: 7 };
    await fetchVenue(venueAt2Km, () => ({ ...ratedVenue, photoUrl, wines: [] }));

    expect(getCatalog()).toEqual([
      { ...ratedVenue, photoUrl: expectedUrl },
      venueAt1Km,
      venueAt8Km,
    ]);
  },
);

it.each([
  ["the last page", null, ["listed"]],
  ["an earlier page", "cursor", ["listed", "later"]],
])(
  "removes from a venue's card the events that %s of a search omits",
  (_page, nextCursor, expectedTitles) => {
    const nextEvents = ["cancelled", "listed", "later"].map((title, index) => ({
      id: createId(index),
      title,
      startsAt: `2099-01-0${index + 1}T18:00:00.000Z`,
      endsAt: `2099-01-0${index + 1}T20:00:00.000Z`,
    }));
    applySearch(
      10,
      [venueAt1Km, venueAt8Km].map((venue) => ({ ...venue, nextEvents })),
    );
    const items = [
      { ...nextEvents[1], venueId: venueAt1Km.id, description: "", status: "scheduled" },
    ];

    replaceCatalogEventsInArea(queryClient, { ...OLOMOUC, radiusKm: 5 }, { items, nextCursor });

    expect(getCatalog().map((venue) => venue.nextEvents.map(({ title }) => title))).toEqual([
      expectedTitles,
      ["cancelled", "listed", "later"],
    ]);
  },
);

it("does not write when a response changes nothing", async () => {
  applySearch(10, JSON.parse(JSON.stringify(getCatalog())));
  await fetchVenue(venueAt8Km, () => ({ ...venueAt8Km, wines: [] }));

  expect(queryClient.getQueryState(CATALOG_KEY).dataUpdateCount).toBe(1);
});
