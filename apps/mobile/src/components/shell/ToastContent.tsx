import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { IconAction } from "@/components/kit/controls/IconAction";
import { useColors } from "@/hooks/use-colors";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { LIMITED_FONT_SCALE, SPACING } from "@/lib/theme";
import type { ToastAction } from "@/stores/toast-store";

type ToastContentProps = { message: string; action?: ToastAction; onDismiss: () => void };

/** The buttons move below a message that they would leave too narrow. */
export function ToastContent({ message, action, onDismiss }: ToastContentProps): ReactElement {
  const { t } = useTranslation();
  const { inverseOnSurface, inversePrimary } = useColors();
  const minMessageWidth = useHasLargeText() ? 200 : 150;

  return (
    <View style={styles.row}>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[styles.message, { color: inverseOnSurface, flexBasis: minMessageWidth }]}
      >
        {message}
      </Text>
      <View style={styles.buttons}>
        {action && (
          <ActionButton
            mode="text"
            label={action.label}
            accentColor={inversePrimary}
            onPress={() => {
              action.onPress();
              onDismiss();
            }}
            style={styles.action}
          />
        )}
        <IconAction
          icon="close"
          label={t("common.dismissToast")}
          color={inverseOnSurface}
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  message: { flexGrow: 1, padding: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  buttons: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  action: { flexShrink: 1 },
});
