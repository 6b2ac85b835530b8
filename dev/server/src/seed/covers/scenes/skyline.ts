import { drawStringLights } from "../furnishings";
import { CREAM, mixColours } from "../palettes";
import {
  drawBand,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  type Markup,
  positionGroup,
  repeatShape,
  type SceneContext,
  strokePath,
} from "../svg";
import { drawCandle, drawTableSetting } from "../tableware";

const TOWER_OUTLINES = [
  "M-40 200V-130l-6-6l10-64l10 54L0-300L26-146l10-54l10 64l-6 6V200Z",
  "M-84 200V-60h10C-74-130-36-160-14-166v-34Q-2-212 0-262Q2-212 14-200v34C36-160 74-130 74-60h10V200Z",
  "M-32 200V-120h-8C-52-164-14-168-10-196C-26-216-4-224 0-284C4-224 26-216 10-196C14-168 52-164 40-120h-8V200Z",
];
const ROOF_OUTLINES = [
  "M-74 0L0-84L74 0Z",
  "M-76 0L-48-58H22v-22h16v22H48L76 0Z",
  "M-70 0v-22h20v-22h20v-22h18v-20h24v20h18v22h20v22h20V0Z",
];

function drawHouse({ palette, random }: SceneContext, haze: number): Markup {
  const applyHaze = (fill: string): string =>
    mixColours(fill, mixColours(palette.wall, palette.glow, 0.4), haze);
  return [
    drawRect(
      [-70, -1, 140, 320],
      applyHaze(mixColours(palette.wall, palette.shadow, random.nextFloat(0, 0.45))),
    ),
    fillPath(
      random.pickItem(ROOF_OUTLINES),
      applyHaze(mixColours("#b2492e", palette.shadow, random.nextFloat(0.1, 0.45))),
    ),
    repeatShape(6, (index) =>
      drawRect(
        [(index % 3) * 40 - 49, 22 + Math.floor(index / 3) * 54, 18, 30],
        random.nextBoolean(0.4) ? palette.glow : `${palette.shadow}60`,
        2,
      ),
    ),
  ];
}

export function drawSkylineScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const towerFill = mixColours(palette.wall, "#b0605a", 0.35);
  const sunX = random.nextInteger(-120, 120);
  return [
    drawBand(0, 760, "url(#dusk)"),
    drawCircle([sunX, 480], 600, "url(#glow)"),
    drawCircle([sunX, 480], 170, `${CREAM}d0`),
    fillPath(
      "M-800 520Q-500 470-200 560T800 520V800H-800Z",
      mixColours(palette.wall, palette.glow, 0.58),
    ),
    [-660, -400, -280, 300, 430, 690].map((x) =>
      positionGroup(
        [x + random.nextInteger(-20, 20), random.nextInteger(500, 580)],
        random.nextFloat(0.8, 1.1),
        fillPath(random.pickItem(TOWER_OUTLINES), towerFill),
      ),
    ),
    repeatShape(18, (index) =>
      positionGroup(
        [index * 96 - 810, random.nextInteger(590, 630)],
        0.7,
        drawHouse(context, 0.55),
      ),
    ),
    repeatShape(12, (index) =>
      positionGroup([index * 146 - 800, random.nextInteger(700, 760)], 1.05, drawHouse(context, 0)),
    ),
    drawBand(880, 120, palette.shadow),
    repeatShape(33, (index) =>
      strokePath(`M${index * 50 - 825} 890V836a1 1 0 0 1 50 0`, palette.shadow, 6),
    ),
    drawBand(798, 14, palette.shadow),
    drawEllipse([0, 950], 470, 74, mixColours(palette.wood, palette.shadow, 0.55)),
    drawEllipse([0, 932], 470, 70, palette.wood),
    drawEllipse([120, 930], 340, 60, "url(#glow)"),
    positionGroup([-40, 935], 1.55, drawTableSetting(context)),
    positionGroup([300, 930], 1.1, drawCandle()),
    drawStringLights(palette, 20, random.nextInteger(80, 130)),
  ];
}
