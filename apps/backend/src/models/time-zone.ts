import type { Coordinates } from "@decivino/validators";
import { find as findTimeZones, setCache } from "geo-tz/all";

const MAX_CACHED_TILE_COUNT = 200;

/** geo-tz's default cache keeps every boundary tile that it reads, over 600 MB for the world. */
class BoundedTileCache extends Map<string, unknown> {
  override set(key: string, tile: unknown): this {
    if (this.size >= MAX_CACHED_TILE_COUNT) this.clear();
    return super.set(key, tile);
  }
}

setCache({ store: new BoundedTileCache() });

export function findTimeZone({ lat, lng }: Coordinates): string {
  return findTimeZones(lat, lng)[0] ?? "UTC";
}
