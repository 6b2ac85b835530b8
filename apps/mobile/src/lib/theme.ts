import { PALETTE } from "@decivino/common";
import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { FONT_FAMILIES } from "./fonts";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 12, card: 16, sheet: 28, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const MAX_DIALOG_WIDTH = 560;
/** The text scale limit of Paper's inputs, also used for other inputs and for titles that do not scroll. */
export const LIMITED_FONT_SCALE = 1.5;
export const FLOATING_SHADOW = "0 2px 10px rgba(24, 18, 20, 0.2)";
/** Fills a line of a wrapping row. Yoga gives the only child that grows and shrinks a basis of 0. */
export const WRAPPING_ROW_FILL = { flexGrow: 1, maxWidth: "100%" } as const;

type ColorScheme = keyof typeof PALETTE;
type TypeStyle = MD3Theme["fonts"]["bodyMedium"];
export type PaperTheme = MD3Theme & { colors: (typeof PALETTE)[ColorScheme] };

function createTypeStyle(
  family: keyof typeof FONT_FAMILIES,
  fontSize: number,
  lineHeight: number,
): TypeStyle {
  return {
    fontFamily: FONT_FAMILIES[family],
    fontWeight: "400",
    fontSize,
    lineHeight,
    letterSpacing: 0,
  };
}

const fonts = {
  ...configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400" } }),
  displaySmall: createTypeStyle("display", 38, 46),
  headlineLarge: createTypeStyle("display", 32, 40),
  headlineMedium: createTypeStyle("display", 28, 34),
  headlineSmall: createTypeStyle("display", 24, 30),
  titleLarge: createTypeStyle("display", 20, 26),
  titleMedium: createTypeStyle("display", 17, 22),
  titleSmall: createTypeStyle("bold", 15, 20),
  bodyLarge: createTypeStyle("regular", 16, 24),
  bodyMedium: createTypeStyle("regular", 14, 20),
  bodySmall: createTypeStyle("regular", 13, 18),
  labelLarge: createTypeStyle("medium", 15, 20),
  labelMedium: createTypeStyle("medium", 13, 18),
  labelSmall: createTypeStyle("medium", 12, 16),
};

export function createAppTheme(colorScheme: ColorScheme, isMotionReduced: boolean): PaperTheme {
  const isDark = colorScheme === "dark";
  const palette = PALETTE[colorScheme];
  const inversePalette = isDark ? PALETTE.light : PALETTE.dark;
  const raisedSurface = isDark ? palette.surfaceVariant : palette.surface;

  return {
    // Paper's Babel plugin does not map `MD3DarkTheme`, so importing it would bundle all of Paper.
    ...DefaultTheme,
    dark: isDark,
    mode: "adaptive",
    fonts,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...palette,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryContainer,
      onSecondaryContainer: palette.onPrimaryContainer,
      tertiary: palette.star,
      onTertiary: palette.surface,
      tertiaryContainer: isDark ? "#44310A" : "#FBEBC8",
      onTertiaryContainer: isDark ? "#FBDFA6" : "#563600",
      onError: palette.surface,
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceDisabled: `${palette.onSurface}1F`,
      onSurfaceDisabled: `${palette.onSurface}70`,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: PALETTE.dark.background,
      scrim: PALETTE.dark.background,
      backdrop: "#0C0709A0",
      elevation: {
        level0: "transparent",
        level1: palette.surface,
        level2: raisedSurface,
        // The calendar paints itself in this level, on a `BottomSheet`.
        level3: palette.background,
        level4: raisedSurface,
        level5: raisedSurface,
      },
    },
  };
}
