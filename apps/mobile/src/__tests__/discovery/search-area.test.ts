import { calculateDistanceKm } from "@decivino/common";
import fc from "fast-check";
import { createRadiusQuery, findWiderRadius } from "@/lib/discovery/search-area";
import { calculateRegionWidthKm, createMapRegion } from "@/lib/map-region";
import { OLOMOUC } from "./venue-fixtures";

it("sends three decimals, a radius 0.1 km wider and no other field of the centre", () => {
  expect(createRadiusQuery({ kind: "position", lat: 50.08349, lng: -9.13951 }, 5)).toEqual({
    lat: 50.083,
    lng: -9.14,
    radiusKm: 5.1,
  });
});

it("covers the exact circle with the rounded query anywhere on Earth", () => {
  const centerArbitrary = fc.record({
    lat: fc.integer({ min: -900_000, max: 900_000 }).map((value) => value / 10_000),
    lng: fc.integer({ min: -1_800_000, max: 1_800_000 }).map((value) => value / 10_000),
  });
  fc.assert(
    fc.property(centerArbitrary, (center) => {
      const query = createRadiusQuery(center, 1);
      expect(calculateDistanceKm(center, query) + 1).toBeLessThan(query.radiusKm);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it.each([
  [1, 2, 5],
  [1, 8, 10],
  [5, 80, undefined],
  [5, undefined, 25],
  [25, 30, undefined],
])("widens %s km with the nearest venue at %s km to %s km", (radiusKm, distanceKm, expected) => {
  expect(findWiderRadius(radiusKm, distanceKm)).toBe(expected);
});

it("fits the search circle into a map region at any latitude", () => {
  expect(calculateRegionWidthKm(createMapRegion(OLOMOUC, 5))).toBeCloseTo(10.8);
  expect(createMapRegion({ lat: 90, lng: 0 }, 5).lngDelta).toBe(360);
});
