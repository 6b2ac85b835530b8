import type { WineImportResult } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { CardList } from "@/components/kit/layout/CardList";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { Notice } from "@/components/kit/status/Notice";
import { SPACING } from "@/lib/theme";
import { formatCellLocation, translateRowError } from "@/lib/wine-import-labels";
import { RowMessageCard } from "./RowMessageCard";

type ImportErrorListProps = { result: WineImportResult; retryLabel: string; onRetry: () => void };

export function ImportErrorList({
  result: { errors, errorCount, ignoredColumns },
  retryLabel,
  onRetry,
}: ImportErrorListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <CardList
        data={errors.map((error, index) => ({ ...error, id: String(index) }))}
        tabIndex={0}
        renderItem={({ item }) => (
          <RowMessageCard
            location={formatCellLocation(item, t)}
            message={translateRowError(item, t)}
          />
        )}
        ListHeaderComponent={
          <>
            <Notice
              tone="negative"
              message={t("wineImport.errors.summary", { count: errorCount })}
            />
            {ignoredColumns.length > 0 && (
              <Notice
                tone="warning"
                message={t("wineImport.preview.ignoredColumns", {
                  columns: ignoredColumns.join(", "),
                })}
              />
            )}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={
          errorCount > errors.length ? (
            <SecondaryText style={styles.footer}>
              {t("wineImport.errors.truncated", { shownCount: errors.length })}
            </SecondaryText>
          ) : null
        }
      />
      <ScreenFooter>
        <WriteButton label={retryLabel} onPress={onRetry} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.lg, textAlign: "center" },
});
