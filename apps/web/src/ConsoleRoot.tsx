import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { RootProviders } from "@/components/shell/RootProviders";
import { browserServices } from "./browser/browser-services";

const routeContext = require.context("./app", true, /\.tsx$/);

export function ConsoleRoot(): ReactElement {
  return (
    <RootProviders services={browserServices}>
      <ExpoRoot context={routeContext} />
    </RootProviders>
  );
}
