/** @jsxImportSource hono/jsx */
import { getGlassIconPaths, PALETTE, WINE_TINTS } from "@decivino/common";
import { renderToString } from "hono/jsx/dom/server";
import type { JSX } from "hono/jsx/jsx-runtime";
import { runDecoder } from "../decoder/run-decoder";
import { DEFAULT_GLASSES } from "./components/CoverIllustration";

const colors = PALETTE.light;
const ARCH_PATH = "M0 570V240a140 140 0 0 1 280 0v330Z";
const FIRST_ARCH_X = 140;
const ARCH_SPACING = 320;

/** The cover illustration at the size of a link preview. Without text, it needs no fonts. */
function PreviewImage(): JSX.Element {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630">
      <rect width="1200" height="630" fill={colors.onSurface} />
      <rect width="1200" height="570" fill={colors.primary} />
      {DEFAULT_GLASSES.map(({ colour, isSparkling = false }, index) => {
        const paths = getGlassIconPaths(isSparkling);
        return (
          <g transform={`translate(${FIRST_ARCH_X + index * ARCH_SPACING})`}>
            <path d={ARCH_PATH} fill={colors.onPrimaryContainer} />
            <g
              transform="translate(8 236) scale(11)"
              stroke-width="0.7"
              stroke-linecap="round"
              stroke-linejoin="round"
            >
              <path d={paths.fill} fill={WINE_TINTS[colour]} />
              <path d={paths.outline} fill="none" stroke={colors.background} />
            </g>
          </g>
        );
      })}
    </svg>
  );
}

let pngPromise: Promise<Buffer> | undefined;

/** Returns a PNG, because link previews do not show SVG. */
export async function renderPreviewImage(): Promise<Uint8Array<ArrayBuffer>> {
  pngPromise ??= runDecoder("renderSvg", Buffer.from(renderToString(<PreviewImage />))).catch(
    (error) => {
      pngPromise = undefined;
      throw error;
    },
  );
  return new Uint8Array(await pngPromise);
}
