import { CREAM, mixColours } from "../palettes";
import { drawGrapeCluster, drawVineLeaf } from "../plants";
import {
  clipGroup,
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
} from "../svg";
import { drawTableSetting } from "../tableware";

function drawVineyard(
  { palette }: SceneContext,
  outline: string,
  vanishingX: number,
  haze: number,
): Markup {
  const vineFill = mixColours(mixColours(palette.foliage, palette.shadow, 0.3), palette.glow, haze);
  return clipGroup(outline, [
    fillPath(outline, mixColours(palette.foliage, palette.glow, 0.45 + haze)),
    repeatShape(31, (index) => {
      const offset = index - 15;
      const path = `M${vanishingX + offset * 34} 470Q${vanishingX * 0.7 + offset * 80} 600 ${offset * 150} 900`;
      return strokePath(path, vineFill, 26 - haze * 55, `1 ${18 - haze * 36}`);
    }),
  ]);
}

function drawChapel({ palette }: SceneContext): Markup {
  const treeFill = mixColours(palette.foliage, palette.wall, 0.5);
  return [
    [-100, -70, 116].map((x) => drawEllipse([x, -26], 14, 56, treeFill)),
    drawRect([-40, -46, 124, 70], CREAM),
    drawRect([-40, -104, 38, 70], CREAM),
    fillPath("M-2-44V-74H66L92-44ZM-46-102L-21-160L4-102Z", "#b2492e"),
    [
      getArchPath([-27, -92, 12, 22]),
      getArchPath([18, -32, 12, 24]),
      getArchPath([50, -32, 12, 24]),
    ].map((path) => fillPath(path, palette.wall)),
  ];
}

function drawLandscape(context: SceneContext): Markup {
  const { palette, random } = context;
  const sunX = random.nextInteger(-380, -200);
  return [
    drawBand(0, 560, "url(#dusk)"),
    drawCircle([sunX, 380], 520, "url(#glow)"),
    drawCircle([sunX, 380], random.nextInteger(70, 105), CREAM),
    repeatShape(5, (index) =>
      drawRect(
        [random.nextInteger(-800, 500), 200 + index * 38, random.nextInteger(180, 380), 14],
        `${CREAM}40`,
        7,
      ),
    ),
    fillPath(
      "M-800 430Q-600 370-380 440T60 430T800 400V700H-800Z",
      mixColours(palette.wall, palette.glow, 0.6),
    ),
    fillPath(
      "M-800 500Q-400 450-100 500C100 500 200 420 350 425S640 500 800 470V700H-800Z",
      mixColours(palette.wall, palette.glow, 0.36),
    ),
    positionGroup([340, 420], 0.85, drawChapel(context)),
    drawVineyard(context, "M-800 640Q-200 620 150 545T800 540V900H-800Z", 500, 0.22),
    drawVineyard(context, "M-800 550Q-450 520-60 640T800 700V900H-800Z", -600, 0.02),
  ];
}

export function drawTerraceScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const grapeFill = random.pickItem(["#6a2a5c", "#c5bd4c"]);
  return [
    drawLandscape(context),
    drawBand(790, 210, mixColours(palette.wall, palette.shadow, 0.45)),
    drawBand(790, 90, "url(#drop-shadow)"),
    drawBand(768, 26, mixColours(palette.tint, palette.wood, 0.4)),
    fillPath("M-430 890L-450 1000H450L430 890Z", mixColours(palette.tint, palette.wall, 0.3)),
    drawEllipse([0, 890], 430, 66, mixColours(palette.tint, palette.wood, 0.22)),
    positionGroup([0, 892], 1.5, drawTableSetting(context)),
    drawBand(26, 30, palette.shadow),
    [-620, -400, 430, 660].map((x) =>
      positionGroup([x, random.nextInteger(90, 150)], 0.9, drawGrapeCluster(context, grapeFill)),
    ),
    repeatShape(84, (index) => {
      const x = ((index * 37) % 84) * 20 - 830;
      return positionGroup(
        [x, random.nextFloat(-50, 10 + (x / 66) ** 2)],
        random.nextFloat(0.7, 1.15),
        drawVineLeaf(context),
      );
    }),
  ];
}
