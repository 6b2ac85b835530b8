import { describe, expect } from "vitest";
import { STORES } from "./support/fixtures";

describe.each(STORES)("amenities on $storeName", ({ it }) => {
  it("changes only the amenities that an update names, and shows them to guests", async ({
    backend,
  }) => {
    const { id, lat, lng } = await backend.createVenue();
    const { operator } = await backend.createAdmin();

    await operator.updateVenue(id, { amenities: { stepFree: true, dogs: true, food: true } });
    await operator.updateVenue(id, { amenities: { dogs: false, food: null } });
    await operator.updateVenue(id, { name: "Renamed" });

    const { items } = await backend.guest.venues.listNearby({ lat, lng, radiusKm: 1 });
    expect(items[0].amenities).toEqual({ stepFree: true, dogs: false });
    expect((await backend.guest.venues.getVenue(id)).amenities).toEqual(items[0].amenities);
  });
});
