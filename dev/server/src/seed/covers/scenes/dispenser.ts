import { drawVignette } from "../furnishings";
import { BRASS, CREAM, mixColours, WINE_FILLS } from "../palettes";
import { drawPottedTree } from "../plants";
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
import { drawBottle, drawWineGlass } from "../tableware";

const SLOT_WIDTH = 172;

function drawTiledWall({ palette, random }: SceneContext): Markup {
  return [
    drawBand(0, 1000, mixColours(palette.wall, palette.shadow, 0.5)),
    repeatShape(6, (rowIndex) =>
      repeatShape(29, (index) =>
        drawRect(
          [index * 56 - 810, rowIndex * 140 - 20, 51, 135],
          mixColours(palette.wall, palette.tint, random.nextFloat(0, 0.16)),
          4,
        ),
      ),
    ),
  ];
}

function drawSlot(context: SceneContext, metal: string): Markup {
  const { palette } = context;
  return [
    fillPath("M-22 230h44L84 690H-84Z", `${CREAM}38`),
    drawEllipse([0, 684], 86, 12, "url(#shade)"),
    positionGroup([0, 684], 1.32, drawBottle(context)),
    drawRect([-56, 122, 112, 48], palette.shadow, 7),
    strokePath("M-38 146h14M-7 146h14M24 146h14", palette.glow, 9),
    [-31, 0, 31].map((x) => drawCircle([x, 196], 9, `${palette.shadow}b0`)),
    drawRect([-25, 228, 50, 62], mixColours(metal, palette.shadow, 0.45), 6),
    strokePath("M0 240V340", palette.shadow, 16),
    strokePath("M0 240V340", metal, 10),
  ];
}

export function drawDispenserScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const slotCount = random.pickItem([5, 6, 8]);
  const halfWidth = (slotCount * SLOT_WIDTH) / 2;
  const metal = random.pickItem([BRASS, mixColours("#c9c8c4", palette.tint, 0.3)]);
  return [
    drawTiledWall(context),
    drawEllipse([0, 460], halfWidth + 520, 700, "url(#glow)"),
    drawBand(790, 210, mixColours(palette.wood, palette.shadow, 0.5)),
    fillPath(`M${-halfWidth} 790H${halfWidth}l200 260H${-halfWidth - 200}Z`, "url(#beam)"),
    drawRect([-halfWidth - 30, 84, 2 * halfWidth + 60, 720], palette.shadow, 22),
    drawRect([-halfWidth, 230, 2 * halfWidth, 466], "url(#backlight)"),
    drawRect([-halfWidth - 14, 100, 2 * halfWidth + 28, 128], metal, 10),
    repeatShape(slotCount, (index) =>
      positionGroup([(index + 0.5) * SLOT_WIDTH - halfWidth, 0], 1, drawSlot(context, metal)),
    ),
    fillPath("M-160 230h150L-250 696h-150ZM30 230h44L-166 696h-44Z", "#ffffff1c"),
    strokePath(`M${-halfWidth} 776H${halfWidth}`, metal, 8, "14 16"),
    slotCount < 8
      ? [-1, 1].map((side) =>
          positionGroup([side * (halfWidth + 170), 830], 1.05, drawPottedTree(context)),
        )
      : "",
    random
      .shuffleItems(Object.values(WINE_FILLS))
      .slice(1)
      .map((fill, index) =>
        positionGroup([(index - 1) * 250, 950], 1.4, [
          drawEllipse([0, 0], 80, 10, "url(#shade)"),
          drawWineGlass(fill),
        ]),
      ),
    drawVignette(),
  ];
}
