import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useColors } from "@/hooks/use-colors";
import logoSource from "../../../../assets/logo.svg";

type LogoProps = { size: number };

export function Logo({ size }: LogoProps): ReactElement {
  const colors = useColors();
  return (
    <Image
      source={logoSource}
      accessibilityLabel="Decivino"
      tintColor={colors.primary}
      style={{ width: size, height: size }}
    />
  );
}
