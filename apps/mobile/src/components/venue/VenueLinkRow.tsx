import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { MenuRow } from "@/components/kit/controls/MenuRow";

type VenueLinkRowProps = { venue: VenueSummary };

export function VenueLinkRow({ venue }: VenueLinkRowProps): ReactElement {
  return (
    <MenuRow
      icon="map-marker-outline"
      title={venue.name}
      description={venue.address}
      onPress={() => router.push(`/venue/${venue.id}`)}
    />
  );
}
