import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { OfflineBanner } from "./OfflineBanner";

/** The Material 3 navigation bar, with the offline banner above it on every screen. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();

  function selectTab(routeKey: string, routeName: string, isSelected: boolean): void {
    // The tab's stack listens to this event and pops to its first screen when already selected.
    const event = navigation.emit({ type: "tabPress", target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View>
      <OfflineBanner />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.outlineVariant,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const options = descriptors[route.key]?.options;
          const color = isSelected ? colors.primary : colors.onSurfaceVariant;
          return (
            <TouchableRipple
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, route.name, isSelected)}
              style={styles.tab}
            >
              <>
                <View
                  style={[
                    styles.indicator,
                    isSelected && { backgroundColor: colors.primaryContainer },
                  ]}
                >
                  {options?.tabBarIcon?.({ focused: isSelected, color, size: 22 })}
                </View>
                <Text
                  variant="labelSmall"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                  style={{ color }}
                >
                  {options?.title}
                </Text>
              </>
            </TouchableRipple>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  // Five equal widths would cut off the longest label on a narrow phone.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
});
