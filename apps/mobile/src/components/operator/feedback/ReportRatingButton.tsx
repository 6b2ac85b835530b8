import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { ReportSheet } from "@/components/moderation/ReportSheet";
import { useColors } from "@/hooks/use-colors";
import { runMemberAction } from "@/runtime/member-action";

type ReportRatingButtonProps = { ratingId: string };

/** Offers no blocking, because Feedback shows every rating that guests see. */
export function ReportRatingButton({ ratingId }: ReportRatingButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  // A list can recycle this row for another rating while the sheet is open.
  const [targetId, setTargetId] = useState<string | null>(null);

  return (
    <>
      <IconAction
        icon="flag-outline"
        color={colors.onSurfaceVariant}
        label={t("moderation.report.title.rating")}
        onPress={() => runMemberAction(() => setTargetId(ratingId))}
      />
      {targetId !== null && (
        <ReportSheet
          targetType="rating"
          targetId={targetId}
          hint={t("operator.feedback.reportHint")}
          onDismiss={() => setTargetId(null)}
        />
      )}
    </>
  );
}
