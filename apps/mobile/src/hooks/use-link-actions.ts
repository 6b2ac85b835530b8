import { useTranslation } from "react-i18next";
import type { LinkService } from "@/device/device-services";
import { showToast } from "@/stores/toast-store";
import { useAppRuntime } from "./use-app-runtime";

type LinkActions = {
  [Name in keyof LinkService]: (...parameters: Parameters<LinkService[Name]>) => void;
};

/** Opens other apps, and shows a toast when the device has none for the link. */
export function useLinkActions(): LinkActions {
  const { t } = useTranslation();
  const { links } = useAppRuntime();

  function showToastOnFailure(linkResult: Promise<void>, message: string): void {
    linkResult.catch(() => showToast(message));
  }

  return {
    openDialer: (phoneNumber) =>
      showToastOnFailure(
        links.openDialer(phoneNumber),
        t("venue.linkFailed.dialer", { phoneNumber }),
      ),
    openDirections: (destination) =>
      showToastOnFailure(links.openDirections(destination), t("venue.linkFailed.maps")),
    openUrl: (url) => showToastOnFailure(links.openUrl(url), t("venue.linkFailed.url")),
    openSettings: () => showToastOnFailure(links.openSettings(), t("errors.internal_error")),
  };
}
