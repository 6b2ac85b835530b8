import { calculateDistanceKm, type BackendClient } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import { focusManager } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import type { LocationService, Unsubscribe } from "@/device/device-services";
import { listCapitalCenters } from "@/lib/discovery/capitals";
import { createPlaceCenter, type SearchCenter } from "@/lib/discovery/search-area";
import { applyTimeout } from "@/lib/promise-timeout";
import { usePreferencesStore } from "@/stores/preferences-store";
import {
  markPositionOutdated,
  refineSearchCenter,
  setSearchCenter,
  setUserPosition,
  useSearchStore,
} from "@/stores/search-store";

const POSITION_TIMEOUT_MS = 4000;
const CAPITAL_TIMEOUT_MS = 2000;
const CAPITAL_RADIUS_KM = 10;

/** A smaller change is within the error of a position fix. */
const MIN_MOVEMENT_KM = 0.1;

export type LocationDependencies = { location: LocationService; backendClient: BackendClient };
type LocationOutcome = "located" | "denied" | "unavailable" | "timeout";
type CenterPredicate = (position: Coordinates) => boolean;

function getSearchCenter(): SearchCenter | null {
  return useSearchStore.getState().center;
}

async function findCapitalWithVenues(
  backendClient: BackendClient,
  capitals: SearchCenter[],
): Promise<SearchCenter | null> {
  for (const capital of capitals) {
    const { lat, lng } = capital;
    const { items } = await backendClient.venues.listNearest({ lat, lng });
    if (items[0] && calculateDistanceKm(capital, items[0]) <= CAPITAL_RADIUS_KM) return capital;
  }
  return null;
}

/** Returns the last searched place, else the first capital with venues, else the default capital. */
async function findFallbackCenter(backendClient: BackendClient): Promise<SearchCenter | undefined> {
  const { center, recentPlaces } = useSearchStore.getState();
  if (recentPlaces[0]) return { ...createPlaceCenter(recentPlaces[0]), isFallback: true };

  const { language } = usePreferencesStore.getState();
  const capitals = listCapitalCenters(getLocales()[0].regionCode, language);
  const capitalRequest = findCapitalWithVenues(backendClient, capitals).catch(() => null);
  const capital = await applyTimeout(capitalRequest, CAPITAL_TIMEOUT_MS);
  const isUnchanged = center?.kind === "capital" && (!capital || capital.lat === center.lat);
  return isUnchanged ? center : (capital ?? capitals[0]);
}

/** True for the first fix after a start, if the user is still at the stored, rounded position. */
function confirmsStoredCenter(position: Coordinates): boolean {
  const { center, userPosition } = useSearchStore.getState();
  return (
    userPosition === null &&
    center?.kind === "position" &&
    calculateDistanceKm(center, position) <= MIN_MOVEMENT_KM
  );
}

async function updatePosition(
  location: LocationService,
  shouldMoveCenter: CenterPredicate,
): Promise<LocationOutcome> {
  if ((await location.getPermissionStatus()) !== "granted") {
    setUserPosition(null);
    return "denied";
  }
  const position = await location.getPosition();
  if (!position) return "unavailable";

  const applyCenter = confirmsStoredCenter(position) ? refineSearchCenter : setSearchCenter;
  setUserPosition(position);
  if (shouldMoveCenter(position)) applyCenter({ kind: "position", ...position });
  return "located";
}

/** Never overrides a centre that the user chose meanwhile. A position that arrives after the timeout still applies. */
async function locateUser(
  { location, backendClient }: LocationDependencies,
  shouldMoveCenter: CenterPredicate,
): Promise<LocationOutcome> {
  let expectedCenter = getSearchCenter();
  const update = updatePosition(
    location,
    (position) => getSearchCenter() === expectedCenter && shouldMoveCenter(position),
  );
  const outcome = (await applyTimeout(update, POSITION_TIMEOUT_MS)) ?? "timeout";
  // A slow or failed fix, as in a cellar, keeps the last position. Denying the permission erases it.
  if (outcome === "timeout" || outcome === "unavailable") markPositionOutdated();

  const center = getSearchCenter();
  const needsFallback =
    !center || center.kind === "capital" || (center.kind === "position" && outcome === "denied");
  const fallbackCenter = needsFallback && (await findFallbackCenter(backendClient));
  if (fallbackCenter && fallbackCenter !== center && getSearchCenter() === center) {
    expectedCenter = fallbackCenter;
    setSearchCenter(fallbackCenter);
  }
  return outcome;
}

/** Does not ask for permission. The search has a centre afterwards, whatever the outcome. */
export function centerOnUser(dependencies: LocationDependencies): Promise<LocationOutcome> {
  return locateUser(dependencies, () => true);
}

/** Updates the position, and moves the centre with it unless the user chose that centre. */
export function refreshUserPosition(dependencies: LocationDependencies): Promise<LocationOutcome> {
  const center = getSearchCenter();
  const isAutomaticCenter = center?.kind === "position" || center?.kind === "capital";
  return locateUser(
    dependencies,
    (position) =>
      !center || (isAutomaticCenter && calculateDistanceKm(center, position) > MIN_MOVEMENT_KM),
  );
}

/** Locates the user as soon as onboarding is complete, and then on each return to the foreground. */
export function startLocationUpdates(dependencies: LocationDependencies): Unsubscribe {
  const isOnboarded = (): boolean => usePreferencesStore.getState().hasCompletedOnboarding;

  if (isOnboarded()) void centerOnUser(dependencies);
  const unsubscribeFromPreferences = usePreferencesStore.subscribe((_state, previousState) => {
    if (isOnboarded() && !previousState.hasCompletedOnboarding) void centerOnUser(dependencies);
  });
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused && isOnboarded()) void refreshUserPosition(dependencies);
  });
  return () => {
    unsubscribeFromPreferences();
    unsubscribeFromFocus();
  };
}
