import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { RateVenueButton } from "@/components/rating/RateVenueButton";
import { RatingList } from "@/components/rating/RatingList";
import { VenueAveragesCard } from "@/components/rating/VenueAveragesCard";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";
import { useVenueSummaryQuery } from "@/hooks/venues/use-venue-query";

export default function VenueRatingListScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useVenueSummaryQuery(venueId);

  return (
    <VenueSubscreen title={t("rating.title")} query={venueQuery}>
      {(venue) => (
        <>
          <RatingList type="venue" targetId={venue.id} ratingCount={venue.ratingCount}>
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
