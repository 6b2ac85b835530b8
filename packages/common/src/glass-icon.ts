const GLASS_PATHS = {
  outline:
    "M7 2h10c1.3 3.6 2 6.4 2 9 0 4.5-3 7.5-7 7.5s-7-3-7-7.5c0-2.6.7-5.4 2-9ZM12 18.5V30M7 30h10",
  fill: "M5.2 9h13.6c.8 6-2.6 9.5-6.8 9.5S4.4 15 5.2 9Z",
};
const FLUTE_PATHS = {
  outline: "M8.5 2h7c1 9 1 19-3.5 19S7.5 11 8.5 2ZM12 21v9M8 30h8M19.5 4v.1M21 8v.1M4 6v.1",
  fill: "M8.1 7h7.8c.4 7-.3 14-3.9 14S7.7 14 8.1 7Z",
};

/** Returns SVG paths in a 24 × 32 view box: a flute for a sparkling wine, otherwise a glass. */
export function getGlassIconPaths(isSparkling: boolean): { outline: string; fill: string } {
  return isSparkling ? FLUTE_PATHS : GLASS_PATHS;
}
