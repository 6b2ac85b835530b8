import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useRatingAccess } from "@/hooks/ratings/use-rating-access";
import { useVenueSubscription } from "@/hooks/subscriptions/use-venue-subscription";
import { useLinkActions } from "@/hooks/use-link-actions";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { RoundAction } from "./RoundAction";

type VenueActionsProps = {
  venue: VenueSummary;
  /** While `undefined`, Call is disabled rather than absent, so that the row does not shift under a tap. */
  phone: string | null | undefined;
};

export function VenueActions({ venue, phone }: VenueActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { openDialer, openDirections } = useLinkActions();
  const { isSubscribed, toggleSubscription } = useVenueSubscription(venue);
  const { startRating } = useRatingAccess(venue.id);

  return (
    <View style={styles.actions}>
      {phone !== null && (
        <RoundAction
          icon="phone-outline"
          label={t("venue.call")}
          disabled={phone === undefined}
          onPress={() => phone && openDialer(phone)}
        />
      )}
      <RoundAction
        icon="navigation-variant-outline"
        label={t("venue.navigate")}
        onPress={() => openDirections(venue)}
      />
      <RoundAction
        icon={isSubscribed ? "bell-check" : "bell-outline"}
        label={t(isSubscribed ? "venue.subscribed" : "venue.subscribe")}
        accessibilityLabel={t(
          isSubscribed ? "venue.subscribedToEvents" : "venue.subscribeToEvents",
        )}
        isFilled={isSubscribed}
        disabled={isOffline}
        onPress={toggleSubscription}
      />
      <RoundAction
        icon="star-outline"
        label={t("venue.rate")}
        accessibilityLabel={t("rating.rateVenue")}
        disabled={isOffline}
        onPress={() => startRating(() => router.push(`/venue/${venue.id}/rate`))}
      />
      {isOffline && (
        <SecondaryText variant="bodySmall" style={styles.hint}>
          {t("venue.actionsUnavailableOffline")}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.md,
  },
  hint: { width: "100%", paddingHorizontal: SPACING.md, textAlign: "center" },
});
