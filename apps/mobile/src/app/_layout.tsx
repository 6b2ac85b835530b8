import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";
import { ConfirmationHost } from "@/components/shell/ConfirmationHost";
import { ToastHost } from "@/components/shell/ToastHost";

export { RecoveryScreen as ErrorBoundary } from "@/components/shell/RecoveryScreen";

export default function RootLayout(): ReactElement {
  const { dark, colors } = useTheme();
  const baseTheme = dark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack screenOptions={{ headerShown: false }} />
      <ConfirmationHost />
      <ToastHost />
    </ThemeProvider>
  );
}
