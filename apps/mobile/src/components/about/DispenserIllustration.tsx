import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";
import { BottleShape } from "@/components/kit/illustration/BottleShape";
import { Scene } from "@/components/kit/illustration/Scene";
import { GAS_COLOR, OUTLINE_PROPS, SCENE_COLORS } from "@/lib/illustration-style";

/** Four open bottles in a dispenser cabinet, on one gas line. */
export function DispenserIllustration(): ReactElement {
  return (
    <Scene colors={SCENE_COLORS.burgundy}>
      <G transform="translate(25.6 26.2) scale(0.84)">
        <Rect
          x={40}
          y={-4}
          width={240}
          height={190}
          rx={16}
          {...OUTLINE_PROPS}
          fill={SCENE_COLORS.burgundy.counter}
        />
        <Path d="M79 26V12h162v14M133 12v14M187 12v14" {...OUTLINE_PROPS} stroke={GAS_COLOR} />
        {Object.values(WINE_TINTS).map((tint, index) => (
          <BottleShape key={tint} x={79 + index * 54} wineColor={tint} hasLabel hasStopper />
        ))}
      </G>
    </Scene>
  );
}
