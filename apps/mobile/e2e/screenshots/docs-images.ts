import { PALETTE } from "@decivino/common";
import path from "node:path";
import sharp from "sharp";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../../docs/images");
const SCREEN = { width: 520, height: 1125, radius: 36 };
const OVERVIEW_GAP = 32;
const PNG_OPTIONS = { palette: true, dither: 0.5 };

function createScreenShape(attributes: string) {
  const { width, height, radius } = SCREEN;
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="${width}" height="${height}" rx="${radius}" ${attributes}/></svg>`,
  );
}

/** Rounds and outlines a screenshot, so that it has an edge on a light or a dark page. */
function frameScreenshot(screenshot: Buffer) {
  const outline = `fill="none" stroke="${PALETTE.light.outline}" stroke-opacity="0.6" stroke-width="4"`;
  return sharp(screenshot)
    .resize(SCREEN.width, SCREEN.height)
    .composite([
      { input: createScreenShape(outline) },
      { input: createScreenShape('fill="black"'), blend: "dest-in" },
    ]);
}

export function writeGuideImage(name: string, screenshot: Buffer) {
  return frameScreenshot(screenshot)
    .webp({ quality: 85 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.webp`));
}

export async function writeOverviewImage(screenshots: Buffer[]) {
  const columnWidth = SCREEN.width + OVERVIEW_GAP;
  const width = columnWidth * screenshots.length - OVERVIEW_GAP;
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await frameScreenshot(screenshot).toBuffer(),
      left: index * columnWidth,
      top: 0,
    })),
  );
  await sharp({ create: { width, height: SCREEN.height, channels: 4, background: "transparent" } })
    .composite(layers)
    .png(PNG_OPTIONS)
    .toFile(path.join(OUTPUT_DIRECTORY, "overview.png"));
}

export function writePreviewImage(screenshot: Buffer) {
  return sharp(screenshot)
    .resize(1920)
    .png(PNG_OPTIONS)
    .toFile(path.join(OUTPUT_DIRECTORY, "preview.png"));
}
