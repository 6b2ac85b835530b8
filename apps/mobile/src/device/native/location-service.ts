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
  getPermissionStatus: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  async getPosition() {
    const position = await readPosition().catch(() => null);
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
