import { CREAM, mixColours } from "./palettes";
import {
  drawCircle,
  fillPath,
  type Markup,
  type Point,
  repeatShape,
  type SceneContext,
  strokePath,
  transformGroup,
} from "./svg";

const VINE_LEAF_OUTLINE =
  "M0 8C-10-12-38-14-46 4L-58 12L-44 24L-34 30L-54 42L-50 52L-56 68L-34 68L-20 60L-20 80L-10 84L0 102L10 84L20 80L20 60L34 68L56 68L50 52L54 42L34 30L44 24L58 12L46 4C38-14 10-12 0 8Z";

/** Hangs from the origin. */
export function drawVineLeaf({ palette, random }: SceneContext): Markup {
  const fill = mixColours(palette.foliage, palette.shadow, random.nextFloat(0, 0.65));
  return transformGroup(`rotate(${random.nextInteger(-70, 70)})`, [
    fillPath(VINE_LEAF_OUTLINE, fill),
    strokePath("M0 12V84M0 14L-40 58M0 14L40 58M0 14L-42 10M0 14L42 10", `${CREAM}28`, 2),
  ]);
}

/** Hangs from the origin. */
export function drawGrapeCluster({ palette, random }: SceneContext, fill: string): Markup {
  return [
    strokePath("M0 20Q-4-10 8-30", palette.wood, 6),
    [1, 2, 3, 4, 4, 3].map((grapeCount, rowIndex) =>
      repeatShape(grapeCount, (index) => {
        const x = (index - (grapeCount - 1) / 2) * 26 + random.nextFloat(-4, 4);
        const y = 130 - rowIndex * 22 + random.nextFloat(-4, 4);
        return [
          drawCircle([x, y], 16, mixColours(fill, palette.shadow, random.nextFloat(0, 0.45))),
          drawCircle([x - 5, y - 5], 3.5, `${CREAM}60`),
        ];
      }),
    ),
  ];
}

function drawLeaf({ palette, random }: SceneContext, [x, y]: Point, angle: number): Markup {
  return transformGroup(
    `translate(${x} ${y}) rotate(${angle})`,
    fillPath(
      "M0 0Q-20-30 0-66Q20-30 0 0Z",
      mixColours(palette.foliage, palette.shadow, random.nextFloat(0, 0.55)),
    ),
  );
}

/** Grows upwards from the origin. */
export function drawBranch(context: SceneContext, angle: number): Markup {
  return transformGroup(`rotate(${angle})`, [
    strokePath("M0 0V-250", mixColours(context.palette.foliage, context.palette.shadow, 0.6), 4),
    repeatShape(9, (index) =>
      drawLeaf(context, [0, -70 - index * 23], (index % 2 ? 1 : -1) * (62 - index * 6)),
    ),
  ]);
}

/** Stands on the origin. */
export function drawPottedTree(context: SceneContext): Markup {
  const { palette, random } = context;
  return [
    strokePath("M0-80V-220", palette.shadow, 9),
    drawCircle([0, -270], 72, mixColours(palette.foliage, palette.shadow, 0.65)),
    repeatShape(46, () =>
      drawLeaf(
        context,
        [random.nextFloat(-42, 42), random.nextFloat(-315, -228)],
        random.nextInteger(0, 359),
      ),
    ),
    fillPath("M-50-92H50L36 0H-36Z", palette.wood),
    fillPath("M-50-92H50L47-72H14L10 0H-36Z", `${palette.shadow}48`),
  ];
}
