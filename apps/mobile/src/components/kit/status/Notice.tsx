import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useToneColors, type Tone } from "@/hooks/use-tone-colors";
import type { IconName } from "@/lib/icons";
import { RADIUS, SPACING } from "@/lib/theme";

type NoticeProps = { message: string; tone?: Tone; icon?: IconName; children?: ReactNode };

/** An inline message. One with the `negative` tone is announced as an alert. */
export function Notice({ message, tone = "neutral", icon, children }: NoticeProps): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);
  const isAlert = tone === "negative";
  const defaultIcon = isAlert ? "alert-circle-outline" : "information-outline";
  useAnnouncement(isAlert ? message : undefined);

  return (
    <View
      {...(isAlert && { role: "alert", "aria-live": "polite" })}
      style={[styles.notice, { backgroundColor }]}
    >
      <View style={styles.row}>
        <Icon source={icon ?? defaultIcon} size={20} color={color} />
        <Text variant="bodyMedium" style={[styles.message, { color }]}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: "row", gap: SPACING.sm },
  message: { flex: 1 },
});
