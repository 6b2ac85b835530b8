import { getLocalDateTime } from "@decivino/common";
import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { SPACING } from "@/lib/theme";
import { formatEventDay } from "@/lib/time/event-day";
import { hasEventEnded } from "@/lib/time/venue-time";
import { useLanguage } from "@/stores/preferences-store";

type NextEventLineProps = { venue: VenueSummary };

export function NextEventLine({ venue }: NextEventLineProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { primary: color } = useColors();
  const now = useCurrentMinute();
  const event = venue.nextEvents.find((nextEvent) => !hasEventEnded(nextEvent, now));
  if (!event) return null;

  const { timeZone } = venue;
  const start = new Date(event.startsAt);
  const startText =
    start <= now
      ? t("event.day.now")
      : `${formatEventDay({ ...event, timeZone }, now, language, t)} ${getLocalDateTime(start, timeZone).time}`;

  return (
    <View style={styles.line}>
      <Icon source="calendar-outline" size={14} color={color} />
      <Text variant="bodySmall" numberOfLines={1} style={[styles.text, { color }]}>
        {`${startText} · ${event.title}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1 },
});
