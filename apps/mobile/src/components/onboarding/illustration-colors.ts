/** The onboarding illustrations are evening scenes, the same in both colour schemes. */
export const ILLUSTRATION_COLORS = {
  background: "#4A0E23",
  shadow: "#330817",
  midtone: "#611731",
  highlight: "#7A1F3D",
  glass: "#FAF0E1",
  lamp: "#F6CF83",
  redWine: "#C92F52",
} as const;
