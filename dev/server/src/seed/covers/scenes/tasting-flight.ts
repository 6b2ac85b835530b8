import { drawPendantLamp, drawVignette, LAMP_STYLES } from "../furnishings";
import { CREAM, mixColours, WINE_FILLS } from "../palettes";
import {
  drawBand,
  drawCircle,
  drawEllipse,
  fillPath,
  type Markup,
  positionGroup,
  repeatShape,
  type SceneContext,
} from "../svg";
import { drawBottleRow, drawWineGlass } from "../tableware";

export function drawTastingFlightScene(context: SceneContext): Markup {
  const { palette, random } = context;
  const { white, rosé, orange, red } = WINE_FILLS;
  const fills = random.pickItem([
    [white, rosé, red],
    [white, orange, red],
    [white, rosé, orange, red],
  ]);
  const spacing = 940 / fills.length;
  const lamp = drawPendantLamp(palette, random.pickItem(LAMP_STYLES));
  return [
    drawBand(0, 1000, palette.wall),
    [330, 680].map((y) => [
      positionGroup([0, y], 0.85, drawBottleRow(context, 18)),
      drawBand(y, 16, palette.shadow),
    ]),
    drawBand(0, 1000, `${mixColours(palette.wall, palette.shadow, 0.25)}e0`),
    repeatShape(26, () =>
      drawCircle(
        [random.nextInteger(-800, 800), random.nextInteger(40, 560)],
        random.nextInteger(18, 58),
        `${palette.glow}${random.pickItem(["14", "22", "38"])}`,
      ),
    ),
    drawEllipse([0, 560], 860, 520, "url(#glow)"),
    drawBand(780, 220, mixColours(palette.wood, palette.shadow, 0.35)),
    drawBand(780, 200, "url(#beam)"),
    drawBand(778, 4, `${CREAM}70`),
    fills.map((fill, index) =>
      positionGroup([(index - (fills.length - 1) / 2) * spacing, 0], 1, [
        fillPath("M-40 130h80L190 760H-190Z", "url(#beam)"),
        positionGroup([0, 130], 0.9, lamp),
        drawEllipse([0, 892], 140, 20, "url(#shade)"),
        drawEllipse([20, 940], 90, 14, `${fill}60`),
        positionGroup([0, 890], spacing / 118, drawWineGlass(fill)),
      ]),
    ),
    drawVignette(),
  ];
}
