import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { useAreBarsHidden } from "@/hooks/use-available-height";
import { useIsWideWindow } from "@/hooks/use-is-wide-window";
import { SPACING } from "@/lib/theme";

type ScreenFooterProps = { isInSheet?: boolean; children: ReactNode };

/** Holds the main action below the scrolling content, and above the keyboard where there is room. */
export function ScreenFooter({ isInSheet, children }: ScreenFooterProps): ReactElement {
  const colors = useColors();
  const isWideWindow = useIsWideWindow();
  // The children stay mounted, because they can own the sheet whose keyboard is open.
  const display = useAreBarsHidden() ? "none" : "flex";
  if (isInSheet) return <View style={styles.sheetFooter}>{children}</View>;

  return (
    <View style={[styles.footer, { display, borderColor: colors.outlineVariant }]}>
      <View style={[styles.actions, isWideWindow && styles.wideWindowActions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  actions: { gap: SPACING.sm },
  wideWindowActions: { width: 400, maxWidth: "100%" },
  sheetFooter: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
