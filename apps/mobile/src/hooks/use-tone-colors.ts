import { useColors } from "./use-colors";

export type Tone = "neutral" | "accent" | "positive" | "warning" | "negative";

export function useToneColors(tone: Tone): { color: string; backgroundColor: string } {
  const colors = useColors();
  return {
    neutral: { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant },
    accent: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
    positive: { color: colors.open, backgroundColor: colors.openContainer },
    warning: { color: colors.onTertiaryContainer, backgroundColor: colors.tertiaryContainer },
    negative: { color: colors.error, backgroundColor: colors.errorContainer },
  }[tone];
}
