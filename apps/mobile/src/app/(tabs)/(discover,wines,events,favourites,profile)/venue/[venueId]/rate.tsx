import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/kit/layout/Screen";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { VenueRatingForm } from "@/components/rating/VenueRatingForm";
import { useOwnRatingQuery } from "@/hooks/ratings/use-own-rating-query";
import { useCachedVenueSummary } from "@/hooks/venues/use-cached-venue-summary";
import { useCurrentUser, useIsVenueOperator } from "@/stores/session-store";

export default function VenueRatingScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const user = useCurrentUser();
  const isOperator = useIsVenueOperator(venueId);
  const venue = useCachedVenueSummary(venueId);
  const ownRatingQuery = useOwnRatingQuery("venue", venueId);
  if (!user) return <Redirect href={`/venue/${venueId}`} />;

  return (
    <Screen title={t("rating.rateVenue")} subtitle={venue?.name ?? ownRatingQuery.data?.venueName}>
      {isOperator ? (
        <StatusMessage icon="storefront-outline" title={t("errors.own_venue_rating")} />
      ) : (
        <QueryBoundary query={ownRatingQuery}>
          {(storedRating) => <VenueRatingForm venueId={venueId} storedRating={storedRating} />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
