import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { PaperProvider, ThemeProvider, type ProviderProps } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import type { IconName } from "@/lib/icons";
import { createAppTheme } from "@/lib/theme";

const PAPER_SETTINGS: ProviderProps["settings"] = {
  icon: ({ name, color, size }) => <Icon source={name as IconName} color={color} size={size} />,
};

type AppThemeProviderProps = { children: ReactNode };

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const theme = createAppTheme(colorScheme, isMotionReduced);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {/* `PaperProvider` resets `animation.scale` to 1. */}
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
