import type { RatingDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { RatingActionsButton } from "@/components/moderation/RatingActionsButton";
import type { ReportSubject } from "@/components/moderation/ReportSheet";
import { useRatingDeletion } from "@/hooks/ratings/use-rating-mutations";
import { runMemberAction } from "@/runtime/member-action";
import { RatingCard } from "./RatingCard";
import { RatingVisibilityNotice } from "./RatingVisibilityNotice";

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
      <RatingVisibilityNotice rating={rating} />
    </RatingCard>
  );
}
