import { router } from "expo-router";

/** Falls back to the first tab when a link opened the screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
