import {
  REPORT_REASONS_BY_TARGET_TYPE,
  type ReportReason,
  type ReportTargetType,
} from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList } from "@/components/kit/controls/RadioList";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { Notice } from "@/components/kit/status/Notice";
import { useReportMutation } from "@/hooks/moderation/use-report-mutation";
import { translateError } from "@/lib/error-messages";

type ReportSheetProps = {
  targetType: ReportTargetType;
  targetId: string;
  /** Replaces the default explanation of what a report does. */
  hint?: string;
  onDismiss: () => void;
};

/** Open it through `runMemberAction`. */
export function ReportSheet({
  targetType,
  targetId,
  hint,
  onDismiss,
}: ReportSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useReportMutation();
  const reasons = REPORT_REASONS_BY_TARGET_TYPE[targetType];
  const [reason, setReason] = useState<ReportReason | null>(
    reasons.length === 1 ? reasons[0] : null,
  );
  const isAbuseReport = targetType === "rating" || targetType === "reply";

  return (
    <BottomSheet
      title={t(`moderation.report.title.${targetType}`)}
      onDismiss={onDismiss}
      footer={
        <>
          {error && <Notice tone="negative" message={translateError(error, t)} />}
          <WriteButton
            label={t("moderation.report.submit")}
            disabled={reason === null}
            isPending={isPending}
            onPress={() =>
              reason && mutate({ targetType, targetId, reason }, { onSuccess: onDismiss })
            }
          />
        </>
      }
    >
      <SecondaryText>
        {hint ?? t(`moderation.report.${isAbuseReport ? "abuseHint" : "listingHint"}`)}
      </SecondaryText>
      <RadioList
        label={t("moderation.report.reasonLabel")}
        choices={reasons.map((value) => ({ value, label: t(`moderation.reason.${value}`) }))}
        selectedValue={reason}
        onSelect={setReason}
      />
    </BottomSheet>
  );
}
