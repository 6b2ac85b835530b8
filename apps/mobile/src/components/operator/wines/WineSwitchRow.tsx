import { formatWineTitle } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useWineAvailability } from "@/hooks/operator/use-wine-mutations";
import { useColors } from "@/hooks/use-colors";
import { useIsOffline } from "@/stores/connectivity-store";
import { AvailabilitySwitch } from "./AvailabilitySwitch";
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
      <AvailabilitySwitch
        label={t("operator.wines.availability", { name: formatWineTitle(wine, t) })}
        isActive={isActive}
        disabled={isOffline}
        onChange={setActive}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, wine: { flex: 1 } });
