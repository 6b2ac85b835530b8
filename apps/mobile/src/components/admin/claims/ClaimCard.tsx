import type { AdminClaim, SubmittedVenue } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UserSummary } from "@/components/admin/UserSummary";
import { DecisionButtons } from "@/components/kit/controls/DecisionButtons";
import { QuoteBlock } from "@/components/kit/primitives/QuoteBlock";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import { CardHeader } from "@/components/operator/CardHeader";
import { useClaimApproval } from "@/hooks/admin/use-claim-decisions";
import { useSuspensionAction } from "@/hooks/admin/use-suspension-action";
import { useVenueActions } from "@/hooks/admin/use-venue-actions";
import { SPACING } from "@/lib/theme";
import { formatTimestampDate } from "@/lib/time/device-time";
import { formatCoordinates } from "@/lib/venue-form/coordinates-text";
import { useLanguage } from "@/stores/preferences-store";
import { SimilarVenueList } from "./SimilarVenueList";

/** Returns what the claimant entered that differs from the claimed venue. */
function listDifferingValues({ submittedVenue, venue }: AdminClaim): string[] {
  if (!submittedVenue) return [];
  const listValues = (source: SubmittedVenue): (string | null)[] => [
    source.name,
    source.address,
    source.formattedPhone,
    source.website,
    formatCoordinates(source),
  ];
  const storedValues = listValues(venue);
  return listValues(submittedVenue).flatMap((value, index) =>
    value === null || value === storedValues[index] ? [] : value,
  );
}

type ClaimCardProps = { claim: AdminClaim; onReject: () => void };

export function ClaimCard({ claim, onReject }: ClaimCardProps): ReactElement {
  const { t } = useTranslation();
  const { venue, claimant, message, createdAt } = claim;
  const date = formatTimestampDate(createdAt, useLanguage());
  const venueActions = useVenueActions(venue);
  const createSuspensionAction = useSuspensionAction();
  const { requestApproval, isPending } = useClaimApproval(claim);
  const differingValues = listDifferingValues(claim);
  const isUnlisted = venue.status === "pending" || venue.isPositionApproximate;

  return (
    <SurfaceCard>
      <CardHeader
        title={venue.name}
        details={[venue.address, venue.formattedPhone, venue.website]}
        actions={[...venueActions, createSuspensionAction(claimant, "claimant")]}
      />
      <Tag
        tone={venue.status === "pending" ? "accent" : "neutral"}
        label={t(
          isUnlisted && !claim.isVenueProposal
            ? "admin.claims.notListed"
            : `admin.claims.venueStatus.${venue.status}`,
        )}
      />
      {claim.similarVenues.length > 0 && <SimilarVenueList claim={claim} />}
      {differingValues.length > 0 && (
        <QuoteBlock caption={t("admin.claims.differingValues")} text={differingValues.join("\n")} />
      )}
      <QuoteBlock
        caption={`${claimant.displayName ?? t("vocabulary.anonymousAuthor")} · ${date}`}
        text={message}
      />
      <View style={styles.users}>
        <UserSummary user={claimant} relation="claimant" />
        {venue.operators.map((operator) => (
          <UserSummary key={operator.id} user={operator} relation="operator" />
        ))}
      </View>
      <DecisionButtons
        secondary={{ label: t("admin.claims.reject"), onPress: onReject }}
        primary={{
          mode: "contained",
          label: t("admin.approve"),
          isPending,
          onPress: requestApproval,
        }}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  users: { gap: SPACING.xs },
});
