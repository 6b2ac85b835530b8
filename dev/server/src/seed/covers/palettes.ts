export type Palette = {
  shadow: string;
  wall: string;
  /** A pale tone for daylit walls and the horizon. */
  tint: string;
  accent: string;
  glow: string;
  wood: string;
  foliage: string;
};

// prettier-ignore
export const PALETTES = {
  forest:     { shadow: "#0b1a18", wall: "#1f4a3f", tint: "#d9dcb4", accent: "#c8562f", glow: "#f7b54f", wood: "#8a5230", foliage: "#4f7a45" },
  burgundy:   { shadow: "#200a14", wall: "#6a1c36", tint: "#f2c9b8", accent: "#2c6460", glow: "#f9ad62", wood: "#8c4a30", foliage: "#66743c" },
  midnight:   { shadow: "#0b1228", wall: "#213666", tint: "#c5d3e2", accent: "#d95f49", glow: "#fbbb62", wood: "#94593a", foliage: "#3d7562" },
  terracotta: { shadow: "#2a130f", wall: "#a2472b", tint: "#f6d3a4", accent: "#27504c", glow: "#fcc063", wood: "#7c4327", foliage: "#6d7b38" },
  plum:       { shadow: "#190f26", wall: "#4b2a5c", tint: "#ebc3cb", accent: "#d4694f", glow: "#fba76d", wood: "#87493c", foliage: "#4d6d55" },
  teal:       { shadow: "#081c24", wall: "#16566a", tint: "#bfdcd3", accent: "#d9952b", glow: "#fcc873", wood: "#98603a", foliage: "#45805c" },
  ochre:      { shadow: "#1e1812", wall: "#94681f", tint: "#f3dc9c", accent: "#8a2340", glow: "#f9bb55", wood: "#74452a", foliage: "#5c7036" },
} satisfies Record<string, Palette>;
export type PaletteName = keyof typeof PALETTES;

export const CREAM = "#fff4dc";
export const BRASS = "#d3a04c";
export const WINE_FILLS = { red: "#7d1230", white: "#f0d272", rosé: "#ee8f86", orange: "#e38a2b" };

/** Interpolates two `#rrggbb` colours; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColours(from: string, to: string, ratio: number): string {
  const toChannels = Buffer.from(to.slice(1), "hex");
  const channels = Buffer.from(from.slice(1), "hex").map((channel, index) =>
    Math.round(channel + (toChannels.readUInt8(index) - channel) * ratio),
  );
  return `#${Buffer.from(channels).toString("hex")}`;
}
