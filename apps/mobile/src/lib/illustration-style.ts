/** Illustrations keep their colours in both colour schemes, as photos do. */
export const SCENE_COLORS = {
  burgundy: { wall: "#5A1730", arch: "#7A2A45", counter: "#350D1C" },
  green: { wall: "#24423A", arch: "#365C4F", counter: "#142722" },
  brown: { wall: "#8A4A2B", arch: "#B57449", counter: "#4D2716" },
  blue: { wall: "#2C3450", arch: "#434D70", counter: "#191E30" },
};
export type SceneColors = (typeof SCENE_COLORS)[keyof typeof SCENE_COLORS];

export const LINE_COLOR = "#FAF0E1";
export const GAS_COLOR = "#A8D8DC";

export const OUTLINE_PROPS = {
  fill: "none",
  stroke: LINE_COLOR,
  strokeWidth: 2,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} as const;

export const ONBOARDING_COLORS = {
  background: "#4A0E23",
  shadow: "#330817",
  midtone: "#611731",
  highlight: "#7A1F3D",
  glass: LINE_COLOR,
  lamp: "#F6CF83",
  redWine: "#C92F52",
} as const;
