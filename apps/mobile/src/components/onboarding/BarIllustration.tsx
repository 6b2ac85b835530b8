import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from "react-native-svg";
import { ONBOARDING_COLORS } from "@/lib/illustration-style";

const { shadow, midtone, highlight, glass, lamp, redWine } = ONBOARDING_COLORS;

/** Each shape has its origin at the centre of its foot. */
const WINE_GLASS = {
  bowl: "M-17-122h34c5 14 8 25 8 37 0 17-11 28-25 28s-25-11-25-28c0-12 3-23 8-37Z",
  wine: "M-21-87h42c1 15-9 26-21 26s-22-11-21-26Z",
  stem: "M0-57V-2M-18 0Q0-4 18 0",
};
const FLUTE = {
  bowl: "M-10-128h20c3 16 4 28 4 42 0 20-6 36-14 38-8-2-14-18-14-38 0-14 1-26 4-42Z",
  wine: "M-9-106H9c3 24 1 50-9 54-10-4-12-30-9-54Z",
  stem: "M0-48V-2M-15 0Q0-4 15 0",
};
const BOTTLE_PATH = "M-8 0v-30c0-7 5-8 5-14v-11h6v11c0 6 5 7 5 14V0Z";

const GLASSES = [
  { x: 72, scale: 0.86, shape: FLUTE, tint: WINE_TINTS.white },
  { x: 126, scale: 0.94, shape: WINE_GLASS, tint: WINE_TINTS.rosé },
  { x: 195, scale: 1.2, shape: WINE_GLASS, tint: redWine },
  { x: 264, scale: 0.94, shape: WINE_GLASS, tint: WINE_TINTS.orange },
  { x: 318, scale: 0.86, shape: FLUTE, tint: WINE_TINTS.rosé },
];
const SIDE_ARCH_CENTERS = [-200, -20, 410, 590];
const SHELF_OFFSETS = [190, 275];
const BOTTLE_OFFSETS = [-52, -26, 0, 26, 52];

/** Five glasses under a lamp in a vaulted bar. The scene extends past the view box on every side. */
export function BarIllustration(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 50 390 370"
      preserveAspectRatio="xMidYMax meet"
      aria-hidden
    >
      <Defs>
        <RadialGradient id="lampGlow">
          <Stop offset={0} stopColor={lamp} stopOpacity={0.42} />
          <Stop offset={0.45} stopColor={lamp} stopOpacity={0.12} />
          <Stop offset={1} stopColor={lamp} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {SIDE_ARCH_CENTERS.map((centerX) => (
        <G key={centerX} transform={`translate(${centerX} 0)`}>
          <Path d="M-72 350V160a72 72 0 0 1 144 0v190Z" fill={midtone} />
          {SHELF_OFFSETS.map((y) => (
            <G key={y} transform={`translate(0 ${y})`} fill={shadow} opacity={0.55}>
              <Rect x={-72} width={144} height={4} />
              {BOTTLE_OFFSETS.map((x) => (
                <Path key={x} d={BOTTLE_PATH} transform={`translate(${x} 0)`} />
              ))}
            </G>
          ))}
        </G>
      ))}
      <Path d="M75 350V180a120 120 0 0 1 240 0v170Z" fill={highlight} />
      <Circle cx={195} cy={150} r={150} fill="url(#lampGlow)" />
      <Circle cx={195} cy={137} r={10} fill={lamp} />
      <Path d="M194-400h2v510c16 1 28 12 30 26h-62c2-14 14-25 30-26Z" fill={shadow} />
      <Rect x={-400} y={350} width={1190} height={70} fill={shadow} />
      <Ellipse cx={195} cy={364} rx={190} ry={13} fill="url(#lampGlow)" />
      {GLASSES.map(({ x, scale, shape, tint }) => (
        <G key={x} transform={`translate(${x} 362) scale(${scale})`}>
          <Path d={shape.bowl} fill={glass} opacity={0.1} />
          <Path d={shape.wine} fill={tint} />
          <Path
            d={shape.bowl + shape.stem}
            fill="none"
            stroke={glass}
            strokeWidth={2.2 / scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
