/** The brand colours shared by the app, the public pages and e-mail. */
export const PALETTE = {
  light: {
    primary: "#7A1F3D",
    onPrimary: "#FFFFFF",
    primaryContainer: "#F6E1E6",
    onPrimaryContainer: "#4A0E23",
    background: "#FAF6F0",
    surface: "#FFFFFF",
    surfaceVariant: "#F1E9E2",
    onSurface: "#26191C",
    onSurfaceVariant: "#65565A",
    outline: "#8A7A7D",
    outlineVariant: "#E4D9D4",
    star: "#9A6100",
    open: "#1F6B45",
    openContainer: "#E0F1E6",
    error: "#B3261E",
    errorContainer: "#FBE3E0",
  },
  dark: {
    primary: "#F2A9BD",
    onPrimary: "#4A0E23",
    primaryContainer: "#571A2E",
    onPrimaryContainer: "#FFD9E2",
    background: "#181214",
    surface: "#241B1E",
    surfaceVariant: "#33282B",
    onSurface: "#F1E7E8",
    onSurfaceVariant: "#C4B3B7",
    outline: "#96868A",
    outlineVariant: "#42353A",
    star: "#F0BE5A",
    open: "#86D6A8",
    openContainer: "#173626",
    error: "#FF9785",
    errorContainer: "#551B17",
  },
};

/** The fill of a wine's glass icon, in both colour schemes. */
export const WINE_TINTS = { white: "#E6CF7A", rosé: "#EE9FA6", orange: "#E08F3C", red: "#A3243F" };
