import { createRatingSearch } from "@/lib/own-ratings";
import { i18n } from "@/runtime/i18n";

const RATINGS = [
  {
    id: "wine",
    type: "wine",
    venueName: "Třetí deci",
    note: "Cherries, smoke",
    wineSummary: {
      name: "Modrý Portugal",
      designation: "pozdní sběr",
      producer: "Vinařství Lis",
      vintage: 2021,
      colour: "red",
    },
  },
  { id: "cachedWine", type: "wine", venueName: "U Sudu", wineName: "Pálava", wineSummary: null },
  { id: "venue", type: "venue", venueName: "Třetí deci", comment: null },
];

const searchRatings = createRatingSearch(RATINGS, i18n.t);

it.each([
  [" ", ["wine", "cachedWine", "venue"]],
  ["TRETI", ["wine", "venue"]],
  ["lis 2021 pozdni red", ["wine"]],
  ["smoke, cherr", ["wine"]],
  ["palava", ["cachedWine"]],
  ["dry", []],
  ["palava 2021", []],
])("searches own ratings for %j", (searchText, expectedIds) => {
  expect(searchRatings(searchText).map(({ id }) => id)).toEqual(expectedIds);
});
