import { EXCLUSION_REASONS } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { IconAction } from "@/components/kit/controls/IconAction";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Tag } from "@/components/kit/status/Tag";
import { WineSwitch } from "@/components/operator/wines/WineSwitch";
import { useIsWideWindow } from "@/hooks/use-is-wide-window";
import type { Tone } from "@/hooks/use-tone-colors";
import { SPACING } from "@/lib/theme";
import { formatDraftStyle, formatDraftTitle, listFieldChanges } from "@/lib/wine-import/labels";
import { getRowStatus, type ReviewRow, type RowStatus } from "@/lib/wine-import/review";
import { useLanguage } from "@/stores/preferences-store";
import { editDraftRows } from "@/stores/wine-import-store";
import { FieldChangeLine } from "./FieldChangeLine";
import { SourceText } from "./SourceText";

const TONE_BY_STATUS: Record<RowStatus, Tone> = {
  question: "warning",
  created: "positive",
  reactivated: "accent",
  updated: "accent",
  unchanged: "neutral",
  excluded: "neutral",
};

type DraftRowCardProps = {
  venueId: string;
  row: ReviewRow;
  onEdit: () => void;
  onLink?: () => void;
};

export function DraftRowCard({ venueId, row, onEdit, onLink }: DraftRowCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isWide = useIsWideWindow();
  const name = formatDraftTitle(row, t);
  const status = getRowStatus(row);
  const reason = EXCLUSION_REASONS.find((value) => value === row.exclusionReason);
  const details = row.isIncluded
    ? [row.producer, formatDraftStyle(row, language, t), !row.storedWine && row.description]
    : [];

  return (
    <SurfaceCard isPadded={false} style={isWide && styles.wideCard}>
      <SourceText row={row} style={isWide && styles.wideColumn} />
      <View testID="import-row" style={[styles.result, isWide && styles.wideColumn]}>
        <Text variant="titleMedium">{name}</Text>
        {details.filter(Boolean).map((text, index) => (
          <SecondaryText key={index} variant="bodySmall">
            {text}
          </SecondaryText>
        ))}
        {row.isIncluded &&
          listFieldChanges(row, language, t).map((change, index) => (
            <FieldChangeLine key={index} {...change} />
          ))}
        <View style={styles.footer}>
          <Tag
            tone={TONE_BY_STATUS[status]}
            label={t(
              status === "excluded" && reason
                ? `wineImport.reason.${reason}`
                : `wineImport.status.${status}`,
            )}
          />
          <View style={styles.actions}>
            {row.isIncluded && onLink && (
              <IconAction
                icon="link-variant"
                label={t("wineImport.row.link", { name })}
                onPress={onLink}
              />
            )}
            {row.isIncluded && (
              <IconAction
                icon="pencil-outline"
                label={t("wineImport.row.edit", { name })}
                onPress={onEdit}
              />
            )}
            <WineSwitch
              label={t("wineImport.row.include", { name })}
              isChecked={row.isIncluded}
              onChange={(isIncluded) =>
                editDraftRows(venueId, [row], ["isIncluded"], () => ({ isIncluded }))
              }
            />
          </View>
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  wideCard: { flexDirection: "row" },
  wideColumn: { width: "50%", paddingTop: SPACING.md },
  result: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  actions: {
    flexGrow: 1,
    flexDirection: "row",
    justifyContent: "flex-end",
    marginRight: -SPACING.lg,
  },
});
