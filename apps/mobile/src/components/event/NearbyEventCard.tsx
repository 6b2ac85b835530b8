import {
  capitalizeFirstLetter,
  formatEventPeriod,
  getLocalDateTime,
  MILLISECONDS_PER_DAY,
} from "@decivino/common";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { PressableCard } from "@/components/kit/controls/PressableCard";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Tag } from "@/components/kit/status/Tag";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { useDistanceLabel } from "@/hooks/discovery/use-distance-label";
import type { EventInArea } from "@/hooks/events/use-nearby-events";
import { useColors } from "@/hooks/use-colors";
import { RADIUS } from "@/lib/theme";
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
    <PressableCard
      testID="event-card"
      onPress={() => router.push(`/event/${event.id}`)}
      thumbnail={<VenuePhoto venue={venue} style={styles.thumbnail} />}
    >
      <Text variant="labelLarge" style={{ color: colors.primary }}>
        {capitalizeFirstLetter(period)}
      </Text>
      <Text variant="titleMedium">{event.title}</Text>
      <SecondaryText variant="bodySmall">
        {`${venue.name}\n${formatDistanceLabel(event.distanceKm)}`}
      </SecondaryText>
      {start <= now && <Tag tone="positive" label={t("event.day.now")} />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: RADIUS.control },
});
