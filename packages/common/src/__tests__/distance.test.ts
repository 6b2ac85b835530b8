import type { Coordinates } from "@decivino/validators";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculateDistanceKm, EARTH_RADIUS_KM, filterByRadius } from "../distance";

const coordinatesArbitrary = fc.record({
  lat: fc.integer({ min: -90_000, max: 90_000 }).map((value) => value / 1000),
  lng: fc.integer({ min: -180_000, max: 180_000 }).map((value) => value / 1000),
});

function createUnitVector({ lat, lng }: Coordinates) {
  const [latitude, longitude] = [lat, lng].map((degrees) => (degrees * Math.PI) / 180);
  return [
    Math.cos(latitude) * Math.cos(longitude),
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
  ];
}

function calculateVectorDistanceKm(origin: Coordinates, destination: Coordinates) {
  const [left, right] = [origin, destination].map(createUnitVector);
  const differenceLength = Math.hypot(...left.map((value, axis) => value - right[axis]));
  const sumLength = Math.hypot(...left.map((value, axis) => value + right[axis]));
  return 2 * Math.atan2(differenceLength, sumLength) * EARTH_RADIUS_KM;
}

describe("calculateDistanceKm", () => {
  it.each([
    ["along a meridian", { lat: 49, lng: 16 }, { lat: 50, lng: 16 }],
    ["across the antimeridian", { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }],
    ["across a pole", { lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 }],
  ])("measures one degree %s as 111.2 km", (_description, origin, destination) => {
    expect(calculateDistanceKm(origin, destination)).toBeCloseTo(111.195, 3);
  });

  it("agrees with the angle between unit vectors", () => {
    fc.assert(
      fc.property(coordinatesArbitrary, coordinatesArbitrary, (origin, destination) => {
        expect(calculateDistanceKm(origin, destination)).toBeCloseTo(
          calculateVectorDistanceKm(origin, destination),
          3,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("filterByRadius", () => {
  it("keeps the items up to and including the radius, nearest first", () => {
    const center = { lat: 50, lng: 14 };
    const [inside, onBoundary, outside] = [50.01, 50.04, 50.041].map((lat) => ({ lat, lng: 14 }));

    const results = filterByRadius(
      [outside, onBoundary, inside],
      center,
      calculateDistanceKm(center, onBoundary),
    );

    expect(results).toEqual([
      { item: inside, distanceKm: expect.closeTo(1.11) },
      { item: onBoundary, distanceKm: expect.closeTo(4.45) },
    ]);
  });
});
