import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";

export function SecondaryText({
  variant = "bodyMedium",
  style,
  ...textProps
}: TextProps<never>): ReactElement {
  const colors = useColors();
  return (
    <Text variant={variant} style={[{ color: colors.onSurfaceVariant }, style]} {...textProps} />
  );
}
