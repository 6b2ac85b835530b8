import { createWineListEntries, selectFeaturedWines } from "@/lib/wine-list";

const WINES = [
  { name: "Frankovka", colour: "red", ratingCount: 0 },
  { name: "Chardonnay", ratingCount: 9 },
  { name: "Hibernal", ratingCount: 5 },
  { name: "Sekt", sparkling: true, ratingCount: 7 },
].map((wine) => ({ id: wine.name, colour: "white", sparkling: false, ...wine }));

function listIds(items) {
  return items.map(({ id }) => id);
}

it("lists each colour under a heading, sparkling first and then in the language's alphabet", () => {
  expect(listIds(createWineListEntries(WINES, "cs"))).toEqual([
    "white",
    "Sekt",
    "Hibernal",
    "Chardonnay",
    "red",
    "Frankovka",
  ]);
});

it("features every colour before a third wine of one colour", () => {
  expect(listIds(selectFeaturedWines(WINES, 3))).toEqual(["Chardonnay", "Sekt", "Frankovka"]);
});
