import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { BottleShape } from "@/components/kit/illustration/BottleShape";
import { GlassShape } from "@/components/kit/illustration/GlassShape";
import { Scene } from "@/components/kit/illustration/Scene";
import { GAS_COLOR, LINE_COLOR, OUTLINE_PROPS, SCENE_COLORS } from "@/lib/illustration-style";
import { GasSymbol } from "./GasSymbol";

const POURING_TUBE_PATH = "M160 154V39M169 31h82a16 16 0 0 1 16 16v18";
const DROP_PATH = "M267 72c3 4 4 6 4 8a4 4 0 0 1-8 0c0-2 1-4 4-8Z";
const CLAMP_PATH = "M151 28l-4 5v13h7M169 28l4 5v13h-7";
const PRESSURE_ARROWS_PATH =
  "M149 88v11m-3-4 3 4 3-4M160 78v21m-3-4 3 4 3-4M171 88v11m-3-4 3 4 3-4";

type PreservationIllustrationProps = { isSparkling: boolean };

/** A gas cylinder that feeds a sealed bottle: argon for still wine, carbon dioxide for sparkling. */
export function PreservationIllustration({
  isSparkling,
}: PreservationIllustrationProps): ReactElement {
  const colors = isSparkling ? SCENE_COLORS.burgundy : SCENE_COLORS.green;
  const wineColor = isSparkling ? WINE_TINTS.rosé : WINE_TINTS.white;

  return (
    <Scene colors={colors}>
      <Circle cx={160} cy={112} r={72} fill={colors.arch} />
      <Path
        d="M53 78V47a16 16 0 0 1 16-16h82M101 26l6 5-6 5"
        {...OUTLINE_PROPS}
        stroke={GAS_COLOR}
      />
      <Path d="M34 163v-59a19 19 0 0 1 38 0v59Z" {...OUTLINE_PROPS} fill={colors.arch} />
      <Rect x={45} y={75} width={16} height={11} rx={3} fill={LINE_COLOR} />
      <BottleShape
        x={160}
        wineColor={wineColor}
        gasColor={GAS_COLOR}
        isSparkling={isSparkling}
        hasStopper
      />
      <GlassShape x={267} wineColor={wineColor} isSparkling={isSparkling} />
      {isSparkling ? (
        <>
          <GasSymbol x={53} y={126} color={GAS_COLOR} symbol="CO" subscript="2" />
          <Path d={CLAMP_PATH + PRESSURE_ARROWS_PATH} {...OUTLINE_PROPS} />
        </>
      ) : (
        <>
          <GasSymbol x={53} y={126} color={GAS_COLOR} symbol="Ar" />
          <Path d={POURING_TUBE_PATH} {...OUTLINE_PROPS} />
          <Path d={DROP_PATH} fill={wineColor} />
        </>
      )}
    </Scene>
  );
}
