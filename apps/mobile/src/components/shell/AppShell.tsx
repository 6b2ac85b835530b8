import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Portal, useTheme } from "react-native-paper";
import { SignInOverlay } from "@/components/auth/SignInOverlay";
import { AccessibilityLayer } from "@/components/kit/layout/AccessibilityLayer";
import { useNavigationReset } from "@/hooks/auth/use-navigation-reset";
import { usePushNavigation } from "@/hooks/push/use-push-navigation";
import { useIsSignInPromptOpen } from "@/stores/sign-in-prompt-store";
import { expireToast } from "@/stores/toast-store";
import { BackgroundTasks } from "./BackgroundTasks";
import { ConfirmationHost } from "./ConfirmationHost";
import { ToastHost } from "./ToastHost";

/** A touch outside the toast means that the user has continued. The touch keeps its target. */
function handleTouchStart(): boolean {
  expireToast();
  return false;
}

/** The navigator and the layers above it. */
export function AppShell(): ReactElement {
  const { dark, colors } = useTheme();
  const isSignInPromptOpen = useIsSignInPromptOpen();
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const isFirstRender = useDeferredValue(false, true);
  useNavigationReset();
  usePushNavigation();

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      {/* The screens have their own portal host, so that `aria-hidden` covers their sheets too. */}
      <View
        aria-hidden={isSignInPromptOpen}
        collapsable={false}
        onStartShouldSetResponderCapture={handleTouchStart}
        style={styles.screens}
      >
        <Portal.Host>
          <AccessibilityLayer>
            <Stack screenOptions={{ headerShown: false }} />
          </AccessibilityLayer>
          <ConfirmationHost />
        </Portal.Host>
      </View>
      {isSignInPromptOpen && <SignInOverlay />}
      <ToastHost />
      {!isFirstRender && <BackgroundTasks />}
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
