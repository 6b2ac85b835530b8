import { formatWineTitle } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import { SwitchIndicator } from "@/components/kit/controls/SwitchIndicator";
import type { useWineAvailability } from "@/hooks/operator/use-wine-mutations";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

type WineAvailabilitySwitchProps = ReturnType<typeof useWineAvailability> & { wine: Wine };

export function WineAvailabilitySwitch({
  wine,
  isActive,
  setActive,
}: WineAvailabilitySwitchProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Pressable
      role="switch"
      aria-label={t("operator.wines.availability", { name: formatWineTitle(wine, t) })}
      aria-checked={isActive}
      disabled={isOffline}
      onPress={() => setActive(!isActive)}
      style={({ pressed }) => [styles.target, (pressed || isOffline) && styles.dimmed]}
    >
      <SwitchIndicator isChecked={isActive} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingHorizontal: SPACING.lg },
  dimmed: { opacity: 0.5 },
});
