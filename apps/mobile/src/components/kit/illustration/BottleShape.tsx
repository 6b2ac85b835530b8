import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { LINE_COLOR, OUTLINE_PROPS } from "@/lib/illustration-style";

const OUTLINE_PATH =
  "M-6 34h12v26c0 14 14 17 14 38v60a5 5 0 0 1-5 5h-30a5 5 0 0 1-5-5V98c0-21 14-24 14-38Z";
const WINE_PATH = "M-20 104h40v54a5 5 0 0 1-5 5h-30a5 5 0 0 1-5-5Z";
const BUBBLES_PATH =
  "M-11 112v.1M3 110v.1M12 116v.1M-4 123v.1M8 131v.1M-12 136v.1M0 143v.1M11 150v.1M-7 155v.1";

type BottleShapeProps = {
  x: number;
  wineColor: string;
  /** Fills the space above the wine. */
  gasColor?: string;
  isSparkling?: boolean;
  hasLabel?: boolean;
  hasStopper?: boolean;
};

/** A half-full bottle on the counter of a `Scene`, with its mouth at y = 34. */
export function BottleShape({
  x,
  wineColor,
  gasColor,
  isSparkling,
  hasLabel,
  hasStopper,
}: BottleShapeProps): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Path d={OUTLINE_PATH} fill={gasColor ?? LINE_COLOR} opacity={gasColor ? 0.55 : 0.08} />
      <Path d={WINE_PATH} fill={wineColor} />
      {isSparkling && <Path d={BUBBLES_PATH} {...OUTLINE_PROPS} strokeWidth={3} />}
      {hasLabel && (
        <>
          <Rect x={-20} y={119} width={40} height={29} fill={LINE_COLOR} />
          <Circle cy={129} r={4.5} fill={wineColor} />
          <Path
            d="M-11 138h22M-6 142.5h12"
            {...OUTLINE_PROPS}
            stroke={wineColor}
            strokeWidth={1.5}
          />
        </>
      )}
      <Path d={OUTLINE_PATH} {...OUTLINE_PROPS} />
      {hasStopper && <Rect x={-9} y={25} width={18} height={14} rx={3} fill={LINE_COLOR} />}
    </G>
  );
}
