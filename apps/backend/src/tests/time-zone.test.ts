import { setImmediate } from "node:timers/promises";
import { expect, it, onTestFinished, vi } from "vitest";
import { BoundedCache } from "../time-zones/bounded-cache";
import { findTimeZone } from "../time-zones/find-time-zone";

const CESKY_TESIN = { lat: 49.7461, lng: 18.6161 };
const CIESZYN = { lat: 49.7486, lng: 18.6333 };

it("decodes a boundary tile once per synchronous batch, and then releases it", async () => {
  const setTile = vi.spyOn(BoundedCache.prototype, "set");
  onTestFinished(() => setTile.mockRestore());

  expect([CESKY_TESIN, CIESZYN].map(findTimeZone)).toEqual(["Europe/Prague", "Europe/Warsaw"]);
  expect(setTile).toHaveBeenCalledOnce();

  await setImmediate();
  expect(setTile.mock.contexts[0]).toHaveProperty("size", 0);
});
