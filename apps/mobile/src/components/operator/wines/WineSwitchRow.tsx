import { formatMoney, formatVolume } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useAvailabilitySwitch } from "@/hooks/operator/use-wine-mutations";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { EditableWineRow } from "./EditableWineRow";
import { WineSwitch } from "./WineSwitch";

type WineSwitchRowProps = { wine: Wine };

export function WineSwitchRow({ wine }: WineSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const switchProps = useAvailabilitySwitch(wine);
  const isActive = switchProps.isChecked;
  const attributes = [
    t(`vocabulary.colour.${wine.colour}`),
    formatVolume(wine.glassMl),
    formatMoney(wine.priceMinor, wine.currency, language),
  ];

  return (
    <View style={[styles.row, { backgroundColor: isActive ? colors.surface : colors.background }]}>
      <View style={styles.wine}>
        <EditableWineRow wine={wine} isDimmed={!isActive}>
          <SecondaryText variant="bodySmall">{attributes.join(" · ")}</SecondaryText>
        </EditableWineRow>
      </View>
      <WineSwitch {...switchProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  // The switch has its own padding.
  wine: { flex: 1, marginRight: -SPACING.lg },
});
