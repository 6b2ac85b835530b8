import type { SubscribedVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { EventRow } from "@/components/event/EventRow";
import { IconAction } from "@/components/kit/controls/IconAction";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { useUpcomingEvents } from "@/hooks/events/use-upcoming-events";
import { RADIUS, SPACING } from "@/lib/theme";

const MAX_EVENT_COUNT = 3;

type SubscriptionCardProps = { venue: SubscribedVenue; onRemove: (venue: SubscribedVenue) => void };

export function SubscriptionCard({ venue, onRemove }: SubscriptionCardProps): ReactElement {
  const { t } = useTranslation();
  const events = useUpcomingEvents(venue.events);

  return (
    <RowGroup>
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
              <SecondaryText variant="bodySmall">{venue.address}</SecondaryText>
            </View>
          </View>
        </TouchableRipple>
        <IconAction
          icon="bell-remove-outline"
          label={t("subscriptions.removeVenue", { name: venue.name })}
          onPress={() => onRemove(venue)}
        />
      </View>
      {events.slice(0, MAX_EVENT_COUNT).map((event) => (
        <EventRow key={event.id} event={event} timeZone={venue.timeZone} />
      ))}
      {events.length > MAX_EVENT_COUNT && (
        <MenuRow
          title={t("subscriptions.allEvents", { total: events.length })}
          onPress={() => router.push(`/venue/${venue.id}/events`)}
        />
      )}
      {events.length === 0 && (
        <SecondaryText style={styles.noEvents}>{t("subscriptions.noEvents")}</SecondaryText>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  venue: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.control },
  noEvents: { padding: SPACING.lg },
});
