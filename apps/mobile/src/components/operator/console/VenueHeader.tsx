import { translateReason } from "@decivino/locales";
import type { OperatorVenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { Tag } from "@/components/kit/status/Tag";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { PinReminder } from "./PinReminder";

const APPEARANCE_BY_STATUS = {
  approved: { tone: "positive", icon: "check-circle-outline" },
  pending: { tone: "warning", icon: "clock-outline" },
  awaitingPin: { tone: "warning", icon: "map-marker-question-outline" },
  hidden: { tone: "negative", icon: "eye-off-outline" },
} as const;

type VenueHeaderProps = { venue: OperatorVenueSummary };

export function VenueHeader({ venue }: VenueHeaderProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isAwaitingPin = venue.status === "pending" && venue.isEquipmentApproved;
  const status = isAwaitingPin ? "awaitingPin" : venue.status;
  const reason = venue.hiddenReason && translateReason(venue.hiddenReason, language);

  return (
    <>
      <View style={styles.header}>
        <VenuePhoto venue={venue} style={styles.photo} />
        <View style={styles.details}>
          <Text role="heading" variant="titleLarge">
            {venue.name}
          </Text>
          <SecondaryText variant="bodySmall">{venue.address}</SecondaryText>
          <Tag {...APPEARANCE_BY_STATUS[status]} label={t(`operator.status.${status}`)} />
        </View>
      </View>
      {(status === "pending" || status === "hidden") && (
        <Notice message={t(`operator.statusHint.${status}`)}>
          {reason !== null && <Text variant="bodyMedium">{t("claim.reason", { reason })}</Text>}
        </Notice>
      )}
      {venue.isPositionApproximate && <PinReminder venueId={venue.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  photo: { width: 80, height: 80, borderRadius: RADIUS.card },
  details: { flex: 1, gap: SPACING.xs },
});
