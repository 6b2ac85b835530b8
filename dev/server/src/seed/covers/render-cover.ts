import sharp from "sharp";
import { createRandomSource } from "../random-source";
import { type PaletteName, PALETTES } from "./palettes";
import { drawBarScene } from "./scenes/bar";
import { drawCellarScene } from "./scenes/cellar";
import { drawDispenserScene } from "./scenes/dispenser";
import { drawSkylineScene } from "./scenes/skyline";
import { drawStillLifeScene } from "./scenes/still-life";
import { drawStreetScene } from "./scenes/street";
import { drawTastingFlightScene } from "./scenes/tasting-flight";
import { drawTerraceScene } from "./scenes/terrace";
import { createSvgDocument, mirrorGroup } from "./svg";

const SCENES = {
  bar: drawBarScene,
  cellar: drawCellarScene,
  dispenser: drawDispenserScene,
  skyline: drawSkylineScene,
  stillLife: drawStillLifeScene,
  street: drawStreetScene,
  tastingFlight: drawTastingFlightScene,
  terrace: drawTerraceScene,
};

export type CoverDesign = [scene: keyof typeof SCENES, palette: PaletteName];

/** Returns a 16:10 JPEG. `seed` varies the layout within the scene. */
export function renderCover([sceneName, paletteName]: CoverDesign, seed: string): Promise<Buffer> {
  const palette = PALETTES[paletteName];
  const random = createRandomSource(seed);
  const scene = SCENES[sceneName]({ palette, random });
  const content = random.nextBoolean(0.5) ? mirrorGroup(scene) : scene;
  return sharp(Buffer.from(createSvgDocument(palette, content)))
    .jpeg({ quality: 95, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toBuffer();
}
