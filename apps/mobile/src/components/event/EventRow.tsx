import { capitalizeFirstLetter, formatEventPeriod } from "@decivino/common";
import type { VenueEvent } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Tag } from "@/components/kit/status/Tag";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { DateBlock } from "./DateBlock";

type EventRowProps = {
  event: VenueEvent;
  timeZone: string;
  /** Defaults to Event Detail. */
  href?: string;
};

export function EventRow({ event, timeZone, href }: EventRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <PressableRow
      testID="event-row"
      leading={<DateBlock event={event} timeZone={timeZone} />}
      style={styles.row}
      onPress={() => router.push(href ?? `/event/${event.id}`)}
    >
      <View style={styles.details}>
        <Text variant="titleMedium">{event.title}</Text>
        <SecondaryText variant="bodySmall">
          {capitalizeFirstLetter(formatEventPeriod(event, timeZone, "weekdayDayMonth", language))}
        </SecondaryText>
        {event.status === "cancelled" && (
          <Tag tone="negative" label={t("vocabulary.eventCancelled")} />
        )}
      </View>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
  details: { gap: SPACING.xs },
});
