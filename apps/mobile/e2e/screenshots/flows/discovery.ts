import { POSITION_PRESETS } from "@decivino/dev-preview/src/device/position-presets";
import { AMENITIES, type Amenity } from "@decivino/validators";
import type { Flow } from "../flow";
import { closeSheet, fillField, goOffline, pressControl, pressMapPin, waitForText } from "../steps";

const selectAmenities = (amenities: Amenity[]) =>
  amenities.map((amenity) => pressControl(`venue.amenities.${amenity}.yes`, "checkbox"));
const searchPlaces = (text: string) => fillField("discovery.search.label", text, "searchbox");
const searchWines = (text: string) => fillField("wineSearch.label", text, "searchbox");

export const DISCOVERY_FLOWS: Flow[] = [
  {
    path: "/",
    scenes: {
      map: [],
      "venue-list": [pressControl("discovery.showList")],
      "radius-sheet": [pressControl("discovery.radius.title")],
      "open-at-sheet": [closeSheet, pressControl("discovery.filter.openAt")],
      "place-search": [closeSheet, pressControl("discovery.search.label", "searchbox")],
      "place-suggestions": [searchPlaces("Pra"), waitForText("discovery.search.places")],
      "venue-suggestions": [searchPlaces("Réva"), waitForText(/^Křižíkova/)],
      "place-misspelled": [searchPlaces("Olomuoc"), waitForText("discovery.search.didYouMean")],
      "place-not-found": [searchPlaces("qqxxzz"), waitForText("discovery.search.notFound")],
      "place-search-offline": [
        goOffline,
        searchPlaces("Tře"),
        waitForText("discovery.search.offline"),
      ],
    },
  },
  {
    path: "/",
    scenes: {
      "map-selection": [pressMapPin],
      "venue-filter-sheet": [
        pressControl("discovery.filters.title"),
        ...selectAmenities(["stepFree", "dogs"]),
      ],
      "map-filtered": [closeSheet],
    },
  },
  {
    path: "/",
    position: { lat: 52.268, lng: 20.987 },
    scenes: { "map-minimal-venue": [waitForText(/Mickiewicza/)] },
  },
  {
    path: "/",
    position: POSITION_PRESETS.Olomouc,
    scenes: {
      "map-filtered-empty": [
        pressControl("discovery.filters.title"),
        ...selectAmenities(AMENITIES),
        closeSheet,
        waitForText("discovery.empty.filtered.message"),
      ],
    },
  },
  {
    path: "/",
    position: POSITION_PRESETS.Ostrava,
    scenes: {
      "map-empty": [waitForText("discovery.empty.nearest")],
      "wine-search-empty": [pressControl("common.tabs.wines", "tab")],
    },
  },
  {
    path: "/",
    permissionAnswers: { location: "deny" },
    scenes: { "map-location-denied": [pressControl("discovery.myLocation")] },
  },
  {
    path: "/wines",
    scenes: {
      "wine-search": [],
      "wine-sort-sheet": [pressControl("wineSearch.sortTitle")],
      "wine-search-no-match": [
        closeSheet,
        searchWines("qqxxzz"),
        waitForText("wineSearch.noMatch.title"),
      ],
      "wine-search-place": [pressControl("wineSearch.changePlace")],
    },
  },
];
