import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, type ProviderProps } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import type { IconName } from "@/lib/icons";
import { createAppTheme } from "@/lib/theme";

// Icons are decorative: the control that contains one carries the accessible name.
const PAPER_SETTINGS: ProviderProps["settings"] = {
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name as IconName} color={color} size={size} aria-hidden />
  ),
};

type AppThemeProviderProps = { children: ReactNode };

export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const isMotionReduced = useReducedMotion();

  return (
    <PaperProvider theme={createAppTheme(colorScheme, isMotionReduced)} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      {children}
    </PaperProvider>
  );
}
