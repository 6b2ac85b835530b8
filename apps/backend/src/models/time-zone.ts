import type { Coordinates } from "@decivino/validators";
import { find as findTimeZones, setCache } from "geo-tz/all";
import { BoundedCache } from "./bounded-cache";

const MAX_CACHED_TILE_COUNT = 200;

/** geo-tz's default cache keeps every boundary tile that it reads, over 600 MB for the world. */
setCache({ store: new BoundedCache<string, unknown>(MAX_CACHED_TILE_COUNT) });

export function findTimeZone({ lat, lng }: Coordinates): string {
  return findTimeZones(lat, lng)[0] ?? "UTC";
}
