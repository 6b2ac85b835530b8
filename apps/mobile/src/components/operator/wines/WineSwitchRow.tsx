import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWineAvailability } from "@/hooks/operator/use-wine-mutations";
import { useColors } from "@/hooks/use-colors";
import { EditableWineRow } from "./EditableWineRow";
import { WineAvailabilitySwitch } from "./WineAvailabilitySwitch";

type WineSwitchRowProps = { wine: Wine };

export function WineSwitchRow({ wine }: WineSwitchRowProps): ReactElement {
  const colors = useColors();
  const { isActive, setActive } = useWineAvailability(wine);

  return (
    <View style={[styles.row, { backgroundColor: isActive ? colors.surface : colors.background }]}>
      <View style={styles.wine}>
        <EditableWineRow wine={wine} isDimmed={!isActive} />
      </View>
      <WineAvailabilitySwitch wine={wine} isActive={isActive} setActive={setActive} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  wine: { flex: 1 },
});
