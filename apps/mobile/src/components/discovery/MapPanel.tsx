import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";
import { useColors } from "@/hooks/use-colors";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/lib/theme";

const ENTER_ANIMATION = {
  animationName: { from: { transform: [{ translateY: SPACING.xxl }] } },
  animationDuration: 160,
  animationTimingFunction: "ease-out",
} satisfies CSSAnimationProperties;

type MapPanelProps = { children: ReactNode };

/** A card that rises over the map, and scrolls when its content does not fit. */
export function MapPanel({ children }: MapPanelProps): ReactElement {
  const { surface, outlineVariant } = useColors();
  const isMotionReduced = useIsMotionReduced();

  return (
    <Animated.View
      aria-live="polite"
      style={[
        styles.panel,
        { backgroundColor: surface, borderColor: outlineVariant },
        !isMotionReduced && ENTER_ANIMATION,
      ]}
    >
      <ScrollView alwaysBounceVertical={false} style={styles.content}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
  content: { borderRadius: RADIUS.card },
});
