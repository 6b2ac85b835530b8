import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps } from "@/components/kit/controls/ActionButton";
import { useColors } from "@/hooks/use-colors";
import { FLOATING_SHADOW } from "@/lib/theme";

type FloatingButtonProps = Omit<ActionButtonProps, "mode" | "style"> & { isPrimary?: boolean };

export function FloatingButton({ isPrimary, ...buttonProps }: FloatingButtonProps): ReactElement {
  const colors = useColors();
  return (
    <ActionButton
      {...buttonProps}
      mode={isPrimary ? "contained" : "outlined"}
      style={[
        styles.button,
        !isPrimary && { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", flexShrink: 1, boxShadow: FLOATING_SHADOW },
});
