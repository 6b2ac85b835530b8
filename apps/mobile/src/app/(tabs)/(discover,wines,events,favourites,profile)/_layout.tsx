import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { MemberScreenScope } from "@/components/profile/MemberScreenScope";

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
      screenLayout={({ children }) => <MemberScreenScope>{children}</MemberScreenScope>}
    />
  );
}
