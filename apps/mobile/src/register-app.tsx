import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { RootProviders } from "@/components/shell/RootProviders";
import type { DeviceServices } from "@/device/device-services";

const routeContext = require.context("./app", true, /\.tsx$/);

/** Starts the app on the services that the entry point chose. */
export function registerApp(services: DeviceServices): void {
  void preventAutoHideAsync();
  registerRootComponent(function App(): ReactElement {
    return (
      <RootProviders services={services}>
        <ExpoRoot context={routeContext} />
      </RootProviders>
    );
  });
}
