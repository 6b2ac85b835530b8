import type { LocationService } from "@/device/device-services";

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 60_000, timeout: 15_000 };

function readPosition(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, POSITION_OPTIONS),
  );
}

export const locationService: LocationService = {
  // With `granted`, the runtime would read and store the position for a map that the console lacks.
  getPermissionStatus: () => Promise.resolve("undetermined"),

  // A browser asks for permission only when a position is requested.
  async requestPermission() {
    const result = await readPosition();
    return "code" in result && result.code === result.PERMISSION_DENIED ? "denied" : "granted";
  },

  async getPosition() {
    const result = await readPosition();
    if ("code" in result) return null;
    return { lat: result.coords.latitude, lng: result.coords.longitude };
  },
};
