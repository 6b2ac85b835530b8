import type { ReactElement } from "react";
import { Circle, G, Text, TSpan } from "react-native-svg";
import { FONT_FAMILIES } from "@/lib/fonts";
import { SCENE_COLORS } from "@/lib/illustration-style";

type GasSymbolProps = { x: number; y: number; color: string; symbol: string; subscript?: string };

/** A chemical formula in a circle. */
export function GasSymbol({ x, y, color, symbol, subscript }: GasSymbolProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={13} fill={color} />
      <Text
        y={4}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={11}
        fill={SCENE_COLORS.blue.counter}
      >
        {symbol}
        {subscript !== undefined && (
          <TSpan dy={2} fontSize={7}>
            {subscript}
          </TSpan>
        )}
      </Text>
    </G>
  );
}
