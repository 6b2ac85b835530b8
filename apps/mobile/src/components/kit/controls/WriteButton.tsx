import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

/** A button that leads to a write. While offline it is disabled and says why. */
export function WriteButton({ disabled, style, ...buttonProps }: ActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // Enlarged, the hint and the offline banner together would leave no room for the content.
  const hasLargeText = useHasLargeText();

  return (
    <View style={[styles.container, style]}>
      <ActionButton {...buttonProps} disabled={disabled || isOffline} />
      {isOffline && !hasLargeText && (
        <SecondaryText variant="bodySmall" style={styles.hint}>
          {t("common.unavailableOffline")}
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs }, hint: { textAlign: "center" } });
