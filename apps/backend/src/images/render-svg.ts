import sharp from "sharp";

/** Returns a PNG. `svg` must be the backend's own markup, because it can refer to files. */
export function renderSvg(svg: Uint8Array): Promise<Buffer> {
  return sharp(svg).png().toBuffer();
}
