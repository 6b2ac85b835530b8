import { BRASS, CREAM, mixColours, type Palette, WINE_FILLS } from "./palettes";
import {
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
import { drawWineGlass } from "./tableware";

export const LAMP_STYLES = ["globe", "dome", "cone"] as const;

/** The bulb is at the origin. */
export function drawPendantLamp(palette: Palette, style: (typeof LAMP_STYLES)[number]): Markup {
  const shadeByStyle = {
    globe: [drawCircle([0, 0], 42, CREAM), drawRect([-14, -54, 28, 16], BRASS, 3)],
    dome: [
      fillPath("M-68 0a68 62 0 0 1 136 0Z", BRASS),
      strokePath("M-50-14Q-44-42-18-50", `${CREAM}90`, 5),
    ],
    cone: fillPath("M-66 0L-12-52v-20h24v20L66 0Z", palette.accent),
  };
  return [
    strokePath("M0-900V-40", palette.shadow, 4),
    drawCircle([0, 14], 250, "url(#glow)"),
    drawCircle([0, 0], 21, CREAM),
    shadeByStyle[style],
  ];
}

/** Draws a cable of bulbs across the canvas, `sag` lower in the middle than at its ends. */
export function drawStringLights(palette: Palette, y: number, sag: number): Markup {
  return [
    strokePath(`M-800 ${y}Q0 ${y + 2 * sag} 800 ${y}`, palette.shadow, 3),
    repeatShape(12, (index) => {
      const x = index * 136 - 748;
      const bulbY = y + sag * (1 - (x / 800) ** 2) + 14;
      return [drawCircle([x, bulbY], 70, "url(#glow)"), drawCircle([x, bulbY], 11, CREAM)];
    }),
  ];
}

const SKIN_FILLS = ["#e6ab84", "#cf8d63", "#a3643f", "#eebb98"];
const HAIR_OUTLINES = [
  "M36-282C34-316-36-322-38-272Q-38-250-22-238L-8-256L2-258L8-280Q24-276 36-282Z",
  "M36-280C32-320-40-320-42-268C-42-236-62-214-54-184C-20-172 6-200 2-250Q18-262 22-282Z",
  "M34-282C28-314-18-316-32-292C-66-316-78-262-40-264Q-36-244-20-238C0-250 12-266 16-284Z",
];

/** Draws a guest who sits on the origin, faces right and holds a glass. */
export function drawGuest({ palette, random }: SceneContext, clothing: string): Markup {
  const skin = random.pickItem(SKIN_FILLS);
  const trousers = mixColours(palette.shadow, palette.wall, 0.22);
  return [
    strokePath("M-14-26L92-20", trousers, 56),
    strokePath("M98-18L72 128l30 12", trousers, 40),
    strokePath("M-4-200L2-250", mixColours(skin, palette.shadow, 0.2), 26),
    fillPath(
      "M-52-24C-60-90-60-170-32-204Q-6-222 22-204C50-176 44-100 38-42Q-6-18-52-24Z",
      clothing,
    ),
    drawEllipse([4, -266], 31, 38, skin),
    fillPath("M32-276l11 20l-12 5Z", skin),
    fillPath(
      random.pickItem(HAIR_OUTLINES),
      random.pickItem([palette.shadow, "#4a2416", "#7c3a1a"]),
    ),
    positionGroup([116, -132], 0.44, drawWineGlass(random.pickItem(Object.values(WINE_FILLS)))),
    strokePath("M48-100L110-154", skin, 20),
    strokePath("M-6-176L40-98L66-116", mixColours(clothing, palette.shadow, 0.25), 32),
  ];
}

export function drawVignette(): Markup {
  return drawEllipse([0, 500], 1150, 760, "url(#vignette)");
}
