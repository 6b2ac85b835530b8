import { router, Stack } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import { Portal } from "react-native-paper";
import { ConfirmationHost } from "@/components/shell/ConfirmationHost";
import { OfflineBanner } from "@/components/shell/OfflineBanner";
import { ToastHost } from "@/components/shell/ToastHost";
import { useAccountSync } from "@/hooks/account/use-account";
import { useColors } from "@/hooks/use-colors";
import { useNavigationRefetch } from "@/hooks/use-navigation-refetch";
import { useLanguage } from "@/stores/preferences-store";
import { useCurrentUser } from "@/stores/session-store";
import { useTopSheetId } from "@/stores/sheet-store";
import { promptSignIn, useIsSignInPromptOpen } from "@/stores/sign-in-prompt-store";
import { MenuDropZone } from "~/components/wines/MenuDropZone";
import { ScreenFrame } from "./ScreenFrame";
import { Sidebar } from "./Sidebar";
import { SignInPage } from "./SignInPage";
import "./shell.css";

/** Sign-in is not a route, so a deep URL opens its screen afterwards. */
export function ConsoleShell(): ReactElement {
  const colors = useColors();
  const language = useLanguage();
  const userId = useCurrentUser()?.id;
  const lastUserIdRef = useRef(userId);
  const isSignInPromptOpen = useIsSignInPromptOpen();
  const hasOpenSheet = useTopSheetId() !== undefined;
  useAccountSync();
  useNavigationRefetch();

  useEffect(() => {
    if (!userId) return void promptSignIn();
    if (lastUserIdRef.current && lastUserIdRef.current !== userId) router.replace("/");
    lastUserIdRef.current = userId;
  }, [userId]);

  useEffect(() => document.documentElement.setAttribute("lang", language), [language]);

  return (
    <>
      {/* The screens of an expired session stay mounted, and so keep what was typed. */}
      {userId && (
        <div key={userId} className="layer" inert={isSignInPromptOpen}>
          <Portal.Host>
            <div className="layer console" inert={hasOpenSheet}>
              <Sidebar />
              <main>
                <OfflineBanner />
                <Stack
                  screenOptions={{
                    headerShown: false,
                    contentStyle: { backgroundColor: colors.background },
                  }}
                  screenLayout={({ route, children }) => (
                    <ScreenFrame route={route}>{children}</ScreenFrame>
                  )}
                />
              </main>
            </div>
            <ConfirmationHost />
          </Portal.Host>
        </div>
      )}
      {isSignInPromptOpen && <SignInPage />}
      <MenuDropZone disabled={hasOpenSheet || isSignInPromptOpen} />
      <ToastHost />
    </>
  );
}
