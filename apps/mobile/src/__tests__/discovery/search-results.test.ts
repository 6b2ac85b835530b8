import { findSearchTarget, listLeadingVenues } from "@/lib/discovery/search-results";
import { createVenue, moveNorth, OLOMOUC } from "./venue-fixtures";

const VENUE = createVenue(1, {
  name: "Réva & sůl",
  address: "ul. Vodičkova 699/30, 110 00 Praha 1",
});
const BRANCH = createVenue(2, { name: "Zlatá réva" });
const NEAR_PLACE = { ...moveNorth(OLOMOUC, 1), isFuzzyMatch: false };
const FAR_PLACE = { ...moveNorth(OLOMOUC, 300), isFuzzyMatch: false };
const DOUBTFUL_PLACE = { ...FAR_PLACE, isFuzzyMatch: true };

it.each([
  ["Réva", "a doubtful place", DOUBTFUL_PLACE, [VENUE], 1, { venue: VENUE }],
  ["Réva", "a doubtful place and two venues", DOUBTFUL_PLACE, [VENUE, BRANCH], 2, undefined],
  ["Réva", "only a doubtful place", DOUBTFUL_PLACE, [], 0, undefined],
  ["Réva", "a distant place", FAR_PLACE, [VENUE], 1, undefined],
  ["Réva", "a nearby district", NEAR_PLACE, [VENUE], 0, { place: NEAR_PLACE }],
  ["Rév", "a doubtful place", DOUBTFUL_PLACE, [VENUE], 1, undefined],
  ["reva a sul", "a doubtful place", DOUBTFUL_PLACE, [VENUE], 1, { venue: VENUE }],
  ["Vodičkova 30", "the street", NEAR_PLACE, [VENUE], 1, { venue: VENUE }],
  ["Vodičkova", "the street", NEAR_PLACE, [VENUE], 0, { place: NEAR_PLACE }],
  ["Praha 1", "the district", FAR_PLACE, [VENUE], 0, { place: FAR_PLACE }],
])("resolves %j beside %s", (text, _description, place, venues, leadingCount, expectedTarget) => {
  const results = { text, center: OLOMOUC, places: [place], venues };

  expect(listLeadingVenues(results)).toHaveLength(leadingCount);
  expect(findSearchTarget(results)).toEqual(expectedTarget);
});
