import { WINE_TINTS } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { Circle } from "react-native-svg";
import { BottleShape } from "@/components/kit/illustration/BottleShape";
import { GlassShape } from "@/components/kit/illustration/GlassShape";
import { Scene } from "@/components/kit/illustration/Scene";
import { SCENE_COLORS } from "@/lib/illustration-style";

const SCENE_COLORS_BY_WINE_COLOUR = {
  white: SCENE_COLORS.green,
  rosé: SCENE_COLORS.burgundy,
  orange: SCENE_COLORS.blue,
  red: SCENE_COLORS.brown,
};

type WineCoverProps = { wine: Pick<Wine, "colour" | "sparkling"> };

export function WineCover({ wine: { colour, sparkling } }: WineCoverProps): ReactElement {
  const colors = SCENE_COLORS_BY_WINE_COLOUR[colour];

  return (
    <Scene colors={colors}>
      <Circle cx={160} cy={118} r={128} fill={colors.arch} opacity={0.4} />
      <Circle cx={160} cy={118} r={90} fill={colors.arch} />
      <BottleShape
        x={134}
        wineColor={WINE_TINTS[colour]}
        isSparkling={sparkling}
        hasLabel
        hasStopper
      />
      <GlassShape x={186} wineColor={WINE_TINTS[colour]} isSparkling={sparkling} />
    </Scene>
  );
}
