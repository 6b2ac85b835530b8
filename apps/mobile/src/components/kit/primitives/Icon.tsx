import type { ReactElement } from "react";
import { StyleSheet, type ColorValue } from "react-native";
import { SvgXml } from "react-native-svg";
import { createIconSvg, type IconName } from "@/lib/icons";

type IconProps = { source: IconName; size: number; color: ColorValue | undefined };

/** Icons are decorative: the control that contains one carries the accessible name. */
export function Icon({ source, size, color }: IconProps): ReactElement {
  return (
    <SvgXml
      aria-hidden
      xml={createIconSvg(source)}
      width={size}
      height={size}
      color={color}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
