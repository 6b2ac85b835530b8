import { RATING_CRITERIA, type VenueRating } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { RatingCard } from "@/components/rating/RatingCard";
import { Tag } from "@/components/Tag";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { ReportRatingButton } from "./ReportRatingButton";

const MAX_LOW_SCORE = 2;

type ReviewCardProps = { review: VenueRating; onReply: (review: VenueRating) => void };

export function ReviewCard({ review, onReply }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasReply = review.operatorReply !== null;

  return (
    <RatingCard rating={review} action={<ReportRatingButton ratingId={review.id} />}>
      <View style={styles.scores}>
        {RATING_CRITERIA.map((criterion) => (
          <Tag
            key={criterion}
            tone={review[criterion] <= MAX_LOW_SCORE ? "warning" : "neutral"}
            label={`${t(`vocabulary.criterion.${criterion}`)} ${review[criterion]}`}
          />
        ))}
      </View>
      <ActionButton
        mode="text"
        icon={hasReply ? "pencil-outline" : "reply-outline"}
        label={t(hasReply ? "operator.reply.edit" : "operator.reply.add")}
        disabled={isOffline}
        onPress={() => onReply(review)}
        style={styles.replyButton}
      />
    </RatingCard>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  replyButton: { alignSelf: "flex-end", margin: -SPACING.sm },
});
