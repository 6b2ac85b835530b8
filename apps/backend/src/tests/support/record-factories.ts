import { randomUUID } from "node:crypto";
import { EARTH_RADIUS_KM, MILLISECONDS_PER_DAY } from "@decivino/common";
import { createWineSchema, type VenueEvent } from "@decivino/validators";
import { lockVenue } from "../../controllers/venues.controller";
import { saveWineListChanges } from "../../controllers/wines.controller";
import type { StoreDependencies } from "../../dependencies";
import type { VenueRecord, WineRecord } from "../../models/records";
import { createVenueRecord } from "../../models/venue.model";
import { createWineRecord } from "../../models/wine.model";

export const PRAGUE = { lat: 50.0875, lng: 14.4213 };
export const VENUE_FIELDS = {
  name: "U Sudu",
  address: "Dlouhá 1, Praha",
  country: "CZ",
  ...PRAGUE,
};
export const WINE_FIELDS = {
  name: "Ryzlink rýnský",
  colour: "white",
  glassMl: 100,
  priceMinor: 9500,
} as const;

/** Returns the point `distanceKm` north of `PRAGUE`. */
export function getPointNorthOfPrague(distanceKm: number) {
  return { ...PRAGUE, lat: PRAGUE.lat + (distanceKm / EARTH_RADIUS_KM) * (180 / Math.PI) };
}

export function buildEventFields(startsInDays = 7) {
  const startTime = Date.now() + startsInDays * MILLISECONDS_PER_DAY;
  return {
    title: "Riesling evening",
    description: "Six wines from the Mosel.",
    startsAt: new Date(startTime).toISOString(),
    endsAt: new Date(startTime + MILLISECONDS_PER_DAY / 8).toISOString(),
  };
}

export function buildVenueScores(stars: number) {
  return { wine: stars, service: stars, ambience: stars, value: stars };
}

export function buildVenueRecord(overrides: Partial<VenueRecord> = {}) {
  return {
    ...createVenueRecord(
      { ...VENUE_FIELDS, ...overrides },
      overrides.status ?? "approved",
      new Date(),
    ),
    ...overrides,
  };
}

/** Stores records directly, for tests whose subject is not their creation. */
export function createRecordFactories({ dataStore, clock }: StoreDependencies) {
  function createWines(venueId: string, overridesByWine: Partial<WineRecord>[]) {
    return dataStore.runTransaction(async (transaction) => {
      const venue = await lockVenue(transaction, venueId);
      const input = createWineSchema.parse(WINE_FIELDS);
      const wines = overridesByWine.map((overrides) => ({
        ...createWineRecord(venue, input),
        ...overrides,
      }));
      await saveWineListChanges(transaction, venue, wines, clock.now());
      return wines;
    });
  }

  return {
    createWines,
    createWine: async (venueId: string, overrides: Partial<WineRecord> = {}) =>
      (await createWines(venueId, [overrides]))[0]!,
    async createVenue(overrides?: Partial<VenueRecord>) {
      const venue = buildVenueRecord(overrides);
      await dataStore.venues.saveVenues([venue]);
      return venue;
    },
    async createEvent(venueId: string, overrides: Partial<VenueEvent> = {}) {
      const event: VenueEvent = {
        id: randomUUID(),
        venueId,
        status: "scheduled",
        ...buildEventFields(),
        ...overrides,
      };
      await dataStore.events.saveEvent({ ...event, revision: 0, scheduleRevision: 0 });
      return event;
    },
  };
}
