import path from "node:path";
import type { Flow } from "../screenshots/flow";
import {
  chooseOption,
  enterMailedCode,
  fillField,
  pressControl,
  waitForText,
} from "../screenshots/steps";
import type { TestBackend } from "./test-backend";

const SHEET_PATH = path.join(__dirname, "imported-venues.csv");
const VENUE_NAME = "U Křivé zátky";
const EMAIL = "jana@decivino.test";
const STARS_BY_CRITERION = { wine: 5, service: 4, ambience: 3, value: 2 };

export const EXPECTED_RATING = { ...STARS_BY_CRITERION, comment: "Výborná Pálava." };

/** A guest finds a venue of the imported sheet, signs in for the first time and rates it. */
export const IMPORTED_VENUE_FLOW: Flow = {
  path: "/",
  venueName: VENUE_NAME,
  scenes: {
    map: [],
    suggestions: [fillField("discovery.search.label", VENUE_NAME, "searchbox")],
    venue: [pressControl(new RegExp(`^${VENUE_NAME}`))],
    "rating-form": [
      pressControl("rating.add"),
      fillField("auth.email.label", EMAIL),
      pressControl("auth.email.submit"),
      enterMailedCode(EMAIL),
      fillField("profile.displayName", "Jana"),
      pressControl("auth.name.submit"),
      ...Object.entries(STARS_BY_CRITERION).map(([criterion, stars]) =>
        chooseOption(`vocabulary.criterion.${criterion}`, new RegExp(`^${stars}`)),
      ),
      fillField("rating.comment", EXPECTED_RATING.comment),
    ],
    rated: [pressControl("common.save"), waitForText("rating.saved")],
  },
};

export function importVenues(backend: TestBackend) {
  return backend.runCli("import-venues", SHEET_PATH, "--approve");
}

export async function listVenueRatings(backend: TestBackend) {
  const { id } = await backend.getVenueByName(VENUE_NAME);
  return (await backend.guest.venues.listRatings(id)).items;
}
