import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { useCurrentVenueId } from "~/hooks/use-current-venue-id";

export default function OperatorStartScreen(): ReactElement {
  const venueId = useCurrentVenueId();
  return <Redirect href={venueId ? `/operator/${venueId}` : "/profile"} />;
}
