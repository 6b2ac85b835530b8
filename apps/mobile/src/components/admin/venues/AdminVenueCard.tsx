import type { AdminVenue, VenueStatus } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UserSummary } from "@/components/admin/UserSummary";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import { CardHeader } from "@/components/operator/CardHeader";
import { useVenueDecision } from "@/hooks/admin/use-admin-venues";
import { useSuspensionAction } from "@/hooks/admin/use-suspension-action";
import { useVenueActions } from "@/hooks/admin/use-venue-actions";
import { useVenueDeletion } from "@/hooks/admin/use-venue-lifecycle";
import type { Tone } from "@/hooks/use-tone-colors";
import type { MenuAction } from "@/lib/menu-action";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

const TONE_BY_STATUS: Record<VenueStatus, Tone> = {
  pending: "warning",
  approved: "positive",
  hidden: "neutral",
};

type AdminVenueCardProps = {
  venue: AdminVenue;
  onShowClaims: () => void;
  /** Asks for the reason, which the venue's operators receive. */
  onHide: () => void;
};

export function AdminVenueCard({ venue, onShowClaims, onHide }: AdminVenueCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const venueActions = useVenueActions(venue);
  const decideVenue = useVenueDecision();
  const requestDeletion = useVenueDeletion();
  const createSuspensionAction = useSuspensionAction();
  const { id, name, address, status, operators, activeWineCount, hasPendingClaim } = venue;
  // Deciding only the venue would leave its claimant without an answer or access.
  const isDecidedByClaim = hasPendingClaim && status === "pending";
  const isAwaitingPin = status === "approved" && venue.isPositionApproximate;
  const nextStatus = status === "hidden" && !venue.isEquipmentApproved ? "pending" : "approved";

  const teamAction: MenuAction = {
    icon: "account-multiple-outline",
    title: t(operators.length > 0 ? "team.title" : "team.invite.action.owner"),
    onPress: () => router.push(`/operator/${id}/team`),
  };
  const deletionAction: MenuAction = {
    icon: "trash-can-outline",
    title: t("admin.venueDeletion.action"),
    isDestructive: true,
    disabled: isOffline,
    onPress: () => requestDeletion(venue),
  };
  const isUnused = operators.length === 0 && activeWineCount === 0 && !hasPendingClaim;

  const suspensionActions = operators.map((user) => createSuspensionAction(user, "operator"));

  return (
    <SurfaceCard style={styles.card}>
      <CardHeader
        title={name}
        details={[
          address,
          activeWineCount > 0 ? t("vocabulary.wineCount", { count: activeWineCount }) : null,
          ...venue.invitedEmails.map((email) => t("admin.venues.invited", { email })),
        ]}
        actions={[...venueActions, teamAction, ...suspensionActions, isUnused && deletionAction]}
      />
      {operators.map((operator) => (
        <UserSummary key={operator.id} user={operator} relation="operator" />
      ))}
      <View style={styles.footer}>
        {!isDecidedByClaim && (
          <Tag
            tone={isAwaitingPin ? "warning" : TONE_BY_STATUS[status]}
            label={t(`admin.venues.status.${isAwaitingPin ? "awaitingPin" : status}`)}
          />
        )}
        {hasPendingClaim && <Tag tone="accent" label={t("admin.venues.openClaim")} />}
        <View style={styles.buttons}>
          {isDecidedByClaim && (
            <ActionButton
              mode="tonal"
              label={t("admin.venues.showClaims")}
              onPress={onShowClaims}
            />
          )}
          {!isDecidedByClaim && status !== "hidden" && (
            <ActionButton
              mode="text"
              label={t("admin.venues.hide")}
              disabled={isOffline}
              onPress={operators.length > 0 ? onHide : () => decideVenue(venue, "hidden")}
            />
          )}
          {!isDecidedByClaim && status !== "approved" && (
            <ActionButton
              mode="tonal"
              label={t(status === "pending" ? "admin.approve" : "admin.venues.restore")}
              disabled={isOffline}
              onPress={() => decideVenue(venue, nextStatus)}
            />
          )}
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "flex-end",
    gap: SPACING.xs,
  },
});
