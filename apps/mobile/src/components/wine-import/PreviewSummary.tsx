import type { WineImportResult } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { useColors } from "@/hooks/use-colors";
import { SPACING } from "@/lib/theme";

const COUNTED_GROUPS = ["updated", "created", "missing", "unchanged"] as const;

type PreviewSummaryProps = {
  result: WineImportResult;
  deactivateMissing: boolean;
  onDeactivateMissingChange: (deactivateMissing: boolean) => void;
};

export function PreviewSummary({
  result,
  deactivateMissing,
  onDeactivateMissingChange,
}: PreviewSummaryProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { missing, ignoredColumns, skippedRows } = result;
  const omissions = [
    skippedRows.length > 0 &&
      t("wineImport.preview.skippedRowCount", { count: skippedRows.length }),
    ignoredColumns.length > 0 &&
      t("wineImport.preview.ignoredColumns", { columns: ignoredColumns.join(", ") }),
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <RowGroup>
        <View style={styles.counts}>
          {COUNTED_GROUPS.map((group) => (
            <View key={group} accessible testID="import-count" style={styles.count}>
              <Text
                variant="headlineSmall"
                style={{
                  color: result[group].length > 0 ? colors.primary : colors.onSurfaceVariant,
                }}
              >
                {result[group].length}
              </Text>
              <SecondaryText variant="bodySmall">{t(`wineImport.group.${group}`)}</SecondaryText>
            </View>
          ))}
        </View>
        {missing.length > 0 && (
          <SwitchRow
            title={t("wineImport.preview.deactivateMissing", { count: missing.length })}
            description={t("wineImport.preview.deactivateHint")}
            isChecked={deactivateMissing}
            onChange={onDeactivateMissingChange}
          />
        )}
      </RowGroup>
      {omissions.length > 0 && <Notice tone="warning" message={omissions.join("\n")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.md },
  counts: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, padding: SPACING.md },
  count: { flexGrow: 1, alignItems: "center" },
});
