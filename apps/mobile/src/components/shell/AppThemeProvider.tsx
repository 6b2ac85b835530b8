import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, useColorScheme } from "react-native";
import { PaperProvider, type ProviderProps } from "react-native-paper";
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

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <PaperProvider theme={createAppTheme(colorScheme, isMotionReduced)} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
