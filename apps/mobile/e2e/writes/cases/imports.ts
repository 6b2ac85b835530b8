import { API } from "@decivino/common";
import { createNewOperator, NEW_VENUE_NAME } from "../../screenshots/accounts";
import { fillField, pressControl, waitForText } from "../../screenshots/steps";
import type { WriteCase } from "../write-case";

const pasteCells = [
  pressControl("wineImport.paste.title"),
  fillField("wineImport.paste.label", "Name\tProducer\tColour\t100 ml\nBarolo\tCascina\tred\t395"),
];
const createDraft = pressControl("wineImport.paste.submit");
const publishDraft = pressControl("wineImport.review.publish");

const IMPORT_OPTIONS = {
  path: "/operator/:venue/wines/import",
  venueName: NEW_VENUE_NAME,
  login: createNewOperator,
  readState: ({ account, venue }) => account.venues.getVenue(venue.id),
  expectedState: { wines: [{ name: "Barolo", priceMinor: 39500 }] },
} satisfies Partial<WriteCase>;

export const IMPORT_CASES: WriteCase[] = [
  {
    ...IMPORT_OPTIONS,
    name: "drafting a wine list",
    endpoint: API.wineImport.createDraft,
    steps: [...pasteCells, createDraft],
    recoverySteps: [createDraft, publishDraft, waitForText("wineImport.imported")],
  },
  {
    ...IMPORT_OPTIONS,
    name: "publishing a reviewed wine list",
    endpoint: API.wineImport.applyReview,
    steps: [...pasteCells, createDraft, publishDraft],
    recoverySteps: [publishDraft, waitForText("wineImport.imported")],
  },
];
