import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

const COLOR_SCHEMES = [
  { wall: "#5A1730", arch: "#7A2A45", counter: "#350D1C" },
  { wall: "#24423A", arch: "#365C4F", counter: "#142722" },
  { wall: "#8A4A2B", arch: "#A9653E", counter: "#4D2716" },
  { wall: "#2C3450", arch: "#434D70", counter: "#191E30" },
] as const;
const GLASS_COLOR = "#FAF0E1";
const TINTS = Object.values(WINE_TINTS);

type CoverIllustrationProps = { venueId: string };

/** Three glasses on a counter, in colours that follow from the venue's ID. */
export function CoverIllustration({ venueId }: CoverIllustrationProps): ReactElement {
  const seed = parseInt(venueId.slice(-4), 16);
  const { wall, arch, counter } = COLOR_SCHEMES[seed % COLOR_SCHEMES.length] ?? COLOR_SCHEMES[0];
  const firstTintIndex = Math.floor(seed / COLOR_SCHEMES.length);

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Rect width={320} height={200} fill={wall} />
      {[-100, 80, 260].map((x) => (
        <Path key={x} d={`M${x} 200V100a80 80 0 0 1 160 0v100Z`} fill={arch} />
      ))}
      <Path d="M160 0v40" stroke={counter} strokeWidth={2} />
      <Circle cx={160} cy={48} r={20} fill={WINE_TINTS.white} opacity={0.2} />
      <Circle cx={160} cy={48} r={9} fill={WINE_TINTS.white} />
      <Rect y={164} width={320} height={36} fill={counter} />
      {[114, 160, 206].map((x, index) => (
        <G key={x} transform={`translate(${x} 88)`}>
          <Path
            d="M-17 24h34c0 11-8 18-17 18s-17-7-17-18Z"
            fill={TINTS[(firstTintIndex + index) % TINTS.length]}
          />
          <Path
            d="M-12 0h24c3 9 5 16 5 24 0 11-8 18-17 18s-17-7-17-18c0-8 2-15 5-24ZM0 42v33M-13 75h26"
            fill="none"
            stroke={GLASS_COLOR}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
