import { filterByRadius } from "@decivino/common";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { getCapitalName } from "@/lib/discovery/capitals";
import { centerOnUser, refreshUserPosition } from "@/runtime/user-location";
import { setLanguage } from "@/stores/preferences-store";
import { selectPlace, useSearchStore } from "@/stores/search-store";
import { moveNorth } from "./venue-fixtures";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => []) }));
jest.useFakeTimers();

const POSITION = { lat: 49.593812, lng: 17.250934 };
const BRNO = { name: "Brno", lat: 49.195, lng: 16.607 };
const HANGING_POSITION = new Promise(() => {});

const PRAGUE = { lat: 50.08, lng: 14.42 };
const VIENNA = { lat: 48.21, lng: 16.37 };
const WARSAW = { lat: 52.23, lng: 21.01 };

const listNearest = jest.fn();

function setVenues(venues) {
  listNearest.mockImplementation(async (center) => ({
    items: filterByRadius(venues, center, Infinity).map(({ item }) => item),
  }));
}

function createDependencies(position, permissionStatus = "granted") {
  return {
    location: {
      getPermissionStatus: async () => permissionStatus,
      getPosition: async () => position,
    },
    backendClient: { venues: { listNearest } },
  };
}

async function launchApp(dependencies) {
  const outcome = centerOnUser(dependencies);
  await jest.advanceTimersByTimeAsync(4000);
  return outcome;
}

function getCenter() {
  return useSearchStore.getState().center;
}

beforeEach(() => {
  useSearchStore.setState(useSearchStore.getInitialState());
  getLocales.mockReturnValue([{ regionCode: "CZ" }]);
  setVenues([PRAGUE]);
});

it.each([
  ["denied", createDependencies(POSITION, "denied")],
  ["denied", createDependencies(POSITION, "undetermined")],
  ["unavailable", createDependencies(null)],
  ["timeout", createDependencies(HANGING_POSITION)],
])("falls back to the capital when the outcome is %s", async (expectedOutcome, dependencies) => {
  expect(await launchApp(dependencies)).toBe(expectedOutcome);
  expect(getCenter()).toEqual({ kind: "capital", country: "CZ", lat: 50.088, lng: 14.421 });
});

it.each([
  ["AT", "cs", "Vídeň", [PRAGUE, VIENNA]],
  ["US", "pl", "Warszawa", [PRAGUE, WARSAW]],
  ["PL", "pl", "Praga", [PRAGUE]],
  ["US", "pl", "Washington", []],
  [null, "pl", "Warszawa", []],
  ["150", "en", "Prague", []],
])(
  "chooses for region %s and language %s the capital %s",
  async (regionCode, language, expectedName, venues) => {
    getLocales.mockReturnValue([{ regionCode }]);
    setLanguage(language);
    setVenues(venues);

    await launchApp(createDependencies(null));

    expect(getCapitalName(getCenter().country, language)).toBe(expectedName);
  },
);

it("replaces a capital that was chosen offline, and keeps the replacement offline", async () => {
  getLocales.mockReturnValue([{ regionCode: "US" }]);
  const countries = [];

  for (const isOnline of [false, true, false]) {
    if (!isOnline) listNearest.mockRejectedValueOnce(new Error("network request failed"));
    await launchApp(createDependencies(null, "denied"));
    countries.push(getCenter().country);
  }

  expect(countries).toEqual(["US", "CZ", "CZ"]);
});

it("keeps the last position when a fix fails, and replaces it by the last place once denied", async () => {
  selectPlace(BRNO);
  await launchApp(createDependencies(POSITION));

  for (const position of [null, HANGING_POSITION]) {
    await launchApp(createDependencies(position));
    expect(useSearchStore.getState()).toMatchObject({ center: POSITION, isPositionOutdated: true });
  }

  await launchApp(createDependencies(POSITION, "denied"));
  expect(useSearchStore.getState()).toMatchObject({
    center: { ...BRNO, isFallback: true },
    userPosition: null,
  });
});

it("stores the position only as the rounded centre", async () => {
  await launchApp(createDependencies(POSITION));

  expect((await AsyncStorage.getItem("decivino:search")).match(/\d+\.\d+/g)).toEqual([
    "49.594",
    "17.251",
  ]);
});

it.each([
  ["replaces the fallback", () => {}, POSITION],
  ["leaves a place chosen meanwhile", () => selectPlace(BRNO), BRNO],
])("applies a late position that %s", async (_description, performAction, expectedCenter) => {
  const latePosition = new Promise((resolve) => setTimeout(() => resolve(POSITION), 6000));
  await launchApp(createDependencies(latePosition));

  performAction();
  await jest.advanceTimersByTimeAsync(2000);

  expect(useSearchStore.getState()).toMatchObject({
    center: expectedCenter,
    userPosition: POSITION,
  });
});

it.each([
  [0.05, 0],
  [3, 1],
])(
  "after a first fix %s km from the stored position, resets the lists %s times",
  async (distanceKm, expectedRevision) => {
    useSearchStore.setState({ center: { kind: "position", ...POSITION } });
    const position = moveNorth(POSITION, distanceKm);

    await launchApp(createDependencies(position));

    expect(useSearchStore.getState()).toMatchObject({
      center: position,
      centerRevision: expectedRevision,
    });
  },
);

it("follows a user who moved, but ignores jitter and keeps a searched place", async () => {
  await launchApp(createDependencies(POSITION));

  await refreshUserPosition(createDependencies(moveNorth(POSITION, 0.03)));
  expect(getCenter()).toMatchObject(POSITION);

  await refreshUserPosition(createDependencies(moveNorth(POSITION, 3)));
  expect(getCenter()).toMatchObject(moveNorth(POSITION, 3));

  selectPlace(BRNO);
  await refreshUserPosition(createDependencies(POSITION));
  expect(getCenter()).toMatchObject(BRNO);
});
