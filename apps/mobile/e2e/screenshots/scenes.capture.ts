import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { expectAccessiblePage } from "../support/accessibility";
import { captureStablePage, expandViewport } from "./capture";
import { test } from "./fixtures";
import { FLOWS_BY_AREA } from "./flows";
import { expectNoHorizontalOverflow, expectNoTranslationKeys } from "./text-checks";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../../screenshots");
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
/** Contrast depends on the colour scheme, so axe runs once in each. */
const AXE_VARIANTS = ["en/light-430", "pl/dark-320"];

const variantFilter = process.env.SCREENSHOT_VARIANT ?? "";
const variants = VIEWPORTS.flatMap((viewport) =>
  (["light", "dark"] as const).map((colorScheme) => ({
    name: `${colorScheme}-${viewport.width}`,
    colorScheme,
    viewport,
  })),
).filter(({ name }) => name.includes(variantFilter));
if (variants.length === 0)
  throw new Error(
    `SCREENSHOT_VARIANT must be like dark, 320 or dark-320, received ${variantFilter}`,
  );

test.use({ viewport: variants[0].viewport, colorScheme: variants[0].colorScheme });

for (const [area, flows] of Object.entries(FLOWS_BY_AREA)) {
  for (const flow of flows) {
    const title = Object.keys(flow.scenes).join(", ");

    test(title, { tag: `@${area}` }, async ({ language, page, visitScenes }) => {
      for await (const sceneName of visitScenes(flow)) {
        for (const { name, colorScheme, viewport } of variants) {
          const variantPath = `${language}/${name}`;
          const basePath = path.join(OUTPUT_DIRECTORY, variantPath, area, sceneName);

          await test.step(`${sceneName} in ${name}`, async () => {
            await mkdir(path.dirname(basePath), { recursive: true });
            await page.emulateMedia({ colorScheme });
            await page.setViewportSize(viewport);
            await writeFile(`${basePath}.png`, await captureStablePage(page));
            if (await expandViewport(page))
              await writeFile(`${basePath}.full.png`, await captureStablePage(page));

            await expectNoHorizontalOverflow(page);
            await expectNoTranslationKeys(page);
            if (AXE_VARIANTS.includes(variantPath)) await expectAccessiblePage(page);
            await page.setViewportSize(viewport);
          });
        }
      }
    });
  }
}
