import { formatMoney, formatVolume, formatWineTitle } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";

type EditableWineRowProps = { wine: Wine; isDimmed?: boolean; trailing?: ReactNode };

/** A compact wine summary that opens the wine's form. */
export function EditableWineRow({ wine, isDimmed, trailing }: EditableWineRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const attributes = [
    t(`vocabulary.colour.${wine.colour}`),
    formatVolume(wine.glassMl),
    formatMoney(wine.priceMinor, wine.currency, language),
  ];

  return (
    <PressableRow
      leading={<WineGlassIcon wine={wine} />}
      trailing={trailing !== undefined && <View style={styles.trailing}>{trailing}</View>}
      style={styles.row}
      onPress={() => router.push(`/operator/${wine.venueId}/wines/${wine.id}`)}
    >
      <Text variant="titleMedium" style={isDimmed && { color: colors.onSurfaceVariant }}>
        {formatWineTitle(wine, t)}
      </Text>
      {wine.producer !== "" && <SecondaryText variant="bodySmall">{wine.producer}</SecondaryText>}
      <SecondaryText variant="bodySmall">{attributes.join(" · ")}</SecondaryText>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: 0 },
  trailing: { paddingRight: SPACING.lg },
});
