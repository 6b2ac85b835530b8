import type { AdminVenue, VenueStatus } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { QueueCardHeader } from "@/components/admin/QueueCardHeader";
import { UserSummary } from "@/components/admin/UserSummary";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import { useVenueStatusChange } from "@/hooks/admin/use-admin-venues";
import { useOperatorRemoval } from "@/hooks/admin/use-operator-removal";
import { useSuspensionAction } from "@/hooks/admin/use-suspension-action";
import { useVenueActions } from "@/hooks/admin/use-venue-actions";
import type { Tone } from "@/hooks/use-tone-colors";
import type { MenuAction } from "@/lib/menu-action";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

const TONE_BY_STATUS: Record<VenueStatus, Tone> = {
  pending: "warning",
  approved: "positive",
  hidden: "neutral",
};

type AdminVenueCardProps = { venue: AdminVenue; onShowClaims: () => void };

export function AdminVenueCard({ venue, onShowClaims }: AdminVenueCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const venueActions = useVenueActions(venue);
  const changeStatus = useVenueStatusChange();
  const requestOperatorRemoval = useOperatorRemoval();
  const createSuspensionAction = useSuspensionAction();
  const { id, name, address, status, operators, activeWineCount, hasPendingClaim } = venue;
  // Deciding only the venue would leave its claimant without an answer or access.
  const isDecidedByClaim = hasPendingClaim && status === "pending";

  function setStatus(newStatus: "approved" | "hidden"): void {
    changeStatus({
      venueIds: [id],
      status: newStatus,
      previousStatus: status,
      getSuccessMessage: () => t(`admin.venues.changed.${newStatus}`, { name }),
    });
  }

  const operatorActions = operators.flatMap((operator): MenuAction[] => [
    {
      icon: "account-remove-outline",
      title: t("admin.operatorRemoval.action"),
      description: operator.email,
      isDestructive: true,
      disabled: isOffline,
      onPress: () => requestOperatorRemoval({ venue, operator }),
    },
    createSuspensionAction(operator, "operator"),
  ]);

  return (
    <SurfaceCard style={styles.card}>
      <QueueCardHeader
        title={name}
        details={[
          address,
          activeWineCount > 0 ? t("vocabulary.wineCount", { count: activeWineCount }) : null,
        ]}
        actions={[...venueActions, ...operatorActions]}
      />
      {operators.map((operator) => (
        <UserSummary key={operator.id} user={operator} relation="operator" />
      ))}
      <View style={styles.footer}>
        {!isDecidedByClaim && (
          <Tag tone={TONE_BY_STATUS[status]} label={t(`admin.venues.status.${status}`)} />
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
              onPress={() => setStatus("hidden")}
            />
          )}
          {!isDecidedByClaim && status !== "approved" && (
            <ActionButton
              mode="tonal"
              label={t(status === "pending" ? "admin.approve" : "admin.venues.restore")}
              disabled={isOffline}
              onPress={() => setStatus("approved")}
            />
          )}
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "flex-end",
    gap: SPACING.xs,
  },
});
