/** @jsxImportSource hono/jsx */
import { getGlassIconPaths, WINE_TINTS } from "@decivino/common";
import type { WineColour } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";

export type GlassIconProps = { colour: WineColour; isSparkling?: boolean };

export function GlassIcon({ colour, isSparkling = false }: GlassIconProps): JSX.Element {
  const paths = getGlassIconPaths(isSparkling);

  return (
    <svg class="glass" viewBox="0 0 24 32" aria-hidden="true">
      <path d={paths.fill} fill={WINE_TINTS[colour]} />
      <path d={paths.outline} fill="none" stroke="currentColor" />
    </svg>
  );
}
