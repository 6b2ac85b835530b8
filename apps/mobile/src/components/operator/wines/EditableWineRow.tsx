import { formatWineTitle } from "@decivino/common";
import type { Wine } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { WineGlassIcon } from "@/components/wine/WineGlassIcon";
import { useColors } from "@/hooks/use-colors";

type EditableWineRowProps = { wine: Wine; isDimmed?: boolean; children: ReactNode };

/** A compact wine summary that opens the wine's form. */
export function EditableWineRow({ wine, isDimmed, children }: EditableWineRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <PressableRow
      leading={<WineGlassIcon wine={wine} />}

      onPress={() => router.push(`/operator/${wine.venueId}/wines/${wine.id}`)}
    >
      <Text variant="titleMedium" style={isDimmed && { color: colors.onSurfaceVariant }}>
        {formatWineTitle(wine, t)}
      </Text>
      {wine.producer !== "" && <SecondaryText variant="bodySmall">{wine.producer}</SecondaryText>}
      {children}
    </PressableRow>
  );
}
