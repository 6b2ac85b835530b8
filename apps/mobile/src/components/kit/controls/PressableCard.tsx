import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { SPACING } from "@/lib/theme";

type PressableCardProps = Omit<TouchableRippleProps, "children"> & {
  thumbnail: ReactNode;
  /** The column beside `thumbnail`. */
  children: ReactNode;
};

export function PressableCard({
  thumbnail,
  children,
  ...pressableProps
}: PressableCardProps): ReactElement {
  return (
    <SurfaceCard isPadded={false}>
      <TouchableRipple role="button" {...pressableProps}>
        <View style={styles.content}>
          {thumbnail}
          <View style={styles.details}>{children}</View>
        </View>
      </TouchableRipple>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: "row", gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
});
