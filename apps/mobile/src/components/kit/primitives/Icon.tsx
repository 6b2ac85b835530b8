import type { ReactElement } from "react";
import { StyleSheet, type ColorValue } from "react-native";
import { Path, Svg } from "react-native-svg";
import { getIconPath, type IconName } from "@/lib/icons";

type IconProps = { source: IconName; size: number; color: ColorValue | undefined };

/** Icons are decorative: the control that contains one carries the accessible name. */
export function Icon({ source, size, color }: IconProps): ReactElement {
  return (
    <Svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={styles.icon}>
      <Path d={getIconPath(source)} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
