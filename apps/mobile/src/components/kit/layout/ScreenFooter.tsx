import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

type ScreenFooterProps = { children: ReactNode };

/** Holds a screen's main action below its scrolling content and above the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps): ReactElement {
  const colors = useColors();
  return <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
