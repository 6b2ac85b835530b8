import type { AdminVenue } from "@decivino/validators";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useLinkActions } from "@/hooks/use-link-actions";
import type { MenuAction } from "@/lib/menu-action";

/** Returns the menu actions with which an administrator checks a venue. */
export function useVenueActions(venue: AdminVenue): (MenuAction | false)[] {
  const { t } = useTranslation();
  const { openDialer, openDirections, openUrl } = useLinkActions();
  const { id, phone, formattedPhone, website } = venue;

  return [
    {
      icon: "store-cog-outline",
      title: t("admin.openConsole"),
      onPress: () => router.push(`/operator/${id}`),
    },
    venue.isPositionApproximate && {
      icon: "map-marker-question-outline",
      title: t("operator.position.action"),
      onPress: () => router.push(`/operator/${id}/position`),
    },
    !venue.isPositionApproximate && {
      icon: "map-marker-outline",
      title: t("admin.venues.openMap"),
      onPress: () => openDirections(venue),
    },
    phone !== null && {
      icon: "phone-outline",
      title: t("admin.venues.call"),
      description: formattedPhone ?? phone,
      onPress: () => openDialer(phone),
    },
    website !== null && {
      icon: "web",
      title: t("admin.venues.openWebsite"),
      description: website,
      onPress: () => openUrl(website),
    },
  ];
}
