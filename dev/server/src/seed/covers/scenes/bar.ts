import { drawGuest, drawPendantLamp, drawVignette, LAMP_STYLES } from "../furnishings";
import { BRASS, CREAM, mixColours } from "../palettes";
import { drawBranch } from "../plants";
import {
  clipGroup,
  drawBand,
  drawEllipse,
  drawRect,
  fillPath,
  getArchPath,
  type Markup,
  mirrorGroup,
  positionGroup,
  repeatShape,
  type SceneContext,
  strokePath,
} from "../svg";
import { drawBottle, drawBottleRow, drawDecanter } from "../tableware";

const NICHE_OUTLINES = [
  getArchPath([-185, 36, 370, 400]),
  "M-190 436V100q0-40 40-40h300q40 0 40 40V436Z",
];

function drawNiche(context: SceneContext, outline: string): Markup {
  return [
    drawEllipse([0, 260], 420, 420, "url(#glow)"),
    strokePath("M-185 480h370v190h-370Z", `${context.palette.shadow}70`, 5),
    clipGroup(outline, [
      fillPath(outline, "url(#backlight)"),
      [250, 420].map((y) => [
        positionGroup([0, y], 0.44, drawBottleRow(context, y === 250 ? 5 : 7)),
        drawRect([-200, y, 400, 44], "url(#drop-shadow)"),
        drawRect([-200, y, 400, 11], context.palette.shadow),
      ]),
    ]),
    strokePath(outline, context.palette.shadow, 14),
    strokePath(outline, BRASS, 4),
  ];
}

function drawStool({ palette }: SceneContext): Markup {
  return [
    strokePath("M-44 20L-66 220M44 20L66 220M-56 130H56", BRASS, 8),
    drawRect([-74, -4, 148, 36], palette.accent, 18),
    strokePath("M-52 6H52", `${CREAM}40`, 5),
  ];
}

export function drawBarScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const nicheOutline = random.pickItem(NICHE_OUTLINES);
  const lamp = drawPendantLamp(palette, random.pickItem(LAMP_STYLES));
  return [
    drawBand(0, 1000, mixColours(palette.wall, palette.shadow, 0.3)),
    [-500, 0, 500].map((x) => positionGroup([x, 0], 1, drawNiche(context, nicheOutline))),
    [-750, -250, 250, 750].map((x) => positionGroup([x, 190], 0.85, lamp)),
    drawBand(680, 320, palette.wall),
    repeatShape(54, (index) => drawRect([index * 30 - 800, 680, 8, 320], `${palette.shadow}60`)),
    drawBand(690, 260, "url(#beam)"),
    drawBand(652, 18, mixColours(palette.tint, CREAM, 0.5)),
    drawBand(670, 22, mixColours(palette.tint, palette.wood, 0.45)),
    positionGroup([-440, 660], 0.6, drawDecanter()),
    positionGroup([470, 660], 0.7, [
      positionGroup(
        [0, -90],
        1,
        [-24, 2, 28].map((angle) => drawBranch(context, angle)),
      ),
      fillPath("M-20-140h40v24C70-90 60-20 34 0H-34C-60-20-70-90-20-116Z", CREAM),
    ]),
    [-590, -200, 200, 590].map((x) => positionGroup([x, 858], 1.15, drawStool(context))),
    positionGroup([-196, 858], 1.3, drawGuest(context, random.pickItem([palette.accent, BRASS]))),
    random.nextBoolean(0.7)
      ? positionGroup([196, 858], 1.34, mirrorGroup(drawGuest(context, palette.tint)))
      : positionGroup([130, 660], 0.66, drawBottle(context)),
    drawVignette(),
  ];
}
