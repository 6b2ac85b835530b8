import { formatEventPeriod, formatWineTitle } from "@decivino/common";
import type { EventWithVenue, VenueSummary, WineWithVenue } from "@decivino/validators";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useLanguage } from "@/stores/preferences-store";
import { useAppRuntime } from "./use-app-runtime";

type ShareActions = {
  shareLink: (title: string, url: string) => void;
  shareVenue: (venue: VenueSummary) => void;
  shareWine: (wine: WineWithVenue) => void;
  shareEvent: (event: EventWithVenue) => void;
};

/** Each message carries a link that opens the app or, without it, the public page. */
export function useShareActions(): ShareActions {
  const { t } = useTranslation();
  const language = useLanguage();
  const { backendUrl, sharing } = useAppRuntime();
  const { mutate: shareMessage } = useMutation({
    mutationFn: sharing.shareMessage,
    meta: { hasOwnInvalidation: true },
  });

  return {
    shareLink: (title, url) => shareMessage({ subject: title, text: title, url }),
    shareVenue: ({ id, name, address }) =>
      shareMessage({
        subject: name,
        text: t("venue.shareText", { name, address }),
        url: `${backendUrl}/venue/${id}`,
      }),
    shareWine: (wine) => {
      const title = formatWineTitle(wine, t);
      shareMessage({
        subject: title,
        text: t("wine.shareText", {
          wine: wine.producer === "" ? title : `${title} (${wine.producer})`,
          venue: wine.venue.name,
        }),
        url: `${backendUrl}/wine/${wine.id}`,
      });
    },
    shareEvent: (event) =>
      shareMessage({
        subject: event.title,
        text: t(`event.shareText.${event.status}`, {
          title: event.title,
          venue: event.venue.name,
          period: formatEventPeriod(event, event.venue.timeZone, "full", language),
        }),
        url: `${backendUrl}/event/${event.id}`,
      }),
  };
}
