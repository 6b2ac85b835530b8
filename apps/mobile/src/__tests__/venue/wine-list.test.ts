import { groupWinesByCategory } from "@decivino/common";
import { createWineListEntries, selectFeaturedWines } from "@/lib/wine-list";

const WINES = [
  { name: "Frankovka", colour: "red", ratingCount: 0 },
  { name: "Chardonnay", ratingCount: 9 },
  { name: "Hibernal", ratingCount: 5 },
  { name: "Sekt", sparkling: true, ratingCount: 7 },
].map((wine) => ({
  id: wine.name,
  colour: "white",
  sparkling: false,
  designation: "",
  region: "",
  description: "",
  tags: [],
  ...wine,
}));
const SECTIONS = groupWinesByCategory(WINES, "cs");

function listIds(items) {
  return items.map(({ id }) => id);
}

it("lists sparkling wines, then each colour, in the language's alphabet", () => {
  expect(listIds(createWineListEntries(SECTIONS, {}))).toEqual([
    "sparkling",
    "Sekt",
    "white",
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
