import {
  capitalizeFirstLetter,
  formatClosure,
  formatIntervals,
  formatWeekday,
  getDaySchedule,
  getWeekdayIntervals,
  WEEKDAYS_FROM_MONDAY,
} from "@decivino/common";
import type { OpeningSchedule } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { Icon } from "@/components/kit/primitives/Icon";
import { Tag } from "@/components/kit/status/Tag";
import { useColors } from "@/hooks/use-colors";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { FONT_FAMILIES } from "@/lib/fonts";
import { SPACING } from "@/lib/theme";
import { differsFromDeviceTime } from "@/lib/time/venue-time";
import { useLanguage } from "@/stores/preferences-store";

/** A closure that starts within this many days is shown without expanding the week. */
const CLOSURE_NOTICE_DAYS = 7;

type OpeningHoursRowProps = { schedule: OpeningSchedule };

/** Today's hours in the venue's time zone, expanding to the week and every coming closure. */
export function OpeningHoursRow({ schedule }: OpeningHoursRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const currentMinute = useCurrentMinute();
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours, timeZone } = schedule;
  const today = getDaySchedule(schedule, currentMinute);
  const visibleClosures = today.closures.filter(
    ({ daysUntilStart }) => isExpanded || daysUntilStart <= CLOSURE_NOTICE_DAYS,
  );

  function formatTodayHours(): string {
    const intervalsText = formatIntervals(today.intervals, ", ", t);
    if (today.overnightClosingTime === undefined) return intervalsText;
    const overnightText = t("venue.hours.until", { time: today.overnightClosingTime });
    return today.intervals.length === 0 ? overnightText : `${overnightText}, ${intervalsText}`;
  }

  return (
    <View>
      {hours.length === 0 ? (
        <MenuRow icon="clock-outline" title={t("venue.hours.unknown")} />
      ) : (
        <TouchableRipple
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <MenuRow
            icon="clock-outline"
            title={t("venue.hours.today", { hours: formatTodayHours() })}
            description={
              differsFromDeviceTime(timeZone, currentMinute) ? t("venue.localTime") : undefined
            }
            trailing={
              <Icon
                source={isExpanded ? "chevron-up" : "chevron-down"}
                size={20}
                color={colors.outline}
              />
            }
          />
        </TouchableRipple>
      )}
      {isExpanded && (
        <View style={styles.details}>
          {WEEKDAYS_FROM_MONDAY.map((weekday) => {
            const textStyle =
              weekday === today.weekday ? styles.today : { color: colors.onSurfaceVariant };
            return (
              <View key={weekday} accessible testID="weekday-hours" style={styles.day}>
                <Text variant="bodyMedium" style={textStyle}>
                  {capitalizeFirstLetter(formatWeekday(weekday, "weekdayLong", language))}
                </Text>
                <Text variant="bodyMedium" style={[styles.intervals, textStyle]}>
                  {formatIntervals(getWeekdayIntervals(hours, weekday), "\n", t)}
                </Text>
              </View>
            );
          })}
        </View>
      )}
      {visibleClosures.map((closure, index) => (
        <View key={index} style={styles.details}>
          <Tag
            tone="warning"
            icon="calendar-remove-outline"
            label={formatClosure(closure, language, t)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The left padding aligns with the title of the `MenuRow`.
  details: {
    gap: SPACING.sm,
    paddingLeft: 50,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  day: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  intervals: { flexGrow: 1, textAlign: "right" },
  today: { fontFamily: FONT_FAMILIES.bold },
});
