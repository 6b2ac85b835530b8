import { filterByRadius } from "@decivino/common";
import fc from "fast-check";
import { expect } from "vitest";
import { it } from "./support/fixtures";
import { buildVenueRecord } from "./support/record-factories";
import { listIds } from "./support/results";

const SEED = 20_270_107;

function createDegreesArbitrary(min: number, max: number) {
  return fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((value) => value / 1e6);
}

const anyLongitude = createDegreesArbitrary(-180, 180);
const antimeridianLongitude = createDegreesArbitrary(179, 181).map((lng) =>
  lng > 180 ? lng - 360 : lng,
);

it.for([
  {
    region: "central Europe",
    lat: createDegreesArbitrary(49, 50),
    lng: createDegreesArbitrary(14, 16),
    boundaryPoint: { lat: 50, lng: 14 },
  },
  {
    region: "the north pole",
    lat: createDegreesArbitrary(89, 90),
    lng: anyLongitude,
    boundaryPoint: { lat: 90, lng: 0 },
  },
  {
    region: "the south pole",
    lat: createDegreesArbitrary(-90, -89),
    lng: anyLongitude,
    boundaryPoint: { lat: -90, lng: 180 },
  },
  {
    region: "the antimeridian",
    lat: createDegreesArbitrary(-1, 1),
    lng: antimeridianLongitude,
    boundaryPoint: { lat: 0, lng: -180 },
  },
])(
  "agrees with a brute-force haversine search around $region",
  async ({ lat, lng, boundaryPoint }, { backend }) => {
    const point = fc.record({ lat, lng });
    const venues = fc
      .sample(point, { seed: SEED, numRuns: 200 })
      .map((coordinates) => ({ ...buildVenueRecord(), ...coordinates }));
    await backend.dataStore.venues.saveVenues(venues);
    let matchCount = 0;

    await fc.assert(
      fc.asyncProperty(point, fc.integer({ min: 1, max: 50 }), async (center, radiusKm) => {
        const listExpectedIds = (maxKm: number) =>
          filterByRadius(venues, center, maxKm).map(({ item }) => item.id);
        const nearby = await backend.guest.venues.listNearby({ ...center, radiusKm });
        const nearest = await backend.guest.venues.listNearest(center);

        expect(listIds(nearby.items)).toEqual(listExpectedIds(radiusKm));
        expect(listIds(nearest.items)).toEqual(listExpectedIds(Infinity).slice(0, 3));
        matchCount += nearby.items.length;
      }),
      { seed: SEED + 1, numRuns: 30, examples: [[boundaryPoint, 50]] },
    );
    expect(matchCount).toBeGreaterThan(100);
  },
);
