import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ExistingVenueClaimForm } from "@/components/claim/ExistingVenueClaimForm";
import { NewVenueClaimForm } from "@/components/claim/NewVenueClaimForm";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { NotFoundMessage } from "@/components/kit/status/NotFoundMessage";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useOwnClaimsQuery } from "@/hooks/claims/use-claims";

export default function ClaimCorrectionScreen(): ReactElement {
  const { t } = useTranslation();
  const { claimId } = useLocalSearchParams<{ claimId: string }>();
  const claimsQuery = useOwnClaimsQuery();
  const claim = claimsQuery.data?.find(({ id, status }) => id === claimId && status !== "approved");

  function renderForm(): ReactElement {
    if (!claim) return <NotFoundMessage />;
    if (claim.submittedVenue) return <NewVenueClaimForm earlierClaim={claim} />;
    return <ExistingVenueClaimForm venueId={claim.venueId} earlierClaim={claim} />;
  }

  return (
    <ProtectedScreen title={claim?.venueName ?? t("profile.claims")}>
      <QueryBoundary query={claimsQuery}>{renderForm}</QueryBoundary>
    </ProtectedScreen>
  );
}
