import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";

type SurfaceCardProps = {
  children: ReactNode;
  /** False for children that bring their own padding, such as rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SurfaceCard({ children, isPadded = true, style }: SurfaceCardProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.card,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: StyleSheet.hairlineWidth, overflow: "hidden" },
  padded: { gap: SPACING.md, padding: SPACING.lg },
});
