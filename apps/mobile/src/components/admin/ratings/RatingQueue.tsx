import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueueList } from "@/components/admin/QueueList";
import { StatusMessage } from "@/components/StatusMessage";
import { useAdminRatingsQuery } from "@/hooks/admin/use-admin-queries";
import { HideRatingSheet } from "./HideRatingSheet";
import { ModeratedRatingCard } from "./ModeratedRatingCard";

export function RatingQueue(): ReactElement {
  const { t } = useTranslation();
  const ratingsQuery = useAdminRatingsQuery();
  const [ratingIdToHide, setRatingIdToHide] = useState<string | null>(null);

  return (
    <>
      <QueueList
        query={ratingsQuery}
        renderCard={(rating) => (
          <ModeratedRatingCard rating={rating} onHide={() => setRatingIdToHide(rating.id)} />
        )}
        emptyMessage={
          <StatusMessage
            icon="star-outline"
            title={t("admin.ratings.recent.empty")}
            message={t("admin.ratings.recent.emptyHint")}
          />
        }
      />
      {ratingIdToHide !== null && (
        <HideRatingSheet ratingId={ratingIdToHide} onDismiss={() => setRatingIdToHide(null)} />
      )}
    </>
  );
}
