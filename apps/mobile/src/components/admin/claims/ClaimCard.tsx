import type { AdminClaim } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { CardHeader } from "@/components/admin/CardHeader";
import { DecisionButtons } from "@/components/DecisionButtons";
import { UserSummary } from "@/components/admin/UserSummary";
import { SecondaryText } from "@/components/SecondaryText";
import { SurfaceCard } from "@/components/SurfaceCard";
import { Tag } from "@/components/Tag";
import { useClaimApproval } from "@/hooks/admin/use-claim-decisions";
import { useSuspensionAction } from "@/hooks/admin/use-suspension-action";
import { useVenueActions } from "@/hooks/admin/use-venue-actions";
import { useColors } from "@/hooks/use-colors";
import { formatTimestampDate } from "@/lib/device-time";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

type ClaimCardProps = { claim: AdminClaim; onReject: () => void };

export function ClaimCard({ claim, onReject }: ClaimCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { venue, claimant, message, createdAt } = claim;
  const date = formatTimestampDate(createdAt, useLanguage());
  const venueActions = useVenueActions(venue);
  const createSuspensionAction = useSuspensionAction();
  const { requestApproval, isPending } = useClaimApproval(claim);

  return (
    <SurfaceCard>
      <CardHeader
        title={venue.name}
        details={[venue.address, venue.formattedPhone, venue.website]}
        actions={[...venueActions, createSuspensionAction(claimant, "claimant")]}
      />
      <Tag
        tone={venue.status === "pending" ? "accent" : "neutral"}
        label={t(`admin.claims.venueStatus.${venue.status}`)}
      />
      <View style={[styles.message, { backgroundColor: colors.surfaceVariant }]}>
        <SecondaryText variant="labelSmall">{`${claimant.displayName ?? t("vocabulary.anonymousAuthor")} · ${date}`}</SecondaryText>
        <Text selectable variant="bodyMedium">
          {message}
        </Text>
      </View>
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
  message: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADIUS.control },
  users: { gap: SPACING.xs },
});
