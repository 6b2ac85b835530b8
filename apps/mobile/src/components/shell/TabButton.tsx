import type { BottomTabBarProps, BottomTabNavigationOptions } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";

/** No prop changes with a navigation inside a tab, so the button's content does not render again. */
type TabButtonProps = {
  routeKey: string;
  routeName: string;
  title: string | undefined;
  renderIcon: BottomTabNavigationOptions["tabBarIcon"];
  isSelected: boolean;
  navigation: BottomTabBarProps["navigation"];
};

export function TabButton({
  routeKey,
  routeName,
  title,
  renderIcon,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? colors.primary : colors.onSurfaceVariant;

  function selectTab(): void {
    // The tab's stack listens to this event and pops to its first screen when already selected.
    const event = navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <TouchableRipple role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <>
        <View
          style={[styles.indicator, isSelected && { backgroundColor: colors.primaryContainer }]}
        >
          {renderIcon?.({ focused: isSelected, color, size: 22 })}
        </View>
        <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.3} style={{ color }}>
          {title}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // Five equal widths would cut off the longest label on a narrow phone.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
});
