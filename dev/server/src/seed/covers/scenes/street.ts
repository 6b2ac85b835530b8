import { drawGuest, drawPendantLamp, drawVignette } from "../furnishings";
import { BRASS, CREAM, mixColours, WINE_FILLS } from "../palettes";
import { drawPottedTree, drawVineLeaf } from "../plants";
import {
  clipGroup,
  drawBand,
  drawCircle,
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
import { drawBottle, drawBottleRow, drawWineGlass } from "../tableware";

function drawFacade({ palette, random }: SceneContext): Markup {
  const plaster = mixColours(palette.tint, palette.wall, 0.55);
  return [
    drawBand(0, 860, plaster),
    repeatShape(11, (index) => drawBand(200 + index * 60, 4, `${palette.shadow}20`)),
    [-640, -320, 0, 320, 640].map((x) => [
      drawRect([x - 82, 0, 164, 104], mixColours(plaster, CREAM, 0.3)),
      drawRect(
        [x - 66, -60, 132, 150],
        random.nextBoolean(0.5) ? "url(#backlight)" : palette.shadow,
      ),
      strokePath(`M${x} 0V88M${x - 64} 24h128`, plaster, 7),
    ]),
    drawBand(0, 520, "url(#drop-shadow)"),
    drawBand(860, 140, mixColours(palette.shadow, palette.wall, 0.25)),
    repeatShape(5, (rowIndex) =>
      repeatShape(24, (index) => {
        const width = 68 + rowIndex * 9;
        return drawRect(
          [(index - 12 + (rowIndex % 2) / 2) * width, 868 + rowIndex * 27, width - 7, 21],
          mixColours(palette.shadow, plaster, random.nextFloat(0.25, 0.45)),
          9,
        );
      }),
    ),
    fillPath("M-450 860H450L720 1060H-720Z", "url(#beam)"),
  ];
}

function drawShopWindow(context: SceneContext): Markup {
  const { palette } = context;
  const outline = "M-430 340H170V760H-430Z";
  return [
    clipGroup(outline, [
      fillPath(outline, "url(#backlight)"),
      [530, 640].map((y) => [
        positionGroup([-130, y], 0.27, drawBottleRow(context, 20)),
        drawRect([-430, y, 600, 7], palette.wood),
      ]),
      fillPath(outline, `${palette.glow}a0`),
      positionGroup([-130, 490], 0.55, drawPendantLamp(palette, "cone")),
      positionGroup([-300, 790], 0.88, drawGuest(context, palette.wall)),
      positionGroup([40, 790], 0.86, mirrorGroup(drawGuest(context, palette.accent))),
      drawRect([-240, 724, 220, 12], palette.shadow, 5),
      drawRect([-137, 730, 14, 40], palette.shadow),
      positionGroup([-130, 724], 0.44, drawBottle(context)),
    ]),
    strokePath(outline, palette.shadow, 10),
    strokePath("M-428 786h284v48h-284ZM-116 786h284v48h-284Z", `${BRASS}70`, 3),
  ];
}

function drawDoor({ palette }: SceneContext): Markup {
  return [
    drawRect([215, 340, 220, 520], palette.shadow),
    drawRect([225, 350, 200, 504], palette.wall),
    fillPath(getArchPath([252, 450, 146, 270]), "url(#backlight)"),
    strokePath("M325 450V720M252 540H398M252 630H398", palette.wall, 7),
    strokePath("M254 750h142v76h-142Z", `${palette.shadow}80`, 4),
    strokePath("M238 650v56", BRASS, 8),
    drawRect([200, 850, 250, 20], mixColours(palette.tint, palette.shadow, 0.4), 4),
  ];
}

function drawAwning({ palette, random }: SceneContext): Markup {
  const stripeCount = random.pickItem([13, 17, 21]);
  const alternateFill = random.nextBoolean(0.75)
    ? CREAM
    : mixColours(palette.accent, palette.shadow, 0.15);
  const topWidth = 940 / stripeCount;
  const bottomWidth = 1080 / stripeCount;
  return repeatShape(stripeCount, (index) => {
    const fill = index % 2 ? alternateFill : palette.accent;
    const bottomX = index * bottomWidth - 540;
    return [
      fillPath(
        `M${index * topWidth - 470} 250h${topWidth}L${bottomX + bottomWidth} 370H${bottomX}Z`,
        mixColours(fill, palette.shadow, 0.2),
      ),
      fillPath(`M${bottomX} 369h${bottomWidth}v26a3 2 0 0 1 ${-bottomWidth} 0Z`, fill),
    ];
  });
}

function drawLantern({ palette }: SceneContext): Markup {
  return [
    drawCircle([0, 0], 240, "url(#glow)"),
    fillPath("M-32-40H32L20 40H-20Z", CREAM),
    strokePath("M-32-40H32L20 40H-20ZM0-40V76q0 22-22 14", palette.shadow, 6),
    fillPath("M-44-38L0-76L44-38Z", palette.shadow),
  ];
}

function drawBicycle({ palette }: SceneContext): Markup {
  return [
    [-104, 104].map((x) =>
      strokePath(`M${x - 66}-68a1 1 0 0 0 132 0a1 1 0 0 0-132 0`, palette.shadow, 9),
    ),
    strokePath("M-104-68L-46-164H72L-12-68ZM-12-68L-52-184M104-68L62-204", palette.accent, 9),
    strokePath("M-74-190h42M62-204q-6-18-40-12", palette.shadow, 11),
  ];
}

export function drawStreetScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const joinery = mixColours(palette.wall, palette.shadow, 0.55);
  return [
    drawFacade(context),
    drawRect([-475, 150, 950, 712], joinery),
    drawRect([-495, 136, 990, 20], palette.shadow, 4),
    drawShopWindow(context),
    drawDoor(context),
    drawAwning(context),
    strokePath("M-420 202H-110M110 202H420", BRASS, 4),
    drawCircle([0, 176], 78, BRASS),
    drawCircle([0, 176], 72, joinery),
    positionGroup([0, 230], 0.48, drawWineGlass(WINE_FILLS.rosé)),
    repeatShape(60, (index) =>
      positionGroup(
        [random.nextFloat(-820, -520 - index * 4), index * 8 - 30],
        0.6,
        drawVineLeaf(context),
      ),
    ),
    [-610, 610].map((x) => positionGroup([x, 470], 0.9, drawLantern(context))),
    positionGroup([510, 890], 0.95, drawPottedTree(context)),
    positionGroup([-520, 900], 1, random.pickItem([drawBicycle, drawPottedTree])(context)),
    drawVignette(),
  ];
}
