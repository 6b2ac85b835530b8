import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconAction } from "@/components/kit/controls/IconAction";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useAreBarsHidden } from "@/hooks/use-available-height";
import { useScreenFrame } from "@/hooks/use-screen-frame";
import { navigateBack } from "@/lib/navigation";
import { LIMITED_FONT_SCALE, SPACING, WRAPPING_ROW_FILL } from "@/lib/theme";

export type TopBarProps = {
  title: string;
  subtitle?: string;
  /** The first screen of a tab has a large title and no back button. */
  isTabRoot?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
};

export function TopBar({
  title,
  subtitle,
  isTabRoot,
  onBack = navigateBack,
  actions,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isRoot = useScreenFrame().resetScreen !== undefined || isTabRoot;
  const display = useAreBarsHidden() ? "none" : "flex";

  return (
    <View style={{ paddingTop: insets.top }}>
      <View style={[styles.bar, { display }, isRoot && styles.tabRootBar]}>
        {!isRoot && <IconAction icon="arrow-left" label={t("common.back")} onPress={onBack} />}
        <View style={[styles.titles, isRoot ? WRAPPING_ROW_FILL : styles.fill]}>
          <Text
            role="heading"
            variant={isRoot ? "headlineMedium" : "titleLarge"}
            numberOfLines={2}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <SecondaryText variant="bodySmall" numberOfLines={1}>
              {subtitle}
            </SecondaryText>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, flexDirection: "row", alignItems: "center", padding: SPACING.xs },
  tabRootBar: {
    minHeight: 64,
    flexWrap: "wrap",
    alignContent: "center",
    paddingLeft: SPACING.md,
    paddingTop: SPACING.md,
  },
  fill: { flex: 1 },
  titles: { paddingHorizontal: SPACING.xs },
});
