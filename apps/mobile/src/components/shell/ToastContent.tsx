import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { IconAction } from "@/components/kit/controls/IconAction";
import { useColors } from "@/hooks/use-colors";
import { LIMITED_FONT_SCALE, SPACING, WRAPPING_ROW_FILL } from "@/lib/theme";
import type { ToastAction } from "@/stores/toast-store";

type ToastContentProps = { message: string; action?: ToastAction; onDismiss: () => void };

/** An action moves below a message that does not fit beside it on one line. */
export function ToastContent({ message, action, onDismiss }: ToastContentProps): ReactElement {
  const { t } = useTranslation();
  const { inverseOnSurface, inversePrimary } = useColors();

  return (
    <View style={[styles.row, action && styles.wrappingRow]}>
      <Text
        variant="bodyMedium"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={[
          styles.message,
          action ? WRAPPING_ROW_FILL : styles.fill,
          { color: inverseOnSurface },
        ]}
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
  row: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  wrappingRow: { flexWrap: "wrap" },
  fill: { flex: 1 },
  message: { padding: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  buttons: { flexDirection: "row", alignItems: "center", maxWidth: "100%" },
  action: { flexShrink: 1 },
});
