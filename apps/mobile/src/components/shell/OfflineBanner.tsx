import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColors } from "@/hooks/use-colors";
import { LIMITED_FONT_SCALE, SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const message = useIsOffline() ? t("common.offlineBanner") : undefined;
  useAnnouncement(message);
  if (message === undefined) return null;

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.tertiaryContainer }]}
    >
      <Icon source="cloud-off-outline" size={16} color={colors.onTertiaryContainer} />
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[styles.label, { color: colors.onTertiaryContainer }]}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
