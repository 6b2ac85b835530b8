import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { RateVenueButton } from "@/components/rating/RateVenueButton";
import { RatingList } from "@/components/rating/RatingList";
import { VenueAveragesCard } from "@/components/rating/VenueAveragesCard";
import { SecondaryText } from "@/components/SecondaryText";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";

export default function VenueRatingListScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <VenueSubscreen title={t("rating.title")}>
      {(venue) => (
        <>
          <RatingList type="venue" targetId={venue.id}>
            <VenueAveragesCard venue={venue} />
            <SecondaryText variant="bodySmall">{t("rating.verificationNote")}</SecondaryText>
          </RatingList>
          <ScreenFooter>
            <RateVenueButton venueId={venue.id} />
          </ScreenFooter>
        </>
      )}
    </VenueSubscreen>
  );
}
