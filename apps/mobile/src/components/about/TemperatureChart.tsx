import { WINE_TINTS } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACING } from "@/lib/theme";

const SCALE = { minCelsius: 4, maxCelsius: 20 };
const SERVING_TEMPERATURES = [
  { colour: "white", sparkling: true, minCelsius: 6, maxCelsius: 8 },
  { colour: "rosé", sparkling: false, minCelsius: 8, maxCelsius: 10 },
  { colour: "white", sparkling: false, minCelsius: 8, maxCelsius: 12 },
  { colour: "orange", sparkling: false, minCelsius: 12, maxCelsius: 14 },
  { colour: "red", sparkling: false, minCelsius: 14, maxCelsius: 18 },
] as const;

export function TemperatureChart(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={styles.chart}>
      {SERVING_TEMPERATURES.map(({ minCelsius, maxCelsius, ...wine }) => {
        const label = t(
          wine.sparkling ? "vocabulary.sparkling" : `vocabulary.colour.${wine.colour}`,
        );
        return (
          <View key={label} accessible style={styles.row}>
            <WineGlassIcon wine={wine} />
            <View style={styles.range}>
              <View style={styles.labels}>
                <Text variant="bodyMedium">{label}</Text>
                <Text variant="titleSmall">{`${minCelsius}–${maxCelsius}\u00a0°C`}</Text>
              </View>
              <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
                <View style={{ flex: minCelsius - SCALE.minCelsius }} />
                <View
                  style={[
                    styles.bar,
                    { flex: maxCelsius - minCelsius, backgroundColor: WINE_TINTS[wine.colour] },
                  ]}
                />
                <View style={{ flex: SCALE.maxCelsius - maxCelsius }} />
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.lg, paddingTop: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  range: { flex: 1, gap: SPACING.xs },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  bar: { height: SPACING.sm, flexDirection: "row", borderRadius: RADIUS.pill },
});
