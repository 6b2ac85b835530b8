import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import { BottleShape } from "@/components/kit/illustration/BottleShape";
import { Scene } from "@/components/kit/illustration/Scene";
import { LINE_COLOR, OUTLINE_PROPS, SCENE_COLORS } from "@/lib/illustration-style";
import { GasSymbol } from "./GasSymbol";

const OXIDATION_TINTS = [WINE_TINTS.white, "#C8964A", "#8A5A2E"];

/** The same open bottle at three times, its wine turning brown as oxygen enters. */
export function OxidationIllustration(): ReactElement {
  return (
    <Scene colors={SCENE_COLORS.blue}>
      {OXIDATION_TINTS.map((tint, index) => (
        <G key={tint} transform={`translate(${53 + index * 107} 0)`}>
          <BottleShape x={0} wineColor={tint} />
          <Path d="M-18 19C-5 15 0 22 0 34v60" {...OUTLINE_PROPS} strokeDasharray="0.1 5" />
          <Path d="m-5 91 5 6 5-6" {...OUTLINE_PROPS} />
          <GasSymbol x={-31} y={26} color={LINE_COLOR} symbol="O" subscript="2" />
        </G>
      ))}
      <Path d="M95 128h23m-6-6 6 6-6 6M202 128h23m-6-6 6 6-6 6" {...OUTLINE_PROPS} opacity={0.5} />
    </Scene>
  );
}
