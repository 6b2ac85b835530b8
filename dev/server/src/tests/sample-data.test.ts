import { openPostgresDataStore } from "@decivino/backend/data-store/postgres-data-store";
import { createLogger } from "@decivino/backend/logger";
import { calculateDistanceKm } from "@decivino/common";
import { updateVenueSchema, WINE_COLOURS } from "@decivino/validators";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import { createMemoryDataStore } from "../memory-store/memory-data-store";
import { seedSampleData } from "../seed/seed-sample-data";
import { TEST_LOGINS } from "../seed/test-logins";
import { createTemporaryDatabase } from "../temporary-database";

const NOW = "2027-03-10T12:00:00.000Z";
const ONE_YEAR_AGO = "2026-03-10T12:00:00.000Z";
const OLOMOUC_CENTRE = { lat: 49.59552, lng: 17.25175 };
const MINIMAL_VENUE_NAME = "Pod Winoroślą";
const clock = { now: () => new Date(NOW) };

async function readAllPages(readPage, cursor) {
  const { items, nextCursor } = await readPage(cursor);
  return nextCursor ? [...items, ...(await readAllPages(readPage, nextCursor))] : items;
}

/** Omits the imported venues, which have no content yet and a test of their own. */
async function readVenues(store) {
  const records = (await readAllPages((cursor) => store.venues.listPage({ cursor }))).filter(
    (venue) => !venue.isPositionApproximate,
  );
  const sortById = (items) => items.toSorted((left, right) => left.id.localeCompare(right.id));
  return Promise.all(
    sortById(records).map(async (venue) => ({
      ...venue,
      wines: sortById(await store.wines.listByVenue(venue.id)),
      events: await store.events.listByVenues([venue.id], new Date(0)),
      ratings: await readAllPages((cursor) =>
        store.ratings.listPage({ venueId: venue.id }, cursor),
      ),
    })),
  );
}

