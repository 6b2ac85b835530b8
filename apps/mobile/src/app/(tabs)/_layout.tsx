import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "@/components/kit/primitives/Icon";
import { GestureRoot } from "@/components/shell/GestureRoot";
import { TabBar } from "@/components/shell/TabBar";

// A link to a shared detail screen opens in the alphabetically first group, which must be (discover).
const TABS = [
  {
    group: "(discover)",
    titleKey: "venues",
    icon: "map-marker-outline",
    selectedIcon: "map-marker",
  },
  { group: "(wines)", titleKey: "wines", icon: "glass-wine", selectedIcon: "glass-wine" },
  { group: "(events)", titleKey: "events", icon: "calendar-outline", selectedIcon: "calendar" },
  { group: "(favourites)", titleKey: "favourites", icon: "heart-outline", selectedIcon: "heart" },
  { group: "(profile)", titleKey: "profile", icon: "account-outline", selectedIcon: "account" },
] as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // Only Favourites has gestures.
      screenLayout={({ route, children }) =>
        route.name === "(favourites)" ? <GestureRoot>{children}</GestureRoot> : children
      }
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {TABS.map(({ group, titleKey, icon, selectedIcon }) => (
        <Tabs.Screen
          key={group}
          name={group}
          options={{
            title: t(`common.tabs.${titleKey}`),
            tabBarIcon: ({ focused, color, size }) => (
              <Icon source={focused ? selectedIcon : icon} color={color} size={size} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
