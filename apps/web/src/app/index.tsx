import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useCurrentUser } from "@/stores/session-store";
import { useCurrentVenueId } from "~/hooks/use-current-venue-id";

export default function StartScreen(): ReactElement {
  const venueId = useCurrentVenueId();
  if (useCurrentUser()?.role === "admin") return <Redirect href="/admin" />;
  return <Redirect href={venueId ? `/operator/${venueId}` : "/profile"} />;
}
