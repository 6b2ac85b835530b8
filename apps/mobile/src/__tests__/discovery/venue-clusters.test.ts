import fc from "fast-check";
import { listClusters } from "@/lib/discovery/venue-clusters";
import { calculateRegionWidthKm, createMapRegion } from "@/lib/map-region";
import { createVenue, moveNorth, OLOMOUC } from "./venue-fixtures";

function getClusterSizes(venues, region) {
  return listClusters(venues, region, 390)
    .map((cluster) => cluster.venues.length)
    .sort();
}

it("shows each of 500 visible venues once, in at most 100 markers", () => {
  const offsetArbitrary = fc
    .noBias(fc.integer({ min: -500, max: 500 }))
    .map((value) => value / 1000);
  fc.assert(
    fc.property(
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 500, maxLength: 500 }),
      fc.integer({ min: 1, max: 25 }),
      fc.integer({ min: 1, max: 4 }),
      (offsets, radiusKm, aspectRatio) => {
        const region = createMapRegion(OLOMOUC, radiusKm);
        region.latDelta *= aspectRatio;
        const venues = offsets.map(([latOffset, lngOffset], index) =>
          createVenue(index, {
            lat: region.lat + latOffset * region.latDelta,
            lng: region.lng + lngOffset * region.lngDelta,
          }),
        );

        const clusters = listClusters(venues, region, 390);

        expect(clusters.length).toBeLessThanOrEqual(100);
        expect(clusters.flatMap((cluster) => cluster.venues.map(({ id }) => id)).sort()).toEqual(
          venues.map(({ id }) => id),
        );
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

it("separates neighbours on zooming in, but not venues at the same point", () => {
  const venues = [createVenue(1), createVenue(2), createVenue(3, moveNorth(OLOMOUC, 0.05))];

  expect(getClusterSizes(venues, createMapRegion(OLOMOUC, 5))).toEqual([3]);
  expect(getClusterSizes(venues, createMapRegion(OLOMOUC, 0.06))).toEqual([1, 2]);
  expect(getClusterSizes(venues, createMapRegion(OLOMOUC, 0.001))).toEqual([2]);
});

it.each([
  [27, [2]],
  [29, [1, 1]],
])("draws venues %s points apart as clusters of %j", (distancePoints, expectedSizes) => {
  const region = createMapRegion(OLOMOUC, 5);
  const distanceKm = (calculateRegionWidthKm(region) * distancePoints) / 390;
  const venues = [createVenue(1), createVenue(2, moveNorth(OLOMOUC, distanceKm))];

  expect(getClusterSizes(venues, region)).toEqual(expectedSizes);
});

it("shows venues on both sides of the antimeridian", () => {
  const venues = [179.98, -179.98].map((lng, index) => createVenue(index, { lat: -16.8, lng }));

  expect(getClusterSizes(venues, createMapRegion({ lat: -16.8, lng: 180 }, 5))).toEqual([1, 1]);
});
