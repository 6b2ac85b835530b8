import type { ReactElement } from "react";
// Evaluated after the first frame, so that the first animation does not wait for it.
import "react-native-reanimated";
import { useAccountSync } from "@/hooks/account/use-account";
import { useAccountPrefetch } from "@/hooks/account/use-account-prefetch";
import { useFavouritePrefetch } from "@/hooks/favourites/use-favourite-prefetch";
import { usePushRegistration } from "@/hooks/push/use-push-registration";
import { useNavigationRefetch } from "@/hooks/use-navigation-refetch";

/** Renders at each navigation, which the other tasks' queries need not. */
function NavigationRefetch(): null {
  useNavigationRefetch();
  return null;
}

/** Outside the screens, so that the state of these hooks renders nothing else. */
export function BackgroundTasks(): ReactElement {
  useAccountSync();
  useAccountPrefetch();
  useFavouritePrefetch();
  usePushRegistration();
  return <NavigationRefetch />;
}
