import { formatWineTitle } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { SwitchIndicator } from "@/components/kit/controls/SwitchIndicator";
import { useWineAvailability } from "@/hooks/operator/use-wine-mutations";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { EditableWineRow } from "./EditableWineRow";

type WineSwitchRowProps = { wine: Wine };

export function WineSwitchRow({ wine }: WineSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isOffline = useIsOffline();
  const { isActive, setActive } = useWineAvailability(wine);

  return (
    <View style={[styles.row, { backgroundColor: isActive ? colors.surface : colors.background }]}>
      <View style={styles.wine}>
        <EditableWineRow wine={wine} isDimmed={!isActive} />
      </View>
      <Pressable
        role="switch"
        aria-label={t("operator.wines.availability", { name: formatWineTitle(wine, t) })}
        aria-checked={isActive}
        disabled={isOffline}
        onPress={() => setActive(!isActive)}
        style={({ pressed }) => [styles.switchTarget, (pressed || isOffline) && styles.dimmed]}
      >
        <SwitchIndicator isChecked={isActive} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wine: { flex: 1 },
  switchTarget: { justifyContent: "center", paddingHorizontal: SPACING.lg },
  dimmed: { opacity: 0.5 },
});
