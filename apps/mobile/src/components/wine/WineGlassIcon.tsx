import { getGlassIconPaths, WINE_TINTS } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/hooks/use-colors";

type WineGlassIconProps = { wine: Pick<Wine, "colour" | "sparkling">; height?: number };

export function WineGlassIcon({ wine, height = 36 }: WineGlassIconProps): ReactElement {
  const colors = useColors();
  const paths = getGlassIconPaths(wine.sparkling);

  return (
    <Svg width={height * 0.75} height={height} viewBox="0 0 24 32" aria-hidden>
      <Path d={paths.fill} fill={WINE_TINTS[wine.colour]} />
      <Path
        d={paths.outline}
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
