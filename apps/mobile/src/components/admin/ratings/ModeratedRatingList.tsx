import { useState, type ReactElement } from "react";
import { QueueList } from "@/components/admin/QueueList";
import { useAdminRatingsQuery } from "@/hooks/admin/use-admin-queries";
import { HideRatingSheet } from "./HideRatingSheet";
import { ModeratedRatingCard } from "./ModeratedRatingCard";

type ModeratedRatingListProps = { isHiddenOnly: boolean; emptyMessage: ReactElement };

export function ModeratedRatingList({
  isHiddenOnly,
  emptyMessage,
}: ModeratedRatingListProps): ReactElement {
  const ratingsQuery = useAdminRatingsQuery(isHiddenOnly ? { hidden: true } : {});
  const [ratingIdToHide, setRatingIdToHide] = useState<string | null>(null);

  return (
    <>
      <QueueList
        query={ratingsQuery}
        renderCard={(rating) => (
          <ModeratedRatingCard rating={rating} onHide={() => setRatingIdToHide(rating.id)} />
        )}
        emptyMessage={emptyMessage}
      />
      {ratingIdToHide !== null && (
        <HideRatingSheet ratingId={ratingIdToHide} onDismiss={() => setRatingIdToHide(null)} />
      )}
    </>
  );
}
