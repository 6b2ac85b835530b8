import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";
import { Scene } from "@/components/kit/illustration/Scene";
import { LINE_COLOR, OUTLINE_PROPS, SCENE_COLORS } from "@/lib/illustration-style";

const FACADE_PATH = "M-36 108v55h72v-55M8 163v-43h19v43M-27 120h26v26h-26Z";
const AWNING_PATH = `M-34 84h68l6 18${"a8 8 0 0 1-16 0".repeat(5)}Z`;
const LISTED_VENUE_X = 160;

/** Three venues in a street, of which only the equipped one is lit and has a map pin. */
export function ListingIllustration(): ReactElement {
  const colors = SCENE_COLORS.blue;

  return (
    <Scene colors={colors}>
      <Rect x={LISTED_VENUE_X - 27} y={120} width={26} height={26} fill={WINE_TINTS.white} />
      {[56, LISTED_VENUE_X, 264].map((x) => (
        <G key={x} transform={`translate(${x} 0)`} opacity={x === LISTED_VENUE_X ? 1 : 0.25}>
          <Path d={FACADE_PATH} {...OUTLINE_PROPS} />
          <Path
            d={AWNING_PATH}
            {...OUTLINE_PROPS}
            fill={x === LISTED_VENUE_X ? WINE_TINTS.red : colors.wall}
          />
        </G>
      ))}
      <Path d="M160 76c-14-15-22-25-22-37a22 22 0 0 1 44 0c0 12-8 22-22 37Z" fill={LINE_COLOR} />
      <Path d="m150 40 7 7 13-14" {...OUTLINE_PROPS} stroke={WINE_TINTS.red} strokeWidth={4} />
    </Scene>
  );
}
