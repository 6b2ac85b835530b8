import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventList } from "@/components/event/EventList";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";
import { useVenueQuery } from "@/hooks/venues/use-venue-query";

export default function EventListScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useVenueQuery(venueId);
  return (
    <VenueSubscreen title={t("event.list.title")} query={venueQuery}>
      {(venue) => <EventList venue={venue} />}
    </VenueSubscreen>
  );
}
