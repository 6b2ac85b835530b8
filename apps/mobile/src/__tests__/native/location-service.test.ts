import { locationService } from "@/device/native/location-service";
import * as Location from "expo-location";

jest.mock("expo-location");
const location = jest.mocked(Location);

beforeEach(() => {
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 50.08, longitude: 14.42 },
  });
});

it.each([
  ["granted", { status: "granted", granted: true, canAskAgain: true }],
  ["undetermined", { status: "undetermined", granted: false, canAskAgain: true }],
  ["undetermined", { status: "denied", granted: false, canAskAgain: true }],
  ["denied", { status: "denied", granted: false, canAskAgain: false }],
])("reads the permission as %s from %j without prompting", async (expectedStatus, response) => {
  location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await locationService.getPermissionStatus()).toBe(expectedStatus);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it("returns the answer to the foreground permission prompt", async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });

  expect(await locationService.requestPermission()).toBe("granted");
});

it("returns a position from the last minute without waiting for a new one", async () => {
  location.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 49.19, longitude: 16.6 },
  });

  expect(await locationService.getPosition()).toEqual({ lat: 49.19, lng: 16.6 });
  expect(location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 60_000 });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it("requests a new position, without the settings dialog, when none is cached", async () => {
  expect(await locationService.getPosition()).toEqual({ lat: 50.08, lng: 14.42 });
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

it("returns null when location services are off", async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await locationService.getPosition()).toBeNull();
});

it("returns null when the provider fails", async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error("Current location is unavailable"));

  expect(await locationService.getPosition()).toBeNull();
});
