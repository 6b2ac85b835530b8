import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { GlassShape } from "@/components/kit/illustration/GlassShape";
import { Scene } from "@/components/kit/illustration/Scene";
import { SCENE_COLORS } from "@/lib/illustration-style";

const COLOR_SCHEMES = Object.values(SCENE_COLORS);
const TINTS = Object.values(WINE_TINTS);

type CoverIllustrationProps = { venueId: string };

/** Three glasses on a counter, in colours that follow from the venue's ID. */
export function CoverIllustration({ venueId }: CoverIllustrationProps): ReactElement {
  const seed = parseInt(venueId.slice(-4), 16);
  const colors = COLOR_SCHEMES[seed % COLOR_SCHEMES.length] ?? SCENE_COLORS.burgundy;
  const firstTintIndex = Math.floor(seed / COLOR_SCHEMES.length);

  return (
    <Scene colors={colors}>
      {[-100, 80, 260].map((x) => (
        <Path key={x} d={`M${x} 200V100a80 80 0 0 1 160 0v100Z`} fill={colors.arch} />
      ))}
      <Path d="M160 0v40" stroke={colors.counter} strokeWidth={2} />
      <Circle cx={160} cy={48} r={20} fill={WINE_TINTS.white} opacity={0.2} />
      <Circle cx={160} cy={48} r={9} fill={WINE_TINTS.white} />
      {[114, 160, 206].map((x, index) => (
        <GlassShape
          key={x}
          x={x}
          wineColor={TINTS[(firstTintIndex + index) % TINTS.length] ?? WINE_TINTS.red}
        />
      ))}
    </Scene>
  );
}
