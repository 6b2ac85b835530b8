import type { RatingDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { Notice } from "@/components/kit/status/Notice";
import { Tag } from "@/components/kit/status/Tag";
import { RatingActionsButton } from "@/components/moderation/RatingActionsButton";
import type { ReportSubject } from "@/components/moderation/ReportSheet";
import { useRatingDeletion } from "@/hooks/ratings/use-rating-mutations";
import { runMemberAction } from "@/runtime/member-action";
import { RatingCard } from "./RatingCard";

type OwnRatingCardProps = { rating: RatingDetail; onReport: (subject: ReportSubject) => void };

export function OwnRatingCard({ rating, onReport }: OwnRatingCardProps): ReactElement {
  const { t } = useTranslation();
  const { requestDeletion, isPending } = useRatingDeletion(rating);

  return (
    <RatingCard
      rating={rating}
      title={t("rating.ownRating")}
      action={
        <>
          <IconAction
            icon="trash-can-outline"
            label={t("rating.delete")}
            disabled={isPending}
            onPress={() => runMemberAction(requestDeletion)}
          />
          <RatingActionsButton rating={rating} onReport={onReport} />
        </>
      }
    >
      {rating.hidden && <Tag tone="warning" icon="eye-off-outline" label={t("rating.hidden")} />}
      {rating.isByOperator && <Notice icon="eye-off-outline" message={t("rating.byOperator")} />}
    </RatingCard>
  );
}
