import type { ImportedRow, VenueImportOptions } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import type { ImportRun } from "@/hooks/admin/use-venue-import";
import { SPACING } from "@/lib/theme";

const OUTCOMES = ["created", "updated", "unchanged", "skipped"] as const;
const OPTION_NAMES = ["approve", "invite"] as const;

type ImportSummaryProps = {
  run: ImportRun;
  isPending: boolean;
  /** Without `changes`, the user picks another file. */
  onChange: (changes: Partial<VenueImportOptions> | undefined) => void;
};

export function ImportSummary({ run, isPending, onChange }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { rows, invalidRowCount, ignoredColumns, isWritten } = run.result;
  const countRows = (predicate: (row: ImportedRow) => unknown): number =>
    rows.filter(predicate).length;
  const counts = [
    ...OUTCOMES.map((name) => ({ name, count: countRows(({ outcome }) => outcome === name) })),
    { name: "invalid", count: invalidRowCount },
    { name: "approximate", count: countRows((row) => row.approximatePlace) },
    { name: "invited", count: countRows((row) => row.invitedEmail) },
  ] as const;

  return (
    <View style={styles.summary}>
      <Notice
        tone={isWritten ? "positive" : "neutral"}
        icon={isWritten ? "check-circle-outline" : "eye-outline"}
        message={t(isWritten ? "venueImport.done" : "venueImport.preview")}
      />
      <RowGroup>
        <MenuRow
          icon="file-table-outline"
          title={run.fileName}
          description={t("venueImport.pickAnother")}
          disabled={isPending}
          onPress={() => onChange(undefined)}
        />
        {rows.length + invalidRowCount > 0 && (
          <View style={styles.counts}>
            {counts
              .filter(({ count }) => count > 0)
              .map(({ name, count }) => (
                <View key={name} accessible testID="import-count" style={styles.count}>
                  <SecondaryText style={styles.label}>
                    {t(`venueImport.count.${name}`)}
                  </SecondaryText>
                  <Text variant="titleSmall">{count}</Text>
                </View>
              ))}
          </View>
        )}
        {!isWritten &&
          rows.length > 0 &&
          OPTION_NAMES.map((name) => (
            <SwitchRow
              key={name}
              title={t(`venueImport.option.${name}.title`)}
              description={t(`venueImport.option.${name}.description`)}
              isChecked={run.options[name]}
              disabled={isPending}
              onChange={(isChecked) => onChange({ [name]: isChecked, dryRun: true })}
            />
          ))}
      </RowGroup>
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t("venueImport.ignoredColumns", { columns: ignoredColumns.join(", ") })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.md },
  counts: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  count: { flexDirection: "row", gap: SPACING.md },
  label: { flex: 1 },
});
