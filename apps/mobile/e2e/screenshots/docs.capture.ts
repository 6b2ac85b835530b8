import { captureStablePage } from "./capture";
import { writeGuideImage, writeOverviewImage, writePreviewImage } from "./docs-images";
import { test as baseTest } from "./fixtures";
import { FLOWS_BY_AREA } from "./flows";

const SCENE_NAMES_BY_GUIDE = {
  drinkers: [
    "map-selection",
    "open-at-sheet",
    "wine-search",
    "venue",
    "wine-rating-sheet",
    "event",
    "favourites-offline",
  ],
  operators: [
    "new-venue-form",
    "console",
    "day-hours-sheet",
    "operator-wines",
    "import-preview",
    "event-form",
    "feedback",
  ],
  administrators: ["admin-claims", "admin-reports"],
};
const OVERVIEW_SCHEMES_BY_SCENE = {
  "map-selection": "light",
  venue: "light",
  "wine-list": "light",
  wine: "dark",
  feedback: "light",
} as const;

const flows = Object.values(FLOWS_BY_AREA).flat();

const test = baseTest.extend<{ captureScene: (sceneName: string) => Promise<Buffer> }>({
  captureScene: ({ page, visitScenes }, runTest) =>
    runTest(async (sceneName) => {
      for (const flow of flows.filter(({ scenes }) => sceneName in scenes))
        for await (const visibleName of visitScenes(flow))
          if (visibleName === sceneName) return captureStablePage(page);
      throw new Error(`sceneName ${sceneName} is in no flow`);
    }),
});

for (const sceneName of Object.values(SCENE_NAMES_BY_GUIDE).flat()) {
  test(`${sceneName}.webp`, async ({ captureScene }) => {
    await writeGuideImage(sceneName, await captureScene(sceneName));
  });
}

test("overview.png", async ({ captureScene, page }) => {
  const screenshots = [];
  for (const [sceneName, colorScheme] of Object.entries(OVERVIEW_SCHEMES_BY_SCENE)) {
    await page.emulateMedia({ colorScheme });
    screenshots.push(await captureScene(sceneName));
  }
  await writeOverviewImage(screenshots);
});

test("preview.png", async ({ app, backend, page }) => {
  const venue = await backend.getVenueByName("Třetí deci");
  await backend.guest.auth.requestCode({ email: "visitor@decivino.test" });
  await page.setViewportSize({ width: 1280, height: 920 });
  await app.openPath(`/venue/${venue.id}`, { hasPanel: true, login: "member" });
  await page.frameLocator("iframe").getByRole("heading", { name: "Wine list" }).waitFor();
  await page.getByLabel("Latest code").waitFor();
  await writePreviewImage(await captureStablePage(page));
});
