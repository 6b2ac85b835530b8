import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useColors } from "@/hooks/use-colors";
import type { IconName } from "@/lib/icons";
import { SPACING } from "@/lib/theme";

type MenuRowProps = {
  title: string;
  description?: string;
  icon?: IconName;
  /** Replaces the chevron. A control belongs only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
};

export function MenuRow({
  title,
  description,
  icon,
  trailing,
  onPress,
  isDestructive,
  disabled,
}: MenuRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <View style={[styles.row, disabled && styles.disabled]}>
      {icon && (
        <Icon source={icon} size={22} color={isDestructive ? colors.error : colors.primary} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyLarge" style={isDestructive && { color: colors.error }}>
          {title}
        </Text>
        {description !== undefined && (
          <SecondaryText variant="bodySmall">{description}</SecondaryText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon source="chevron-right" size={20} color={colors.outline} />
      ) : (
        trailing
      )}
    </View>
  );
  if (!onPress) return content;

  return (
    <TouchableRipple role="button" disabled={disabled} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  disabled: { opacity: 0.5 },
});
