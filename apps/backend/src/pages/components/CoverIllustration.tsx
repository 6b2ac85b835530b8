/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import { GlassIcon, type GlassIconProps } from "./GlassIcon";

export const DEFAULT_GLASSES: GlassIconProps[] = [
  { colour: "white", isSparkling: true },
  { colour: "rosé" },
  { colour: "red" },
];

type CoverIllustrationProps = { glasses?: GlassIconProps[] };

export function CoverIllustration({
  glasses = DEFAULT_GLASSES,
}: CoverIllustrationProps): JSX.Element {
  return (
    <div class="cover illustration">
      {glasses.map((glass) => (
        <div class="arch">
          <GlassIcon {...glass} />
        </div>
      ))}
    </div>
  );
}
