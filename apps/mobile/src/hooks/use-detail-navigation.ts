import { useNavigationContainerRef } from "expo-router";
import { StackActions } from "expo-router/react-navigation";

type DetailNavigation = {
  openVenue: (venueId: string) => void;
  openWine: (wineId: string) => void;
};

/**
 * Pushes the two most opened screens onto the active tab's stack by route name. For a path,
 * `router.push` first compiles and sorts the patterns of every route in every tab.
 */
export function useDetailNavigation(): DetailNavigation {
  const navigation = useNavigationContainerRef();

  return {
    openVenue: (venueId) =>
      navigation.dispatch(StackActions.push("venue/[venueId]/index", { venueId })),
    openWine: (wineId) => navigation.dispatch(StackActions.push("wine/[wineId]", { wineId })),
  };
}
