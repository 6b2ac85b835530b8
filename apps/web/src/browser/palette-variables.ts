import { PALETTE } from "@decivino/common";

/** Gives stylesheets a CSS variable for each palette role, in the current colour scheme. */
export function setPaletteVariables(): void {
  const { style } = document.documentElement;
  style.colorScheme = "light dark";
  for (const role of Object.keys(PALETTE.light) as (keyof typeof PALETTE.light)[]) {
    style.setProperty(`--${role}`, `light-dark(${PALETTE.light[role]}, ${PALETTE.dark[role]})`);
  }
}
