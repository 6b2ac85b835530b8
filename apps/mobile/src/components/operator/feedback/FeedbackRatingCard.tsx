import { RATING_CRITERIA, type VenueRating } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Tag } from "@/components/kit/status/Tag";
import { RatingCard } from "@/components/rating/RatingCard";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";
import { ReportRatingButton } from "./ReportRatingButton";

const MAX_LOW_SCORE = 2;

type FeedbackRatingCardProps = { rating: VenueRating; onReply: (rating: VenueRating) => void };

export function FeedbackRatingCard({ rating, onReply }: FeedbackRatingCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasReply = rating.operatorReply !== null;

  return (
    <RatingCard rating={rating} action={<ReportRatingButton ratingId={rating.id} />}>
      <View style={styles.scores}>
        {RATING_CRITERIA.map((criterion) => (
          <Tag
            key={criterion}
            tone={rating[criterion] <= MAX_LOW_SCORE ? "warning" : "neutral"}
            label={`${t(`vocabulary.criterion.${criterion}`)} ${rating[criterion]}`}
          />
        ))}
      </View>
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
  scores: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  replyButton: { alignSelf: "flex-end", margin: -SPACING.sm },
});
