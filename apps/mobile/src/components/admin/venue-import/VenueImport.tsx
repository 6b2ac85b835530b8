import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { Notice } from "@/components/kit/status/Notice";
import { StatusMessage } from "@/components/kit/status/StatusMessage";
import { useVenueImport } from "@/hooks/admin/use-venue-import";
import { translateError } from "@/lib/error-messages";
import { ImportedRowList } from "./ImportedRowList";
import { ImportSummary } from "./ImportSummary";

export function VenueImport(): ReactElement {
  const { t } = useTranslation();
  const { run, mutation } = useVenueImport();
  const { mutate, isPending, error } = mutation;
  const canImport =
    run?.result.isWritten === false &&
    run.result.rows.some(
      ({ outcome, invitedEmail }) => outcome === "created" || outcome === "updated" || invitedEmail,
    );

  return (
    <>
      {run ? (
        <ImportedRowList
          // The key returns to the summary when the import has finished.
          key={String(run.result.isWritten)}
          result={run.result}
          header={<ImportSummary run={run} isPending={isPending} onChange={mutate} />}
        />
      ) : (
        <StatusMessage
          icon="file-table-outline"
          title={t("venueImport.introduction.title")}
          message={t("venueImport.introduction.message")}
        />
      )}
      {(!run || canImport || error) && (
        <ScreenFooter>
          {error && <Notice tone="negative" message={translateError(error, t)} />}
          {canImport && (
            <WriteButton
              label={t(
                run.result.invalidRowCount > 0 ? "venueImport.importValid" : "venueImport.action",
              )}
              isPending={isPending}
              onPress={() => mutate({ dryRun: false })}
            />
          )}
          {!run && (
            <WriteButton
              label={t("venueImport.pickFile")}
              isPending={isPending}
              onPress={() => mutate(undefined)}
            />
          )}
        </ScreenFooter>
      )}
    </>
  );
}
