import { PALETTE } from "@decivino/common";
import { loadAsync } from "expo-font";
import { FONT_ASSETS } from "@/lib/fonts";

/** Gives the preview's stylesheets the app's fonts and a CSS variable for each palette role. */
export function applyPreviewTheme(): void {
  const { style } = document.documentElement;
  style.colorScheme = "light dark";
  for (const role of Object.keys(PALETTE.light) as (keyof typeof PALETTE.light)[]) {
    style.setProperty(`--${role}`, `light-dark(${PALETTE.light[role]}, ${PALETTE.dark[role]})`);
  }
  void loadAsync(FONT_ASSETS);
}
