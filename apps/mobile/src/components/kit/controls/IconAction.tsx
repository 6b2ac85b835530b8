import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { Icon } from "@/components/kit/primitives/Icon";
import { useColors } from "@/hooks/use-colors";
import type { IconName } from "@/lib/icons";
import { FLOATING_SHADOW, TOUCH_TARGET_SIZE } from "@/lib/theme";

type IconActionProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: string;
  /** Adds a surface and a shadow, for use over a photo or a map. */
  isFloating?: boolean;
  disabled?: boolean;
};

export function IconAction({
  icon,
  label,
  onPress,
  color,
  isFloating,
  disabled,
}: IconActionProps): ReactElement {
  const colors = useColors();

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isFloating && [
          styles.floating,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ],
      ]}
    >
      <Icon
        source={icon}
        size={24}
        color={disabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)}
      />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  floating: { borderWidth: 1, boxShadow: FLOATING_SHADOW },
});
