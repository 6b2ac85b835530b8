import type { SubscribedVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { UpcomingEventGroup } from "@/components/event/UpcomingEventGroup";
import { IconAction } from "@/components/kit/controls/IconAction";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { RADIUS, SPACING } from "@/lib/theme";

type SubscriptionCardProps = { venue: SubscribedVenue; onRemove: (venue: SubscribedVenue) => void };

export function SubscriptionCard({ venue, onRemove }: SubscriptionCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <UpcomingEventGroup venue={venue} maxEventCount={3}>
      <View style={styles.header}>
        <TouchableRipple
          role="button"
          onPress={() => router.push(`/venue/${venue.id}`)}
          style={styles.fill}
        >
          <View style={styles.venue}>
            <VenuePhoto venue={venue} style={styles.thumbnail} />
            <View style={styles.fill}>
              <Text variant="titleMedium">{venue.name}</Text>
              <SecondaryText variant="bodySmall" numberOfLines={1}>
                {venue.address}
              </SecondaryText>
            </View>
          </View>
        </TouchableRipple>
        <IconAction
          icon="bell-remove-outline"
          label={t("subscriptions.removeVenue", { name: venue.name })}
          onPress={() => onRemove(venue)}
        />
      </View>
    </UpcomingEventGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  venue: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.control },
});