function sumField(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

describe("seedSampleData", () => {
  let dataStore;
  let venues;
  let memoryVenues;

  const listApprovedNames = (isMatch) =>
    venues
      .filter((venue) => venue.status === "approved" && isMatch(venue))
      .map(({ name }) => name)
      .sort();

  beforeAll(async () => {
    const { databaseUrl, drop } = await createTemporaryDatabase();
    dataStore = await openPostgresDataStore({
      databaseUrl,
      logger: createLogger("silent"),
      poolSize: 2,
    });
    return () => dataStore.close().finally(drop);
  });

  beforeAll(async () => {
    const memoryStore = createMemoryDataStore();
    await seedSampleData({ dataStore: memoryStore, clock });
    await seedSampleData({ dataStore, clock });
    memoryVenues = await readVenues(memoryStore);
    venues = await readVenues(dataStore);
  });

  it("writes the same records to both stores for the same clock", () => {
    // PostgreSQL also returns the other rating type's columns, as null.
    expect(venues).toMatchObject(memoryVenues);
  });

  it("leaves a store that already has venues unchanged", async () => {
    await seedSampleData({ dataStore, clock: { now: () => new Date("2028-01-01") } });

    expect(venues[0]).toMatchObject(await dataStore.venues.findVenue(venues[0].id));
  });

  it("has 48 approved venues with local time zones and currencies", () => {
    const cities = [
      "Praha",
      "Brno",
      "Mikulov",
      "Pavlov",
      "Olomouc",
      "Kraków",
      "Warszawa",
      "Wien",
      "Lisboa",
    ];
    const markets = venues.flatMap(({ timeZone, wines }) =>
      wines.map(({ currency }) => `${timeZone} ${currency}`),
    );

    expect(
      cities.map((city) => listApprovedNames(({ address }) => address.includes(city)).length),
    ).toEqual([15, 5, 3, 1, 2, 6, 7, 5, 4]);
    expect(new Set(markets)).toEqual(
      new Set(["Europe/Prague CZK", "Europe/Warsaw PLN", "Europe/Vienna EUR", "Europe/Lisbon EUR"]),
    );
  });

  it("has approved venues 2 km and 8 km from the centre of Olomouc, and one pending", () => {
    const nearbyVenues = venues
      .map((venue) => [calculateDistanceKm(OLOMOUC_CENTRE, venue), venue.status])
      .filter(([distanceKm]) => distanceKm < 50)
      .sort(([left], [right]) => left - right);

    expect(nearbyVenues).toEqual([
      [expect.closeTo(0.4, 1), "pending"],
      [expect.closeTo(2, 1), "approved"],
      [expect.closeTo(8, 1), "approved"],
    ]);
  });

  it("has one venue for each incomplete state, and one with only an address", () => {
    expect(listApprovedNames(({ phone }) => phone === null)).toEqual(["Na Úponku"]);
    expect(listApprovedNames(({ photoId }) => photoId === null)).toEqual([
      MINIMAL_VENUE_NAME,
      "Vinotéka U Jeřábu",
    ]);
    expect(listApprovedNames(({ hours }) => hours.length === 0)).toEqual([
      MINIMAL_VENUE_NAME,
      "Vývrtka a knihy",
    ]);
    expect(listApprovedNames(({ closedDateRanges }) => closedDateRanges.length > 0)).toEqual([
      "Poslední hrozen",
    ]);
    expect(listApprovedNames(({ ratings }) => ratings.length === 0)).toEqual([
      MINIMAL_VENUE_NAME,
      "Skład Win Rodzimych",
    ]);
  });

  it("has two imported venues whose invited owners have yet to place the pin", async () => {
    const { items } = await dataStore.venues.listPage({ missing: "position" });

    expect(items).toMatchObject([
      { name: "Malá Dekanterie", status: "pending", website: null },
      { name: "Vinárna U Sedmé kašny", status: "pending", website: null },
    ]);
    expect(
      await dataStore.invitations.listInvitations(
        "venueId",
        items.map(({ id }) => id),
      ),
    ).toHaveLength(2);
  });

  it("has profiles that the operator's form accepts, with websites on a reserved domain", () => {
    for (const venue of venues) {
      expect(updateVenueSchema.parse(venue).website).toMatch(/^https:\/\/[a-z-]+\.example$/);
    }
  });

  it("lists 12 to 40 active wines per venue, in every colour", () => {
    for (const { wines, activeWineCount } of venues.filter(
      ({ name }) => name !== MINIMAL_VENUE_NAME,
    )) {
      const activeWines = wines.filter(({ active }) => active);

      expect(activeWines).toHaveLength(activeWineCount);
      expect(activeWineCount).toBeGreaterThanOrEqual(12);
      expect(activeWineCount).toBeLessThanOrEqual(40);
      expect(new Set(activeWines.map(({ colour }) => colour))).toEqual(new Set(WINE_COLOURS));
    }
  });

  it("stores totals that equal the sums of the visible ratings", () => {
    for (const { ratingTotals, ratings, wines } of venues) {
      const venueRatings = ratings.filter(({ type, hidden }) => type === "venue" && !hidden);
      expect(ratingTotals).toMatchObject({
        count: venueRatings.length,
        sums: { service: sumField(venueRatings, "service") },
      });
      for (const { id, ratingCount, ratingSum } of wines) {
        const wineRatings = ratings.filter(({ wineId }) => wineId === id);
        expect([ratingCount, ratingSum]).toEqual([
          wineRatings.length,
          sumField(wineRatings, "stars"),
        ]);
      }
    }
  });

  it("has one hidden rating, by a suspended member", async () => {
    const hiddenRatings = venues.flatMap(({ ratings }) => ratings.filter(({ hidden }) => hidden));

    expect(
      await dataStore.users.listUsers(hiddenRatings.map(({ userId }) => userId)),
    ).toMatchObject([{ suspended: true }]);
  });

  it("spreads ratings over the last twelve months", () => {
    const timestamps = venues.flatMap(({ ratings }) => ratings.map(({ createdAt }) => createdAt));

    expect(timestamps.filter((timestamp) => timestamp < ONE_YEAR_AGO || timestamp > NOW)).toEqual(
      [],
    );
    expect(new Set(timestamps.map((timestamp) => new Date(timestamp).getUTCMonth())).size).toBe(12);
  });

  it("has exactly one past event and one cancelled event", () => {
    const events = venues.flatMap((venue) => venue.events);

    expect(events.filter(({ startsAt }) => startsAt < NOW)).toMatchObject([
      { status: "scheduled" },
    ]);
    expect(events.filter(({ status }) => status === "cancelled")).toHaveLength(1);
  });

  it("stores covers with an aspect ratio of 16:10", async () => {
    const { photoId } = venues.find(({ name }) => name === "Třetí deci");
    const { bytes } = await dataStore.photos.findPhoto(photoId, "detail");

    expect(await sharp(bytes).metadata()).toMatchObject({ width: 1200, height: 750 });
  });

  it("gives each test login the data of its role", async () => {
    const member = await dataStore.users.findByEmail(TEST_LOGINS.member);
    const operator = await dataStore.users.findByEmail(TEST_LOGINS.operator);
    const operatorLinks = await dataStore.operators.listByUser(operator.id);
    const memberRatings = await dataStore.ratings.listByUser(member.id);

    expect(await dataStore.favourites.listByUser(member.id)).toHaveLength(4);
    expect(await dataStore.subscriptions.listByUser(member.id)).toHaveLength(3);
    expect(new Set(memberRatings.map(({ type }) => type))).toEqual(new Set(["venue", "wine"]));
    expect(
      listApprovedNames(({ id }) => operatorLinks.some(({ venueId }) => venueId === id)),
    ).toEqual(["Réva & sůl", "Třetí deci"]);
    expect(await dataStore.users.findByEmail(TEST_LOGINS.admin)).toMatchObject({ isAdmin: true });
  });

  it("fills the administrator's queue with claims and reports of every target type", async () => {
    const { items } = await dataStore.reports.listGroupPage(undefined);

    expect(await dataStore.claims.countPending()).toBe(3);
    expect(items.map(({ targetType, reason }) => `${targetType} ${reason}`).sort()).toEqual([
      "rating spam",
      "reply off_topic",
      "venue closed_permanently",
      "venue wrong_hours",
      "wine not_available",
    ]);
  });
});
