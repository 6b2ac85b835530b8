import { formatMoney, formatVolume, listPours } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useToneColors } from "@/hooks/use-tone-colors";
import { RADIUS, SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

type PourPricesProps = { wine: Wine };

export function PourPrices({ wine }: PourPricesProps): ReactElement {
  const language = useLanguage();
  const { color, backgroundColor } = useToneColors("accent");
  const pours = listPours(wine);

  return (
    <View style={styles.pours}>
      {pours.map(({ glassMl, priceMinor }) => (
        <View key={glassMl} accessible testID="pour" style={[styles.pour, { backgroundColor }]}>
          <Text variant="labelMedium" style={{ color }}>
            {formatVolume(glassMl)}
          </Text>
          <Text variant={pours.length > 2 ? "titleMedium" : "titleLarge"} style={{ color }}>
            {formatMoney(priceMinor, wine.currency, language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pours: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  pour: {
    flexGrow: 1,
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
