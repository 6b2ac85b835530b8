import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ExistingVenueClaimForm } from "@/components/claim/ExistingVenueClaimForm";
import { VenueSubscreen } from "@/components/venue/VenueSubscreen";
import { useVenueSummaryQuery } from "@/hooks/venues/use-venue-query";
import { useCurrentUser } from "@/stores/session-store";

export default function VenueClaimScreen(): ReactElement {
  const { t } = useTranslation();
  const { venueId } = useLocalSearchParams<{ venueId: string }>();
  const venueQuery = useVenueSummaryQuery(venueId);
  const user = useCurrentUser();
  if (!user) return <Redirect href={`/venue/${venueId}`} />;

  return (
    <VenueSubscreen title={t("venue.listing.claim")} query={venueQuery}>
      {() => <ExistingVenueClaimForm venueId={venueId} />}
    </VenueSubscreen>
  );
}
