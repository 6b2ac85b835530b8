import { setPaletteVariables } from "@decivino/web/src/browser/palette-variables";
import { loadAsync } from "expo-font";
import { FONT_ASSETS } from "@/lib/fonts";

/** Gives the preview's stylesheets the app's fonts and colours. */
export function applyPreviewTheme(): void {
  setPaletteVariables();
  void loadAsync(FONT_ASSETS);
}
