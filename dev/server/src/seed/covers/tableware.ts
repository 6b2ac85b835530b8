import { BRASS, CREAM, mixColours, WINE_FILLS } from "./palettes";
import {
  clipGroup,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  type Markup,
  positionGroup,
  repeatShape,
  type SceneContext,
  strokePath,
} from "./svg";

// Every object stands on the origin.

const BOTTLE_OUTLINES = [
  "M-38-8q0 8 8 8h60q8 0 8-8V-185C38-215 14-212 14-240V-300H-14V-240C-14-212-38-215-38-185Z",
  "M-41-8q0 8 8 8h66q8 0 8-8V-135C41-190 14-200 14-256V-300H-14V-256C-14-200-41-190-41-135Z",
  "M-35-8q0 8 8 8h54q8 0 8-8V-120C35-170 14-205 14-256V-300H-14V-256C-14-205-35-170-35-120Z",
];
const BOTTLE_FILLS = ["#17261a", "#2a1018", "#31451d", "#4a1420", "#3f4414", "#5e2c10", "#1c3a2c"];

export function drawBottle({ palette, random }: SceneContext): Markup {
  const outline = random.pickItem(BOTTLE_OUTLINES);
  const ink = random.pickItem([palette.accent, palette.wall, WINE_FILLS.red, BRASS]);
  const emblem = random.pickItem([
    drawCircle([0, -94], 14, ink),
    fillPath("M-22-78L-8-104L2-88L10-98L22-78Z", ink),
    fillPath("M-13-78v-18a1 1 0 0 1 26 0v18Z", ink),
    strokePath("M-18-102q9-8 18 0t18 0M-18-88q9-8 18 0t18 0", ink, 4),
  ]);
  return [
    fillPath(outline, random.pickItem(BOTTLE_FILLS)),
    drawRect([-15, -302, 30, 52], ink, 3),
    drawRect([-16.5, -296, 33, 9], mixColours(ink, CREAM, 0.25), 2),
    drawRect([-31, -122, 62, 88], CREAM, 2),
    emblem,
    strokePath("M-17-63h34M-10-52h20", `${palette.shadow}90`, 2.5),
    drawRect([17, -122, 14, 88], `${palette.shadow}1c`),
    strokePath("M-25-20V-140M-7-236V-282", "#ffffff38", 5),
  ];
}

/** Draws a centred row of bottles with a few gaps. */
export function drawBottleRow(context: SceneContext, slotCount: number): Markup {
  return repeatShape(slotCount, (index) =>
    context.random.nextBoolean(0.1)
      ? ""
      : positionGroup(
          [(index - (slotCount - 1) / 2) * 108, 0],
          context.random.nextFloat(0.92, 1.05),
          drawBottle(context),
        ),
  );
}

export function drawWineGlass(wineFill: string, edge = CREAM): Markup {
  const bowl =
    "M-33-220C-41-195-49-170-49-148C-49-118-24-100 0-97C24-100 49-118 49-148C49-170 41-195 33-220";
  return [
    fillPath(bowl, "#ffffff30"),
    fillPath("M-46-154C-48-120-22-103 0-101C22-103 48-120 46-154Z", wineFill),
    fillPath("M0-101C22-103 48-120 46-154H28C30-128 18-110 0-101Z", "#40000024"),
    drawEllipse([0, -154], 46, 6, mixColours(wineFill, CREAM, 0.25)),
    strokePath(`${bowl}a33 4 0 0 0-66 0a33 4 0 0 0 66 0`, `${edge}d0`, 1.8),
    fillPath(
      "M-8-98Q-2-92-2-78V-22C-2-8-18-6-38-2Q0 6 38-2C18-6 2-8 2-22V-78Q2-92 8-98Z",
      `${edge}d0`,
    ),
    strokePath("M-27-204C-33-186-38-168-38-150Q-38-134-30-124", "#ffffff88", 3.5),
  ];
}

export function drawDecanter(): Markup {
  const outline =
    "M-30-262C-14-220-16-170-30-140C-48-100-112-78-112-38Q-112 0-60 0H60Q112 0 112-38C112-78 48-100 30-140C16-170 14-230 34-280Z";
  return [
    fillPath(outline, "#ffffff38"),
    clipGroup(outline, [
      drawRect([-112, -72, 224, 68], WINE_FILLS.red),
      drawEllipse([0, -72], 94, 8, mixColours(WINE_FILLS.red, CREAM, 0.2)),
    ]),
    strokePath(outline, `${CREAM}d0`, 2),
    strokePath("M-22-126C-42-92-94-72-96-40", "#ffffff88", 4),
  ];
}

export function drawCandle(): Markup {
  return [
    drawCircle([0, -190], 230, "url(#glow)"),
    drawRect([-9, -165, 18, 120], CREAM, 3),
    fillPath("M-16-52h32l-10 14v22L34 0H-34L-6-16v-22Z", BRASS),
    fillPath("M0-216C16-190 13-170 0-169C-13-170-13-190 0-216Z", "#ffd47a"),
    drawEllipse([0, -180], 4, 9, "#ffffff"),
  ];
}

/** Draws a bottle between two glasses. */
export function drawTableSetting(context: SceneContext): Markup {
  const { red, ...paleFills } = WINE_FILLS;
  return [
    drawEllipse([0, 0], 210, 16, "url(#shade)"),
    drawBottle(context),
    positionGroup([-112, 4], 0.92, drawWineGlass(red)),
    positionGroup([112, 4], 0.92, drawWineGlass(context.random.pickItem(Object.values(paleFills)))),
  ];
}
