import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useLinkActions } from "@/hooks/use-link-actions";
import { centerOnUser } from "@/runtime/user-location";
import { showToast } from "@/stores/toast-store";

type MyLocation = { isLocating: boolean; requestLocation: () => void };

/** The user's own request to be located: it may ask for permission, and it explains a failure. */
export function useMyLocation(): MyLocation {
  const { t } = useTranslation();
  const { location, backendClient } = useAppRuntime();
  const { openSettings } = useLinkActions();
  const [isLocating, setIsLocating] = useState(false);

  async function locateWithPermission(): Promise<void> {
    if ((await location.getPermissionStatus()) === "undetermined")
      await location.requestPermission();

    const outcome = await centerOnUser({ location, backendClient });
    if (outcome === "located") return;

    showToast(
      t(`discovery.location.${outcome}`),
      outcome === "denied" ? { label: t("common.settings"), onPress: openSettings } : undefined,
    );
  }

  return {
    isLocating,
    requestLocation() {
      setIsLocating(true);
      void locateWithPermission().finally(() => setIsLocating(false));
    },
  };
}
