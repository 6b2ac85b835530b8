import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import type { QueueName } from "@/hooks/admin/use-admin-queries";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";

const MAX_FONT_SCALE = 1.3;
const ICON_BY_QUEUE = {
  claims: "clipboard-text-clock-outline",
  reports: "flag-outline",
  ratings: "star-outline",
  venues: "storefront-outline",
} as const;

type QueueTabProps = {
  name: QueueName;
  /** The number of items that wait for a decision. */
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
      aria-label={
        count === undefined || name === "ratings"
          ? title
          : t(`admin.${name}.tabLabel`, { itemCount: count })
      }
      onPress={onPress}
      style={[styles.tab, { borderColor: isSelected ? color : "transparent" }]}
    >
      <View style={styles.content}>
        <View style={styles.indicators}>
          <Icon source={ICON_BY_QUEUE[name]} size={24} color={color} />
          {Boolean(count) && (
            <Text
              variant="labelSmall"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.count, { color: colors.onPrimary, backgroundColor: colors.primary }]}
            >
              {count}
            </Text>
          )}
        </View>
        <Text variant="labelMedium" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {title}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, borderBottomWidth: 3 },
  indicators: { flexDirection: "row", alignItems: "center", gap: 2 },
  count: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  content: { alignItems: "center", gap: 2, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
