import type { VenueDetail, VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { useLinkActions } from "@/hooks/use-link-actions";
import { OpeningHoursRow } from "./OpeningHoursRow";

type VenueInformationProps = {
  venue: VenueSummary & Partial<Pick<VenueDetail, "phone" | "formattedPhone" | "website">>;
};

export function VenueInformation({ venue }: VenueInformationProps): ReactElement {
  const { t } = useTranslation();
  const { openDialer, openUrl } = useLinkActions();
  const { phone, formattedPhone, website } = venue;

  return (
    <RowGroup>
      {venue.activeWineCount > 0 && (
        <MenuRow
          icon="glass-wine"
          title={t("vocabulary.wineCount", { count: venue.activeWineCount })}
          onPress={() => router.push(`/venue/${venue.id}/wines`)}
        />
      )}
      <OpeningHoursRow schedule={venue} />
      {phone && (
        <MenuRow
          icon="phone-outline"
          title={formattedPhone ?? phone}
          onPress={() => openDialer(phone)}
        />
      )}
      {website && (
        <MenuRow
          icon="web"
          title={website.replace(/^https?:\/\/(www\.)?|\/?([?#].*)?$/g, "")}
          onPress={() => openUrl(website)}
        />
      )}
    </RowGroup>
  );
}
