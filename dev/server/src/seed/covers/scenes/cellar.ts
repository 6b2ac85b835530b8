import { drawPendantLamp, drawVignette } from "../furnishings";
import { BRASS, mixColours } from "../palettes";
import {
  drawBand,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  getArchPath,
  type Markup,
  positionGroup,
  repeatShape,
  type SceneContext,
  strokePath,
  transformGroup,
} from "../svg";
import { drawBottleRow, drawCandle, drawTableSetting } from "../tableware";

/** From the far end of the cellar to the viewer. */
const BAY_SCALES = [0.36, 0.47, 0.61, 0.79, 1.02];

function drawBarrelEnd({ palette }: SceneContext, wood: string): Markup {
  return [
    drawCircle([0, 0], 104, mixColours(wood, palette.shadow, 0.7)),
    drawCircle([0, 0], 95, mixColours(wood, palette.glow, 0.25)),
    drawCircle([0, 0], 84, mixColours(wood, palette.shadow, 0.45)),
    drawCircle([0, 4], 79, wood),
    strokePath("M-48-56V64M-16-72V80M16-72V80M48-56V64", `${palette.shadow}50`, 3),
    drawCircle([0, 48], 9, BRASS),
  ];
}

/** Draws a brick arch and the wall around it, with the vanishing point at the origin. */
function drawBay(context: SceneContext, darkness: number): Markup {
  const { palette, random } = context;
  const litBrick = mixColours(palette.glow, "#c2562c", 0.2 + darkness * 0.8);
  const brick = mixColours(litBrick, mixColours(palette.wall, palette.shadow, 0.35), darkness);
  const pickBrickFill = (): string =>
    mixColours(brick, random.pickItem([palette.glow, palette.shadow]), random.nextFloat(0, 0.14));
  const barrel = drawBarrelEnd(context, mixColours(palette.wood, brick, 0.3));
  return [
    fillPath(
      "M-1300-900H1300V400H640V80a1 1 0 0 0-1280 0V400H-1300Z",
      mixColours(brick, palette.shadow, 0.3),
    ),
    [0, 1].map((ringIndex) =>
      repeatShape(41 - ringIndex, (index) =>
        transformGroup(
          `translate(0 80) rotate(${(index + ringIndex / 2) * 4.5})`,
          drawRect([-730 - ringIndex * 50, -23, 92 - ringIndex * 48, 47], pickBrickFill(), 5),
        ),
      ),
    ),
    [-1, 1].map((side) => [
      repeatShape(6, (index) =>
        drawRect([side * 709 - 71, 109 + index * 49, 142, 44], pickBrickFill(), 5),
      ),
      drawEllipse([side * 570, 404], 220, 26, "url(#shade)"),
      drawRect([side * 570 - 90, 366, 180, 38], palette.shadow),
      positionGroup([side * 570, 284], 1, barrel),
    ]),
  ];
}

function drawBarrelTable({ palette }: SceneContext): Markup {
  return [
    fillPath(
      "M-190 0Q-232 110-228 240H228Q232 110 190 0Z",
      mixColours(palette.wood, palette.shadow, 0.5),
    ),
    repeatShape(7, (index) =>
      strokePath(
        `M${(index - 3) * 52} 0q${(index - 3) * 11} 110 ${(index - 3) * 10} 240`,
        `${palette.shadow}90`,
        4,
      ),
    ),
    strokePath("M-208 92Q0 132 208 92", palette.shadow, 24),
    drawEllipse([0, 14], 290, 40, mixColours(palette.wood, palette.shadow, 0.65)),
    drawEllipse([0, 0], 290, 38, palette.wood),
    drawEllipse([0, 0], 280, 36, "url(#glow)"),
  ];
}

export function drawCellarScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const vanishingX = random.nextInteger(-130, 130);
  return [
    drawBand(0, 1000, mixColours(palette.wall, palette.shadow, 0.55)),
    drawEllipse([vanishingX, 680], 900, 380, "url(#glow)"),
    repeatShape(15, (index) =>
      strokePath(`M${vanishingX} 540L${(index - 7) * 230} 1000`, `${palette.shadow}40`, 3),
    ),
    BAY_SCALES.map((scale) => drawBand(540 + 400 * scale, 3, `${palette.shadow}40`)),
    positionGroup([vanishingX, 540], 1, [
      fillPath(getArchPath([-260, -240, 520, 376]), "url(#backlight)"),
      [-90, 0, 90].map((y) => [
        positionGroup([0, y], 0.2, drawBottleRow(context, 21)),
        drawRect([-250, y, 500, 6], palette.wood),
      ]),
      fillPath(getArchPath([-260, -240, 520, 376]), `${palette.glow}90`),
      BAY_SCALES.map((scale, index) =>
        positionGroup([0, 0], scale, drawBay(context, 0.12 + index * 0.21)),
      ),
    ]),
    positionGroup(
      [vanishingX, 200],
      0.9,
      drawPendantLamp(palette, random.pickItem(["dome", "globe"])),
    ),
    positionGroup([-vanishingX / 2, 830], 1, [
      drawBarrelTable(context),
      positionGroup([-40, 2], 1.2, drawTableSetting(context)),
      positionGroup([205, 0], 1, drawCandle()),
    ]),
    drawVignette(),
  ];
}
