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

function createLocation(position, permissionStatus = "granted") {
  return { getPermissionStatus: async () => permissionStatus, getPosition: async () => position };
}

async function launchApp(location) {
  const outcome = centerOnUser(location);
  await jest.advanceTimersByTimeAsync(4000);
  return outcome;
}

function getCenter() {
  return useSearchStore.getState().center;
}

beforeEach(() => {
  useSearchStore.setState(useSearchStore.getInitialState());
  getLocales.mockReturnValue([{ regionCode: "CZ" }]);
});

it.each([
  ["denied", createLocation(POSITION, "denied")],
  ["denied", createLocation(POSITION, "undetermined")],
  ["unavailable", createLocation(null)],
  ["timeout", createLocation(HANGING_POSITION)],
])("falls back to the capital when the outcome is %s", async (expectedOutcome, location) => {
  expect(await launchApp(location)).toBe(expectedOutcome);
  expect(getCenter()).toEqual({ kind: "capital", country: "CZ", lat: 50.088, lng: 14.421 });
});

it.each([
  ["AT", "cs", "Vídeň"],
  ["US", "pl", "Washington"],
  [null, "pl", "Warszawa"],
  ["150", "en", "Prague"],
])("chooses the capital for region %s and language %s", async (regionCode, language, expected) => {
  getLocales.mockReturnValue([{ regionCode }]);
  setLanguage(language);

  await launchApp(createLocation(null));

  expect(getCapitalName(getCenter().country, language)).toBe(expected);
});

it("keeps the last position on a timeout, and replaces it by the last place once denied", async () => {
  selectPlace(BRNO);
  await launchApp(createLocation(POSITION));

  await launchApp(createLocation(HANGING_POSITION));
  expect(getCenter()).toEqual({ kind: "position", ...POSITION });

  await launchApp(createLocation(POSITION, "denied"));
  expect(useSearchStore.getState()).toMatchObject({ center: BRNO, userPosition: null });
});

it("stores the position only as the rounded centre", async () => {
  await launchApp(createLocation(POSITION));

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
  await launchApp(createLocation(latePosition));

  performAction();
  await jest.advanceTimersByTimeAsync(2000);

  expect(useSearchStore.getState()).toMatchObject({
    center: expectedCenter,
    userPosition: POSITION,
  });
});

it("follows a user who moved, but ignores jitter and keeps a searched place", async () => {
  await launchApp(createLocation(POSITION));

  await refreshUserPosition(createLocation(moveNorth(POSITION, 0.03)));
  expect(getCenter()).toMatchObject(POSITION);

  await refreshUserPosition(createLocation(moveNorth(POSITION, 3)));
  expect(getCenter()).toMatchObject(moveNorth(POSITION, 3));

  selectPlace(BRNO);
  await refreshUserPosition(createLocation(POSITION));
  expect(getCenter()).toMatchObject(BRNO);
});
