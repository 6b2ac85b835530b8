import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { AccessGuard } from "@/components/kit/layout/AccessGuard";
import { MemberScreenScope } from "@/components/shell/MemberScreenScope";

/** Gives a screen that a link opens a back stack within its tab. */
export const unstable_settings = {
  discover: { anchor: "index" },
  wines: { anchor: "wines" },
  events: { anchor: "events" },
  favourites: { anchor: "favourites" },
  profile: { anchor: "profile" },
};

export default function TabStackLayout(): ReactElement {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <MemberScreenScope>
          {/* expo-router would evaluate a layout in `operator/` at every start. */}
          {route.name.startsWith("operator/") ? (
            <AccessGuard minimumRole="operator">{children}</AccessGuard>
          ) : (
            children
          )}
        </MemberScreenScope>
      )}
    />
  );
}
