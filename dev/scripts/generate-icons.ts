// Renders every bitmap in apps/mobile/assets from logo.svg and the palette.
import { PALETTE } from "@decivino/common";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, "../../apps/mobile/assets");
const MARKER_PIXEL_DENSITIES = [1, 2, 3];
/** The outline's bounds within the 96-unit view box of logo.svg. */
const LOGO_BOUNDS = { centerX: 48, centerY: 48, height: 86 };

type Colors = typeof PALETTE.light;
/** SVG elements in a view box that is 100 units wide and `height` units high. */
type Drawing = { elements: string; height?: number };
type Bitmap = Drawing & { fileName: string; pixelWidth: number; opaqueBackground?: string };

const logoSvg = await readFile(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");

function drawLogo(color: string, height: number): string {
  const { centerX, centerY } = LOGO_BOUNDS;
  const transform = `translate(50 50) scale(${height / LOGO_BOUNDS.height}) translate(${-centerX} ${-centerY})`;
  return `<g transform="${transform}">${logoSvg.replaceAll(PALETTE.light.primary, color)}</g>`;
}

/** The tip touches the bottom edge at its centre, where the map anchors the image. */
function drawPin(fillColor: string, outlineColor: string): Drawing {
  const outline = "M50 122 32 91.2A45 45 0 1 1 68 91.2Z";
  return {
    height: 125,
    elements:
      `<path d="${outline}" fill="${fillColor}" stroke="${outlineColor}" stroke-width="6" stroke-linejoin="round"/>` +
      drawLogo(outlineColor, 58),
  };
}

function drawDisc(fillColor: string, outlineColor: string): Drawing {
  return {
    elements:
      `<circle cx="50" cy="50" r="46" fill="${fillColor}" stroke="${outlineColor}" stroke-width="7"/>` +
      drawLogo(outlineColor, 62),
  };
}

function listMarkerBitmaps(colorScheme: string, colors: Colors): Bitmap[] {
  const markers = [
    { name: "pin", width: 28, ...drawDisc(colors.primary, colors.onPrimary) },
    { name: "pin-closed", width: 28, ...drawDisc(colors.surface, colors.onSurfaceVariant) },
    { name: "pin-selected", width: 36, ...drawPin(colors.onSurface, colors.surface) },
  ];
  return markers.flatMap(({ name, width, ...drawing }) =>
    MARKER_PIXEL_DENSITIES.map((density) => ({
      ...drawing,
      fileName: `map/${name}-${colorScheme}${density === 1 ? "" : `@${density}x`}.png`,
      pixelWidth: width * density,
    })),
  );
}

async function writeBitmap(bitmap: Bitmap): Promise<void> {
  const { elements, height = 100, fileName, pixelWidth, opaqueBackground } = bitmap;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 ${height}" width="${pixelWidth}" height="${(pixelWidth * height) / 100}">${elements}</svg>`;
  const outputPath = path.join(ASSETS_DIRECTORY, fileName);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg))
    .flatten(opaqueBackground !== undefined && { background: opaqueBackground })
    .png({ compressionLevel: 9 })
    .toFile(outputPath);
}

const { primary, background } = PALETTE.light;
const bitmaps: Bitmap[] = [
  // The App Store rejects an icon with an alpha channel.
  {
    fileName: "icon.png",
    pixelWidth: 1024,
    elements: drawLogo(background, 68),
    opaqueBackground: primary,
  },
  // Android launchers may mask everything outside a central circle of 61% of the width.
  { fileName: "adaptive-icon.png", pixelWidth: 1024, elements: drawLogo(background, 46) },
  { fileName: "monochrome-icon.png", pixelWidth: 1024, elements: drawLogo("white", 46) },
  { fileName: "notification-icon.png", pixelWidth: 96, elements: drawLogo("white", 90) },
  {
    fileName: "favicon.png",
    pixelWidth: 96,
    elements: `<rect width="100" height="100" rx="22" fill="${primary}"/>${drawLogo(background, 80)}`,
  },
  ...Object.entries(PALETTE).flatMap(([colorScheme, colors]) => [
    {
      fileName: `splash-${colorScheme}.png`,
      pixelWidth: 1024,
      elements: drawLogo(colors.primary, 80),
    },
    ...listMarkerBitmaps(colorScheme, colors),
  ]),
];

await Promise.all(bitmaps.map(writeBitmap));
console.log(`Wrote ${bitmaps.length} images to ${path.relative(process.cwd(), ASSETS_DIRECTORY)}`);
