import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EventList } from "@/components/event/EventList";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";

export default function EventListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueSubscreen title={t("event.list.title")}>
      {(venue) => <EventList venue={venue} />}
    </VenueSubscreen>
  );
}
