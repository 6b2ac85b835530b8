import { useAccountSync } from "@/hooks/account/use-account";
import { useFavouritePrefetch } from "@/hooks/favourites/use-favourite-prefetch";
import { usePushNavigation } from "@/hooks/push/use-push-navigation";
import { usePushRegistration } from "@/hooks/push/use-push-registration";

/** A leaf component, so that the state of these hooks renders nothing else. */
export function BackgroundTasks(): null {
  useAccountSync();
  useFavouritePrefetch();
  usePushRegistration();
  usePushNavigation();
  return null;
}
