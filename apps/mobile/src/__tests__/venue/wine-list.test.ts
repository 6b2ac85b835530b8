import { groupWinesByColour } from "@decivino/common";
import { createWineListEntries, EMPTY_WINE_FILTER, selectFeaturedWines } from "@/lib/wine-list";

const WINES = [
  { name: "Frankovka", colour: "red", ratingCount: 0 },
  { name: "Chardonnay", ratingCount: 9 },
  { name: "Hibernal", ratingCount: 5 },
  { name: "Sekt", sparkling: true, ratingCount: 7 },
].map((wine) => ({ id: wine.name, colour: "white", sparkling: false, ...wine }));
const SECTIONS = groupWinesByColour(WINES, "cs");

function listIds(items) {
  return items.map(({ id }) => id);
}

it("lists each colour under a heading, sparkling first and then in the language's alphabet", () => {
  expect(listIds(createWineListEntries(SECTIONS, EMPTY_WINE_FILTER))).toEqual([
    "white",
    "Sekt",
    "Hibernal",
    "Chardonnay",
    "red",
    "Frankovka",
  ]);
});

it("counts only the matches, and omits the heading of a colour without any", () => {
  expect(createWineListEntries(SECTIONS, { q: "hibernal" })).toMatchObject([
    { id: "white", wineCount: 1 },
    { id: "Hibernal" },
  ]);
});

it("features every colour before a third wine of one colour", () => {
  expect(listIds(selectFeaturedWines(WINES, 3))).toEqual(["Chardonnay", "Sekt", "Frankovka"]);
});
