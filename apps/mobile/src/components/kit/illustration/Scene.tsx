import type { ReactElement, ReactNode } from "react";
import Svg, { Rect } from "react-native-svg";
import type { SceneColors } from "@/lib/illustration-style";

type SceneProps = { colors: SceneColors; children: ReactNode };

/** A decorative 320 × 200 drawing that fills its parent. Shapes stand on a counter at y = 164. */
export function Scene({ colors, children }: SceneProps): ReactElement {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 200"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Rect width={320} height={200} fill={colors.wall} />
      {children}
      <Rect y={164} width={320} height={36} fill={colors.counter} />
    </Svg>
  );
}
