import { createWineListItems, filterWines, selectFeaturedWines } from "@/lib/wine-list";

const WINES = [
  { name: "Frankovka", colour: "red", vintage: 2021 },
  { name: "Chardonnay", ratingCount: 9 },
  { name: "Hibernal", ratingCount: 5, producer: "Winnica Łany" },
  { name: "Sekt", sparkling: true, ratingCount: 7 },
].map((wine) => ({
  id: wine.name,
  colour: "white",
  sparkling: false,
  producer: "",
  vintage: null,
  ratingCount: 0,
  ...wine,
}));

function listIds(items) {
  return items.map(({ id }) => id);
}

it.each([
  [{ colour: "white", sparkling: false }, ["Chardonnay", "Hibernal"]],
  [{ sparkling: true }, ["Sekt"]],
  [{ searchText: " LANY  hib" }, ["Hibernal"]],
  [{ searchText: "2021" }, ["Frankovka"]],
  [{ searchText: "null" }, []],
])("filters wines by %j", (filter, expectedIds) => {
  expect(listIds(filterWines(WINES, { searchText: "", ...filter }))).toEqual(expectedIds);
});

it("lists each colour under a heading, sparkling first and then in the language's alphabet", () => {
  expect(listIds(createWineListItems(WINES, "cs"))).toEqual([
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
