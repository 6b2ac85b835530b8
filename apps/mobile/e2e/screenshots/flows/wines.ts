import type { Flow, Step } from "../flow";
import { closeSheet, fillField, goBack, pressControl, waitForText } from "../steps";

const repriceWines: Step = async ({ backend }) => {
  const { operator } = await backend.signIn("admin");
  for (const { id } of (await backend.getVenueByName("Třetí deci")).wines)
    await operator.updateWine(id, { priceMinor: 14_100 });
};

export const WINE_FLOWS: Flow[] = [
  {
    path: "/wines",
    scenes: {
      "wine-filter-sheet": [
        pressControl("discovery.filters.title"),
        pressControl("vocabulary.colour.white", "checkbox"),
        pressControl("vocabulary.colour.red", "checkbox"),
        pressControl(/150/, "checkbox"),
      ],
      "wine-search-filtered": [pressControl("wineSearch.showWines")],
      "wine-list-from-search": [
        pressControl("wineSearch.moreHere"),
        waitForText("wine.list.searchMatches"),
      ],
      "wine-search-by-price": [
        goBack,
        pressControl("wineSearch.sortTitle"),
        pressControl("wineSearch.sort.price", "radio"),
      ],
    },
  },
  {
    path: "/operator/:venue/wines/:wine",
    login: "operator",
    scenes: {
      "wine-country-sheet": [pressControl("operator.wineForm.country")],
      "wine-deletion": [closeSheet, pressControl("operator.wineDeletion.action")],
      "wine-zero-price": [
        pressControl("common.cancel"),
        fillField("operator.wineForm.price", "0"),
        pressControl("common.save"),
      ],
      "wine-conflict": [
        repriceWines,
        pressControl("operator.wineForm.saveAnyway"),
        waitForText("operator.conflictingValue"),
      ],
    },
  },
];
