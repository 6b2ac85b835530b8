import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useLanguage } from "@/stores/preferences-store";

/** Where the app shows a guest's screen, the console opens the public page with the same path. */
export function PublicPageRedirect(): null {
  const url = `${usePathname()}?lang=${useLanguage()}`;
  const openPage = useEffectEvent(() => {
    if (!router.canGoBack()) return location.replace(url);
    window.open(url, "_blank", "noopener");
    router.back();
  });

  useEffect(() => openPage(), []);

  return null;
}
