import { CREAM, mixColours, WINE_FILLS } from "../palettes";
import { drawBranch, drawGrapeCluster } from "../plants";
import {
  drawBand,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  getArchPath,
  type Markup,
  type Point,
  positionGroup,
  repeatShape,
  type SceneContext,
  strokePath,
  transformGroup,
} from "../svg";
import { drawBottle, drawDecanter, drawWineGlass } from "../tableware";

function drawCheeseBoard(context: SceneContext): Markup {
  const { palette, random } = context;
  return [
    drawEllipse([0, 6], 170, 30, mixColours(palette.wood, palette.shadow, 0.4)),
    drawEllipse([0, -2], 170, 28, mixColours(palette.wood, palette.glow, 0.4)),
    fillPath("M-10-52L96-96Q132-84 138-62Z", "#fbe6a6"),
    fillPath("M-10-52L138-62V-6L-10 4Z", "#efc462"),
    [
      drawCircle([60, -32], 9, "#d49f3c"),
      drawCircle([104, -40], 6, "#d49f3c"),
      drawCircle([92, -16], 5, "#d49f3c"),
    ],
    transformGroup(
      "translate(10 -44) rotate(74)",
      drawGrapeCluster(context, random.pickItem(["#71285a", "#b5b545"])),
    ),
  ];
}

function drawVase(context: SceneContext): Markup {
  return [
    positionGroup(
      [0, -130],
      0.85,
      [-26, -2, 24].map((angle) => drawBranch(context, angle)),
    ),
    fillPath(
      "M-24-170h48q-8 30 10 48C84-76 66-24 40 0H-40C-66-24-84-76-34-122q18-18 10-48Z",
      context.palette.accent,
    ),
    strokePath("M-56-78Q0-62 56-78M-56-58Q0-42 56-58", `${CREAM}b0`, 4),
  ];
}

export function drawStillLifeScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const drawWithShadow = (base: Point, scale: number, content: Markup): Markup =>
    positionGroup(base, scale, [drawEllipse([26, 0], 120, 13, "url(#shade)"), content]);
  return [
    drawBand(0, 760, "url(#daylight)"),
    random.pickItem([
      fillPath(getArchPath([-370, 70, 740, 700]), palette.wall),
      drawCircle([0, 500], 430, palette.wall),
    ]),
    transformGroup(
      "translate(-700 -60) skewY(18)",
      repeatShape(6, (index) =>
        drawRect([(index % 3) * 250, Math.floor(index / 3) * 300, 226, 276], `${CREAM}24`),
      ),
    ),
    drawBand(740, 260, mixColours(palette.wood, palette.glow, 0.15)),
    [790, 856, 940].map((y) => drawBand(y, 3, `${palette.shadow}30`)),
    fillPath("M-340 740H200L300 1000H-520Z", mixColours(palette.tint, palette.wall, 0.3)),
    strokePath(
      "M-306 742L-470 1000M-290 742L-446 1000M168 742L254 1000M152 742L230 1000",
      `${CREAM}b0`,
      5,
    ),
    drawWithShadow([-400, 810], 1.6, random.pickItem([drawVase, drawDecanter])(context)),
    drawWithShadow([-110, 850], 2.25, drawBottle(context)),
    drawWithShadow([130, 885], 2.15, drawWineGlass(random.pickItem(Object.values(WINE_FILLS)))),
    drawWithShadow([470, 880], 1.45, drawCheeseBoard(context)),
    transformGroup("translate(-280 915) rotate(-14)", [
      drawRect([0, 0, 84, 36], "#d9ad72", 7),
      drawRect([0, 0, 14, 36], WINE_FILLS.red, 6),
    ]),
  ];
}
