import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useAreBarsHidden } from "@/hooks/use-available-height";
import { SPACING } from "@/lib/theme";

export type ChipRowProps = {
  /**
   * `scroll` is a line of filters from edge to edge of the screen, hidden while the keyboard leaves
   * little room for the results. The other layouts wrap.
   */
  layout?: "scroll" | "wrap" | "centered";
  children: ReactNode;
};

export function ChipRow({ layout = "scroll", children }: ChipRowProps): ReactElement {
  const display = useAreBarsHidden() ? "none" : "flex";
  if (layout !== "scroll")
    return <View style={[styles.wrap, layout === "centered" && styles.centered]}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { display }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  wrap: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  centered: { justifyContent: "center" },
});
