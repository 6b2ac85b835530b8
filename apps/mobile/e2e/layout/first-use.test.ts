import { APP_RESOURCES } from "@decivino/locales";
import { LANGUAGES } from "@decivino/validators";
import {
  EXPECTED_RATING,
  IMPORTED_VENUE_FLOW,
  importVenues,
  listVenueRatings,
} from "../support/imported-venue-flow";
import { checkFlow, runWithBackend } from "./driver/check-flow";
import { createNativeDriver } from "./driver/native-driver";
import { getText } from "./engine/accessibility";
import { isScrollView, listNodes } from "./engine/host-tree";
import { VARIANTS } from "./engine/variants";

test("onboarding shows the whole responsible-drinking note at 320×568 in each language", () =>
  runWithBackend({ hasSampleData: true }, async (backend) => {
    const driver = createNativeDriver(backend);
    for (const language of LANGUAGES) {
      await driver.installApp("/", { isOnboarded: false, language });
      await driver.waitForIdle();
      const nodes = listNodes(await driver.getApp().window.layOutTree(VARIANTS[0]));
      await driver.getApp().stop();

      const noteText = APP_RESOURCES[language].translation.vocabulary.responsibleDrinking;
      const note = nodes.find((node) => getText(node) === noteText)!.frame;
      const viewport = nodes.find(isScrollView)!.frame;
      expect(note.y + note.height).toBeLessThanOrEqual(viewport.y + viewport.height);
    }
  }));

test("a guest finds an imported venue, signs in and rates it", () =>
  runWithBackend({ hasSampleData: false }, async (backend) => {
    await importVenues(backend);

    const { faults } = await checkFlow(IMPORTED_VENUE_FLOW, backend);

    expect(await listVenueRatings(backend)).toMatchObject([EXPECTED_RATING]);
    expect(faults).toEqual([]);
  }));
