import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { OfflineBanner } from "./OfflineBanner";
import { TabButton } from "./TabButton";

/** The Material 3 navigation bar, with the offline banner above it on every screen. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();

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
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            routeKey={key}
            routeName={name}
            title={descriptors[key]?.options.title}
            renderIcon={descriptors[key]?.options.tabBarIcon}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
});
