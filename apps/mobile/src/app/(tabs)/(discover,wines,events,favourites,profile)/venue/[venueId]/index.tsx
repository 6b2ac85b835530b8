import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryFallbackScreen } from "@/components/kit/layout/QueryFallbackScreen";
import { VenueOverview } from "@/components/venue/VenueOverview";
import { useCachedVenueSummary } from "@/hooks/venues/use-cached-venue-summary";
import { useVenueQuery } from "@/hooks/venues/use-venue-query";

export default function VenueDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useVenueQuery(venueId);
  const summary = useCachedVenueSummary(venueId) ?? venueQuery.data;

  if (!summary) return <QueryFallbackScreen title={t("venue.title")} query={venueQuery} />;
  return <VenueOverview summary={summary} detailQuery={venueQuery} />;
}
