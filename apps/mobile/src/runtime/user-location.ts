import { calculateDistanceKm } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { getLocales } from "expo-localization";
import type { LocationService } from "@/device/device-services";
import { getCapitalCenter } from "@/lib/discovery/capitals";
import { createPlaceCenter, type SearchCenter } from "@/lib/discovery/search-area";
import { applyTimeout } from "@/lib/promise-timeout";
import { usePreferencesStore } from "@/stores/preferences-store";
import {
  markPositionOutdated,
  setSearchCenter,
  setUserPosition,
  useSearchStore,
} from "@/stores/search-store";

const POSITION_TIMEOUT_MS = 4000;

/** A smaller change is within the error of a position fix. */
const MIN_MOVEMENT_KM = 0.1;

type LocationOutcome = "located" | "denied" | "unavailable" | "timeout";
type CenterPredicate = (position: Coordinates) => boolean;

function getSearchCenter(): SearchCenter | null {
  return useSearchStore.getState().center;
}

function getFallbackCenter(): SearchCenter {
  const [lastPlace] = useSearchStore.getState().recentPlaces;
  return lastPlace
    ? createPlaceCenter(lastPlace)
    : getCapitalCenter(getLocales()[0].regionCode, usePreferencesStore.getState().language);
}

async function updatePosition(
  location: LocationService,
  shouldMoveCenter: CenterPredicate,
): Promise<LocationOutcome> {
  const isGranted = (await location.getPermissionStatus()) === "granted";
  const position = isGranted ? await location.getPosition() : null;
  setUserPosition(position);
  if (!position) return isGranted ? "unavailable" : "denied";

  if (shouldMoveCenter(position)) setSearchCenter({ kind: "position", ...position });
  return "located";
}

/** Never overrides a centre that the user chose meanwhile. A position that arrives after the timeout still applies. */
async function locateUser(
  location: LocationService,
  shouldMoveCenter: CenterPredicate,
): Promise<LocationOutcome> {
  let expectedCenter = getSearchCenter();
  const update = updatePosition(
    location,
    (position) => getSearchCenter() === expectedCenter && shouldMoveCenter(position),
  );
  const outcome = (await applyTimeout(update, POSITION_TIMEOUT_MS)) ?? "timeout";
  if (outcome === "timeout") markPositionOutdated();

  // A slow fix, as in a cellar, keeps the last position. Denying or switching off location erases it.
  const center = getSearchCenter();
  const isLocationDisabled = outcome === "denied" || outcome === "unavailable";
  if (center === null || (center.kind === "position" && isLocationDisabled)) {
    expectedCenter = getFallbackCenter();
    setSearchCenter(expectedCenter);
  }
  return outcome;
}

/** Does not ask for permission. The search has a centre afterwards, whatever the outcome. */
export function centerOnUser(location: LocationService): Promise<LocationOutcome> {
  return locateUser(location, () => true);
}

/** Updates the position, and moves the centre with it unless the user chose that centre. */
export function refreshUserPosition(location: LocationService): Promise<LocationOutcome> {
  const center = getSearchCenter();
  const isAutomaticCenter = center?.kind === "position" || center?.kind === "capital";
  return locateUser(
    location,
    (position) =>
      !center || (isAutomaticCenter && calculateDistanceKm(center, position) > MIN_MOVEMENT_KM),
  );
}
