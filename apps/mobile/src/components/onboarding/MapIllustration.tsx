import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import Svg, { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { ONBOARDING_COLORS } from "@/lib/illustration-style";

const { background, shadow, highlight, glass, lamp, redWine } = ONBOARDING_COLORS;

const BLOCK_INDEXES = [-5, -4, -3, -2, -1, 0, 1, 2, 3, 4];
const RIVER_PATH = "M250-250C110-190 190-70 110 10S-60 60-110 130-200 190-260 200";
const AVENUES_PATH = "M-260-150 0 0 150 280M-260 40 0 0 20-280";
const PINS = [
  { x: -62, y: -38, scale: 1.15, tint: redWine },
  { x: 52, y: -64, scale: 0.95, tint: WINE_TINTS.white },
  { x: 92, y: 124, scale: 0.9, tint: WINE_TINTS.rosé },
  { x: -108, y: 66, scale: 0.8, tint: WINE_TINTS.orange },
];

/** A street map with pins in the shape of the logo around the user's position. */
export function MapIllustration(): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-195 -230 390 440"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <G transform="rotate(-16)" fill={highlight} opacity={0.7}>
        {BLOCK_INDEXES.flatMap((row) =>
          BLOCK_INDEXES.map((column) => (
            <Rect
              key={`${row},${column}`}
              x={column * 56 + 3}
              y={row * 62 + 3}
              width={50}
              height={56}
              rx={4}
              opacity={1 - Math.hypot(row + 0.5, column + 0.5) / 6.5}
            />
          )),
        )}
      </G>
      <Path d={AVENUES_PATH} fill="none" stroke={background} strokeWidth={11} />
      <Path d={RIVER_PATH} fill="none" stroke={background} strokeWidth={52} />
      <Path d={RIVER_PATH} fill="none" stroke={shadow} strokeWidth={34} />
      <Circle
        r={168}
        fill={lamp}
        fillOpacity={0.05}
        stroke={lamp}
        strokeOpacity={0.5}
        strokeWidth={1.5}
        strokeDasharray="1 8"
        strokeLinecap="round"
      />
      <Circle r={48} fill={lamp} opacity={0.1} />
      <Circle r={26} fill={lamp} opacity={0.2} />
      <Circle r={10} fill={lamp} stroke={glass} strokeWidth={3} />
      {PINS.map(({ x, y, scale, tint }) => (
        <G key={x} transform={`translate(${x} ${y}) scale(${scale})`}>
          <Ellipse cy={2} rx={24} ry={6} fill={shadow} opacity={0.7} />
          <Path
            d="M0-22C-10-32-24-42-24-57a24 24 0 0 1 48 0c0 15-14 25-24 35ZM0-22V0M-15 0h30"
            fill={highlight}
            stroke={glass}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d="M-18-57h36c0 11-9 19-18 27-9-8-18-16-18-27Z" fill={tint} />
        </G>
      ))}
    </Svg>
  );
}
