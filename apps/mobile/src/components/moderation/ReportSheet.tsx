import {
  REPORT_REASONS_BY_TARGET_TYPE,
  type ReportReason,
  type ReportTargetType,
} from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList } from "@/components/kit/controls/RadioList";
import { SwitchRow } from "@/components/kit/controls/SwitchRow";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { Notice } from "@/components/kit/status/Notice";
import type { RatingAuthor } from "@/hooks/moderation/use-blocks";
import { useReportMutation } from "@/hooks/moderation/use-report-mutation";
import { translateError } from "@/lib/error-messages";

export type ReportSubject = {
  targetType: ReportTargetType;
  targetId: string;
  /** Adds the option to block this author, with or without a report. */
  author?: RatingAuthor;
  initialAction?: "report" | "block";
};

type ReportSheetProps = ReportSubject & {
  /** Replaces the default explanation of what a report does. */
  hint?: string;
  onDismiss: () => void;
};

/** Open it through `runMemberAction`. */
export function ReportSheet({
  targetType,
  targetId,
  author,
  initialAction = "report",
  hint,
  onDismiss,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useReportMutation();
  const reasons = REPORT_REASONS_BY_TARGET_TYPE[targetType];
  const [reason, setReason] = useState<ReportReason | null>(
    reasons.length === 1 ? reasons[0] : null,
  );
  const [hasBothActions, setHasBothActions] = useState(false);
  const action = hasBothActions ? "reportAndBlock" : initialAction;
  const isAbuseReport = targetType === "rating" || targetType === "reply";

  const reportFields = action !== "block" && (
    <>
      <SecondaryText>
        {hint ?? t(`moderation.report.${isAbuseReport ? "abuseHint" : "listingHint"}`)}
      </SecondaryText>
      <RadioList
        label={t("moderation.report.reasonLabel")}
        choices={reasons.map((value) => ({ value, label: t(`moderation.reason.${value}`) }))}
        selectedValue={reason}
        onSelect={setReason}
      />
    </>
  );
  const blockHint = action !== "report" && (
    <SecondaryText>{t("moderation.block.hint")}</SecondaryText>
  );

  function submitActions(): void {
    const report = reason && action !== "block" ? { targetType, targetId, reason } : null;
    const blockedAuthor = action === "report" ? undefined : author;
    mutate({ report, blockedAuthor }, { onSuccess: onDismiss });
  }

  return (
    <BottomSheet
      title={t(
        initialAction === "block"
          ? "moderation.block.action"
          : `moderation.report.title.${targetType}`,
      )}
      onDismiss={onDismiss}
      footer={
        <>
          {error && <Notice tone="negative" message={translateError(error, t)} />}
          <WriteButton
            label={t(`moderation.${action}.submit`)}
            disabled={action !== "block" && reason === null}
            isPending={isPending}
            onPress={submitActions}
          />
        </>
      }
    >
      {initialAction === "report" ? reportFields : blockHint}
      {author && (
        <RowGroup>
          <SwitchRow
            title={t(`moderation.${initialAction === "report" ? "block" : "report"}.option`)}
            isChecked={hasBothActions}
            onChange={setHasBothActions}
          />
        </RowGroup>
      )}
      {initialAction === "report" ? blockHint : reportFields}
    </BottomSheet>
  );
}
