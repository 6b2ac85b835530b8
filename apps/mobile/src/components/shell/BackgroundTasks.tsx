import { useAccountSync } from "@/hooks/account/use-account";
import { useAccountPrefetch } from "@/hooks/account/use-account-prefetch";
import { useNavigationReset } from "@/hooks/auth/use-navigation-reset";
import { useFavouritePrefetch } from "@/hooks/favourites/use-favourite-prefetch";
import { usePushNavigation } from "@/hooks/push/use-push-navigation";
import { usePushRegistration } from "@/hooks/push/use-push-registration";
import { useNavigationRefetch } from "@/hooks/use-navigation-refetch";

/** A leaf component, so that the state of these hooks renders nothing else. */
export function BackgroundTasks(): null {
  useAccountSync();
  useAccountPrefetch();
  useFavouritePrefetch();
  useNavigationRefetch();
  useNavigationReset();
  usePushRegistration();
  usePushNavigation();
  return null;
}
