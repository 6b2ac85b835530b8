import {
  selectDisplayedPour,
  selectResults,
  sortLoadedResults,
} from "@/lib/wine-search/wine-results";
import { moveNorth } from "./venue-fixtures";

const ROUNDED_CENTER = { lat: 49.594, lng: 17.251 };
const AREA = { center: moveNorth(ROUNDED_CENTER, 0.05), radiusKm: 5 };

function listDistances(offsetsKm: number[], nextCursor: string | null) {
  const items = offsetsKm.map((offsetKm) => ({
    venue: moveNorth(ROUNDED_CENTER, offsetKm),
    wines: [{ id: offsetKm }],
  }));
  const results = sortLoadedResults(selectResults(items, AREA, undefined), AREA, {
    items,
    nextCursor,
  });
  return results.map(({ distanceKm }) => Math.round(1000 * distanceKm));
}

it("orders venues by their exact distance, and never inserts one above a shown result", () => {
  expect(listDistances([-0.1, 0.15, -0.33], "cursor")).toEqual([100, 150]);
  expect(listDistances([-0.1, 0.15, -0.33, 0.36, -5], null)).toEqual([100, 150, 310, 380]);
});

it.each([
  [{}, 100],
  [{ maxPriceMinor: 9000 }, 50],
  [{ sort: "price" }, 200],
  [{ sort: "price", maxPriceMinor: 15_000 }, 100],
])("shows the pour that answers %j", (criteria, expectedGlassMl) => {
  const extraPours = [
    { glassMl: 50, priceMinor: 6000 },
    { glassMl: 200, priceMinor: 18_000 },
  ];
  const wine = { glassMl: 100, priceMinor: 10_000, extraPours };

  expect(selectDisplayedPour(wine, criteria).glassMl).toBe(expectedGlassMl);
});
