import * as Location from "expo-location";
import type { LocationService } from "../device-services";

const MAX_CACHED_POSITION_AGE_MS = 60_000;

async function readPosition(): Promise<Location.LocationObject | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;
  const cachedPosition = await Location.getLastKnownPositionAsync({
    maxAge: MAX_CACHED_POSITION_AGE_MS,
  });
  return (
    cachedPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const locationService: LocationService = {
  async getPermissionStatus() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return "granted";
    // Android reports an expired "Only this time" grant with the status `denied`.
    return canAskAgain ? "undetermined" : "denied";
  },

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const position = await readPosition().catch(() => null);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
