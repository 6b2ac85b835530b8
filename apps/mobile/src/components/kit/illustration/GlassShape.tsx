import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import { OUTLINE_PROPS } from "@/lib/illustration-style";

const GLASS_PATHS = {
  wine: "M-17 24h34c0 11-8 18-17 18s-17-7-17-18Z",
  outline: "M-12 0h24c3 9 5 16 5 24 0 11-8 18-17 18s-17-7-17-18c0-8 2-15 5-24ZM0 42v33M-13 75h26",
};
const FLUTE_PATHS = {
  wine: "M-10 7h20c1 20-1 41-10 41S-11 27-10 7Z",
  outline:
    "M-8-10H8c4 26 3 58-8 58s-12-32-8-58ZM0 48v27M-12 75h24M-3 16v.1M3 24v.1M-1 34v.1M2-1v.1M-2-18v.1M4-25v.1",
};

type GlassShapeProps = { x: number; wineColor: string; isSparkling?: boolean };

/** A glass, or a flute for sparkling wine, on the counter of a `Scene`. */
export function GlassShape({ x, wineColor, isSparkling }: GlassShapeProps): ReactElement {
  const paths = isSparkling ? FLUTE_PATHS : GLASS_PATHS;

  return (
    <G transform={`translate(${x} 88)`}>
      <Path d={paths.wine} fill={wineColor} />
      <Path d={paths.outline} {...OUTLINE_PROPS} />
    </G>
  );
}
