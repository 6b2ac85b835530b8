import { REPORT_REASONS_BY_TARGET_TYPE } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ReasonSheet } from "@/components/admin/ReasonSheet";
import { useModerateRatingMutation } from "@/hooks/admin/use-rating-moderation";

type HideRatingSheetProps = { ratingId: string; onDismiss: () => void };

export function HideRatingSheet({ ratingId, onDismiss }: HideRatingSheetProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useModerateRatingMutation({ hasInlineError: true });

  return (
    <ReasonSheet
      actionLabel={t("admin.ratings.hide")}
      hint={t("admin.ratings.reasonHint")}
      commonReasons={REPORT_REASONS_BY_TARGET_TYPE.rating.map((reason) =>
        t(`moderation.reason.${reason}`),
      )}
      mutation={mutation}
      onSubmit={(reason) =>
        mutation.mutate({ ratingId, hidden: true, reason }, { onSuccess: onDismiss })
      }
      onDismiss={onDismiss}
    />
  );
}
