import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";
import { WineList } from "@/components/wine/WineList";
import { useVenueQuery } from "@/hooks/venues/use-venue-query";

export default function WineListScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useVenueQuery(venueId);
  return (
    <VenueSubscreen title={t("wine.list.title")} query={venueQuery}>
      {(venue) => <WineList venue={venue} />}
    </VenueSubscreen>
  );
}
