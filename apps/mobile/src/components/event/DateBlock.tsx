import { formatLocalDate, getLocalDateTime } from "@decivino/common";
import type { VenueEvent } from "@decivino/validators";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useToneColors } from "@/hooks/use-tone-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

type DateBlockProps = { event: VenueEvent; timeZone: string };

export function DateBlock({ event, timeZone }: DateBlockProps): ReactElement {
  const language = useLanguage();
  const { color, backgroundColor } = useToneColors(
    event.status === "cancelled" ? "neutral" : "accent",
  );
  const { date } = getLocalDateTime(new Date(event.startsAt), timeZone);

  return (
    <View aria-hidden style={[styles.block, { backgroundColor }]}>
      <Text variant="headlineSmall" style={{ color }}>
        {Number(date.slice(-2))}
      </Text>
      <Text variant="labelSmall" style={[styles.month, { color }]}>
        {formatLocalDate(date, "monthShort", language)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { minWidth: 56, alignItems: "center", padding: SPACING.sm, borderRadius: RADIUS.control },
  month: { textTransform: "uppercase" },
});
