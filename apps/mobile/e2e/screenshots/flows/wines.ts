import type { Flow } from "../flow";
import { goBack, pressControl, waitForText } from "../steps";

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
];
