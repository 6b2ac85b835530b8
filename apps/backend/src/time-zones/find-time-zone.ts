import type { Coordinates } from "@decivino/validators";
import { find as findTimeZones, setCache } from "geo-tz/all";
import { BoundedCache } from "./bounded-cache";

const MAX_CACHED_TILE_COUNT = 200;

/** geo-tz's default cache keeps every boundary tile that it reads, at about 0.7 MB each. */
const tileCache = new BoundedCache<string, unknown>(MAX_CACHED_TILE_COUNT);
setCache({ store: tileCache });

/** Only the calls of one synchronous batch, such as an import, share tiles. */
export function findTimeZone({ lat, lng }: Coordinates): string {
  if (tileCache.size === 0) queueMicrotask(() => tileCache.clear());
  return findTimeZones(lat, lng)[0] ?? "UTC";
}
