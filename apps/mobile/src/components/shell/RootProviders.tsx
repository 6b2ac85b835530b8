import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { SecondTapGuard } from "@/components/kit/layout/SecondTapGuard";
import type { DeviceServices } from "@/device/device-services";
import { AppRuntimeContext } from "@/hooks/use-app-runtime";
import { FONT_ASSETS } from "@/lib/fonts";
import { startAppRuntime, type AppRuntime } from "@/runtime/app-runtime";
import { i18n } from "@/runtime/i18n";
import { AppThemeProvider } from "./AppThemeProvider";

type RootProvidersProps = { services: DeviceServices; children: ReactNode };

/** Keeps the splash screen until fonts and stored state have loaded, then provides the app's contexts. */
export function RootProviders({ services, children }: RootProvidersProps): ReactElement | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = runtime !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const runtimePromise = startAppRuntime(services);
    void runtimePromise.then(setRuntime);
    return () => void runtimePromise.then((startedRuntime) => startedRuntime.stop());
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={i18n}>
          {/* Outside the theme provider, whose portals it must also cover. */}
          <SecondTapGuard>
            <AppThemeProvider>{children}</AppThemeProvider>
          </SecondTapGuard>
        </I18nextProvider>
      </QueryClientProvider>
    </AppRuntimeContext>
  );
}
