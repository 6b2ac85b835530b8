import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";
import { WineList } from "@/components/wine/WineList";
import { useVenueQuery } from "@/hooks/venues/use-venue-query";
import { useSearchStore } from "@/stores/search-store";

export default function WineListScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId, filter } = useLocalSearchParams<{ venueId: string; filter?: "search" }>();
  const [initialFilter] = useState(() => {
    const { wineFilter, wineSearchText } = useSearchStore.getState();
    return filter === "search" ? { ...wineFilter, q: wineSearchText || undefined } : {};
  });
  const venueQuery = useVenueQuery(venueId);
  return (
    <VenueSubscreen title={t("wine.list.title")} query={venueQuery}>
      {(venue) => <WineList venue={venue} initialFilter={initialFilter} />}
    </VenueSubscreen>
  );
}
