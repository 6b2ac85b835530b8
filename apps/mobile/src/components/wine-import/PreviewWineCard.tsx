import { formatWineStyle, formatWineTitle } from "@decivino/common";
import type { WineFields } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { SPACING } from "@/lib/theme";
import type { FieldChange } from "@/lib/wine-import-labels";
import { FieldChangeLine } from "./FieldChangeLine";

type PreviewWineCardProps = { wine: WineFields; changes: FieldChange[] };

export function PreviewWineCard({ wine, changes }: PreviewWineCardProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SurfaceCard style={styles.card}>
      <WineGlassIcon wine={wine} />
      <View testID="import-wine" style={styles.details}>
        <Text variant="titleMedium">{formatWineTitle(wine, t)}</Text>
        {wine.producer !== "" && <SecondaryText>{wine.producer}</SecondaryText>}
        <SecondaryText variant="bodySmall">{formatWineStyle(wine, t)}</SecondaryText>
        {changes.map((change) => (
          <FieldChangeLine key={change.label} {...change} />
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingVertical: SPACING.md },
  details: { flex: 1, gap: 2 },
});
