import type { Coordinates } from "@decivino/validators";
import Supercluster from "supercluster";
import { MARKER_DIAMETER, type MapRegion } from "@/device/map-view";

const MAX_CLUSTER_COUNT = 100;
const RADIUS_GROWTH_FACTOR = 1.3;

/** The distance from the centre, in visible spans, within which markers are ready for a pan. */
const OVERSCAN_FACTOR = 0.8;

/** Has the ID and position of its first venue. A cluster of one venue is a pin. */
export type VenueCluster<Venue> = Coordinates & { id: string; venues: Venue[] };

/**
 * Returns the clusters in and around `region`, which is `mapWidth` points wide. It merges the pins
 * that would overlap, and others only while more than 100 markers remain.
 */
export function listClusters<Venue extends Coordinates & { id: string }>(
  venues: Venue[],
  region: MapRegion,
  mapWidth: number,
  radius = MARKER_DIAMETER,
): VenueCluster<Venue>[] {
  // At zoom 0, `extent` is the width of the world, which makes `radius` exact at any scale.
  const extent = (mapWidth * 360) / Math.abs(region.lngDelta);
  const index = new Supercluster<{ venueIndex: number }, object>({ radius, extent, maxZoom: 0 });
  index.load(
    venues.map(({ lat, lng }, venueIndex) => ({
      type: "Feature",
      properties: { venueIndex },
      geometry: { type: "Point", coordinates: [lng, lat] },
    })),
  );
  const { lat, lng } = region;
  const latOffset = region.latDelta * OVERSCAN_FACTOR;
  const lngOffset = region.lngDelta * OVERSCAN_FACTOR;
  const features = index.getClusters(
    [lng - lngOffset, lat - latOffset, lng + lngOffset, lat + latOffset],
    0,
  );
  if (features.length > MAX_CLUSTER_COUNT && radius < mapWidth)
    return listClusters(venues, region, mapWidth, radius * RADIUS_GROWTH_FACTOR);

  return features.flatMap(({ properties }) => {
    const leaves =
      "venueIndex" in properties
        ? [{ properties }]
        : index.getLeaves(properties.cluster_id, Infinity);
    const members = leaves
      .map((leaf) => leaf.properties.venueIndex)
      .sort((left, right) => left - right)
      .flatMap((venueIndex) => venues[venueIndex] ?? []);
    // A cluster grows around its first venue. Unlike centroids, those venues never overlap.
    const [first] = members;
    return first ? { id: first.id, lat: first.lat, lng: first.lng, venues: members } : [];
  });
}
