import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useToneColors, type Tone } from "@/hooks/use-tone-colors";
import type { IconName } from "@/lib/icons";
import { SPACING } from "@/lib/theme";

type TagProps = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = "neutral", icon }: TagProps): ReactElement {
  const { color, backgroundColor } = useToneColors(tone);

  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor }]}>
        {icon && <Icon source={icon} size={14} color={color} />}
        <Text variant="labelSmall" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The outer row stops a column from stretching the tag, and leaves its alignment to the parent.
  container: { flexDirection: "row", flexShrink: 1 },
  tag: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
