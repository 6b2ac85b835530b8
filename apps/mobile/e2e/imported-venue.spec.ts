import { createBrowserDriver } from "./screenshots/browser-driver";
import { visitScenes } from "./screenshots/flow";
import { expectNoTranslationKeys } from "./screenshots/text-checks";
import { expect, test } from "./support/fixtures";
import {
  EXPECTED_RATING,
  IMPORTED_VENUE_FLOW,
  importVenues,
  listVenueRatings,
} from "./support/imported-venue-flow";

test.use({ hasSampleData: false });

test("a guest finds an imported venue, signs in and rates it", async ({ app, backend, page }) => {
  await importVenues(backend);
  const context = { backend, driver: createBrowserDriver(app), language: "en" } as const;

  for await (const sceneName of visitScenes(IMPORTED_VENUE_FLOW, context))
    await test.step(sceneName, () => expectNoTranslationKeys(page));

  expect(await listVenueRatings(backend)).toMatchObject([EXPECTED_RATING]);
});
