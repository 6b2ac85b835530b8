import type { VenueRating } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { CriterionScores } from "@/components/rating/CriterionScores";
import { RatingCard } from "@/components/rating/RatingCard";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { ReportRatingButton } from "./ReportRatingButton";

type FeedbackRatingCardProps = { rating: VenueRating; onReply: (rating: VenueRating) => void };

export function FeedbackRatingCard({ rating, onReply }: FeedbackRatingCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasReply = rating.operatorReply !== null;

  return (
    <RatingCard rating={rating} action={<ReportRatingButton ratingId={rating.id} />}>
      <CriterionScores rating={rating} />
      <ActionButton
        mode="text"
        icon={hasReply ? "pencil-outline" : "reply-outline"}
        label={t(hasReply ? "operator.reply.edit" : "operator.reply.add")}
        disabled={isOffline}
        onPress={() => onReply(rating)}
        style={styles.replyButton}
      />
    </RatingCard>
  );
}

const styles = StyleSheet.create({
  replyButton: { alignSelf: "flex-end", maxWidth: "100%", margin: -SPACING.sm },
});
