import type { Coordinates } from "@decivino/validators";
import Supercluster from "supercluster";
import type { MapRegion } from "@/device/map-view";

const MAX_CLUSTER_COUNT = 100;
const MAX_ZOOM = 20;

// The map counts as one tile, so `radius` is in points on a phone that is `extent` points wide.
const CLUSTER_OPTIONS = { extent: 390, radius: 44 };

/** The distance from the centre, in visible spans, within which markers are ready for a pan. */
const OVERSCAN_FACTOR = 0.8;

/** A cluster of one venue is a pin. */
export type VenueCluster<Venue> = Coordinates & { id: string; venues: Venue[] };
type LocatedRecord = Coordinates & { id: string };
type ClusterIndex<Venue> = Supercluster<{ venue: Venue }, object>;

/** Builds one zoom level, because building all of them would delay the first markers. */
function createClusterIndex<Venue extends LocatedRecord>(
  venues: Venue[],
  zoom: number,
): ClusterIndex<Venue> {
  const index: ClusterIndex<Venue> = new Supercluster({
    ...CLUSTER_OPTIONS,
    minZoom: zoom,
    maxZoom: zoom,
  });
  return index.load(
    venues.map((venue) => ({
      type: "Feature",
      properties: { venue },
      geometry: { type: "Point", coordinates: [venue.lng, venue.lat] },
    })),
  );
}

/** Returns the clusters in and around `region`, merging further until at most 100 remain. */
export function listClusters<Venue extends LocatedRecord>(
  venues: Venue[],
  region: MapRegion,
  zoom = Math.min(MAX_ZOOM, Math.round(Math.log2(360 / Math.abs(region.lngDelta)))),
): VenueCluster<Venue>[] {
  const index = createClusterIndex(venues, zoom);
  const latOffset = region.latDelta * OVERSCAN_FACTOR;
  const lngOffset = region.lngDelta * OVERSCAN_FACTOR;
  const features = index.getClusters(
    [
      region.lng - lngOffset,
      region.lat - latOffset,
      region.lng + lngOffset,
      region.lat + latOffset,
    ],
    zoom,
  );
  if (features.length > MAX_CLUSTER_COUNT && zoom > 0)
    return listClusters(venues, region, zoom - 1);

  return features.map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if ("venue" in properties)
      return { id: properties.venue.id, lat, lng, venues: [properties.venue] };
    const leaves = index.getLeaves(properties.cluster_id, Infinity);
    const members = leaves.map((leaf) => leaf.properties.venue);
    return { id: `cluster:${properties.cluster_id}`, lat, lng, venues: members };
  });
}
