import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { NotFoundError } from "../errors";

const FONTS = [
  { family: "DM Sans", packageName: "dm-sans", weight: 400 },
  { family: "DM Sans", packageName: "dm-sans", weight: 700 },
  { family: "Fraunces", packageName: "fraunces", weight: 600 },
];

/** Where ranges overlap, a browser tries the later subset first. */
const UNICODE_RANGE_BY_SUBSET = {
  "latin-ext": "U+100-24F, U+1E00-1EFF",
  latin: "U+0-FF, U+131, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212",
};

const FONT_FILES = FONTS.flatMap((font) =>
  Object.entries(UNICODE_RANGE_BY_SUBSET).map(([subset, unicodeRange]) => ({
    ...font,
    unicodeRange,
    fileName: `${font.packageName}-${subset}-${font.weight}-normal.woff2`,
  })),
);

export const FONT_FACE_RULES = FONT_FILES.map(
  ({ family, weight, unicodeRange, fileName }) => `
    @font-face {
      font-family: "${family}";
      font-weight: ${weight};
      font-display: swap;
      src: url(/fonts/${fileName}) format("woff2");
      unicode-range: ${unicodeRange};
    }`,
).join("");

export function readFontFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
  const font = FONT_FILES.find((file) => file.fileName === fileName);
  if (!font) throw new NotFoundError("font", fileName);
  const specifier = `@fontsource/${font.packageName}/files/${font.fileName}`;
  return readFile(createRequire(import.meta.url).resolve(specifier));
}
