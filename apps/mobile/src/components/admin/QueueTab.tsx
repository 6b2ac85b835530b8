import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import type { QueueName } from "@/hooks/admin/use-admin-queries";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

const MAX_FONT_SCALE = 1.3;

type QueueTabProps = {
  name: QueueName;
  count: number | undefined;
  isSelected: boolean;
  onPress: () => void;
};

export function QueueTab({ name, count, isSelected, onPress }: QueueTabProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const color = isSelected ? colors.primary : colors.onSurfaceVariant;
  const title = t(`admin.${name}.title`);

  return (
    <TouchableRipple
      role="tab"
      aria-selected={isSelected}
      aria-label={count === undefined ? title : t(`admin.${name}.tabLabel`, { itemCount: count })}
      onPress={onPress}
      style={[styles.tab, { borderColor: isSelected ? color : "transparent" }]}
    >
      <View style={styles.content}>
        <Text variant="titleLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {count ?? "–"}
        </Text>
        <Text variant="labelMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {title}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, borderBottomWidth: 3 },
  content: { alignItems: "center", paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
