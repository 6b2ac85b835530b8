import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import { ONBOARDING_COLORS } from "@/lib/illustration-style";
import { RADIUS, SPACING } from "@/lib/theme";

type OnboardingStepProps = { illustration: ReactNode; footer: ReactNode; children: ReactNode };

/** The illustration takes the height that the text leaves; the footer is always visible. */
export function OnboardingStep({
  illustration,
  footer,
  children,
}: OnboardingStepProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { background: backgroundColor } = useColors();

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.statusBarArea, { height: insets.top }]} />
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.illustrationArea}>
          <View style={styles.illustration}>{illustration}</View>
        </View>
        <View style={[styles.panel, { backgroundColor }]}>{children}</View>
      </ScrollView>
      <View style={[styles.footer, { backgroundColor, paddingBottom: insets.bottom + SPACING.lg }]}>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: ONBOARDING_COLORS.background },
  // The shadow fades the illustration into the status bar.
  statusBarArea: { zIndex: 1, boxShadow: `0 0 20px 20px ${ONBOARDING_COLORS.background}` },
  scrollContent: { flexGrow: 1 },
  illustrationArea: { flexGrow: 1, minHeight: 56 },
  illustration: { ...StyleSheet.absoluteFill, bottom: -RADIUS.sheet },
  panel: {
    gap: SPACING.lg,
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  // The overlap hides the seam that fractional heights leave below the panel.
  footer: { marginTop: -1, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
