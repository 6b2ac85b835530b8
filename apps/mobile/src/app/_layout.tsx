import type { ReactElement } from "react";
import { Onboarding } from "@/components/onboarding/Onboarding";
import { AppShell } from "@/components/shell/AppShell";
import { usePreferencesStore } from "@/stores/preferences-store";

export { RecoveryScreen as ErrorBoundary } from "@/components/shell/RecoveryScreen";

/** Onboarding is not a route, so a link that launched the app still opens its screen afterwards. */
export default function RootLayout(): ReactElement {
  const hasCompletedOnboarding = usePreferencesStore((state) => state.hasCompletedOnboarding);
  return hasCompletedOnboarding ? <AppShell /> : <Onboarding />;
}
