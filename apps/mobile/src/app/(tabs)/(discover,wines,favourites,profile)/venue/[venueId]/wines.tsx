import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";
import { WineList } from "@/components/wine/WineList";

export default function WineListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueSubscreen title={t("wine.list.title")}>
      {(venue) => <WineList venue={venue} />}
    </VenueSubscreen>
  );
}
