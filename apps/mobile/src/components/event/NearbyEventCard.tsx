import {
  capitalizeFirstLetter,
  formatEventPeriod,
  getLocalDateTime,
  MILLISECONDS_PER_DAY,
} from "@decivino/common";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { useDistanceLabel } from "@/hooks/discovery/use-distance-label";
import type { EventInArea } from "@/hooks/events/use-nearby-events";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

type NearbyEventCardProps = { event: EventInArea; now: Date };

/** Omits the date of an event shorter than a day, because the list's heading states it. */
export function NearbyEventCard({ event, now }: NearbyEventCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const formatDistanceLabel = useDistanceLabel();
  const { venue } = event;
  const [start, end] = [new Date(event.startsAt), new Date(event.endsAt)];
  const period =
    end.getTime() - start.getTime() < MILLISECONDS_PER_DAY
      ? [start, end].map((instant) => getLocalDateTime(instant, venue.timeZone).time).join("–")
      : formatEventPeriod(event, venue.timeZone, "weekdayDayMonth", language);

  return (
    <SurfaceCard isPadded={false}>
      <TouchableRipple
        role="button"
        testID="event-card"
        onPress={() => router.push(`/event/${event.id}`)}
      >
        <View style={styles.content}>
          <VenuePhoto venue={venue} style={styles.thumbnail} />
          <View style={styles.details}>
            <Text variant="labelLarge" style={{ color: colors.primary }}>
              {capitalizeFirstLetter(period)}
            </Text>
            <Text variant="titleMedium">{event.title}</Text>
            <SecondaryText variant="bodySmall">
              {`${venue.name}\n${formatDistanceLabel(event.distanceKm)}`}
            </SecondaryText>
            {start <= now && <Tag tone="positive" label={t("event.day.now")} />}
          </View>
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.control },
  details: { flex: 1, gap: SPACING.xs },
});
