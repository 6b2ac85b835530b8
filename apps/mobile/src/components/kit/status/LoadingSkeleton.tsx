import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { type CSSAnimationProperties } from "react-native-reanimated";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useColors } from "@/hooks/use-colors";
import { useIsMotionReduced } from "@/hooks/use-is-motion-reduced";
import { RADIUS, SPACING } from "@/lib/theme";

const LINE_WIDTHS = ["70%", "90%", "45%"] as const;

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} satisfies CSSAnimationProperties;

type LoadingSkeletonProps = {
  rowCount?: number;
  /** Starts with the shapes of a picture and a title. */
  hasCover?: boolean;
  /** False inside a container that already has the screen's edge padding. */
  isPadded?: boolean;
};

export function LoadingSkeleton({
  rowCount = 4,
  hasCover,
  isPadded = true,
}: LoadingSkeletonProps): ReactElement {
  const { t } = useTranslation();
  const fill = { backgroundColor: useColors().surfaceVariant };
  const isMotionReduced = useIsMotionReduced();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, isPadded && styles.padded, !isMotionReduced && PULSE_ANIMATION]}
    >
      {hasCover && (
        <>
          <View style={[styles.cover, fill]} />
          <View style={[styles.title, fill]} />
        </>
      )}
      {Array.from({ length: rowCount }, (_, index) => (
        <SurfaceCard key={index} style={styles.row}>
          <View style={[styles.thumbnail, fill]} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, fill, { width }]} />
            ))}
          </View>
        </SurfaceCard>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, gap: SPACING.md, overflow: "hidden" },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  cover: { aspectRatio: 2, borderRadius: RADIUS.card },
  title: {
    width: "60%",
    height: SPACING.xl,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  row: { flexDirection: "row", alignItems: "center" },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.control },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: SPACING.md, borderRadius: RADIUS.pill },
});
