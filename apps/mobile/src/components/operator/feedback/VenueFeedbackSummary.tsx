import { MIN_VENUE_RATING_COUNT, type VenueFeedback, type VenueRating } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Section } from "@/components/kit/layout/Section";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { Notice } from "@/components/kit/status/Notice";
import { VenueAveragesCard } from "@/components/rating/VenueAveragesCard";
import { FeedbackRatingCard } from "./FeedbackRatingCard";
import { NoFeedbackMessage } from "./NoFeedbackMessage";
import { StarDistribution } from "./StarDistribution";
import { TrendChart } from "./TrendChart";

const RECENT_COMMENT_COUNT = 3;

type VenueFeedbackSummaryProps = {
  feedback: VenueFeedback;
  onReply: (rating: VenueRating) => void;
  onShowAll: () => void;
};

export function VenueFeedbackSummary({
  feedback: { ratingAvg, ratingCount, starDistribution, monthlyTrend, recentVenueRatings },
  onReply,
  onShowAll,
}: VenueFeedbackSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (!ratingAvg) return <NoFeedbackMessage />;
  const commentedRatings = recentVenueRatings.filter(({ comment }) => comment !== null);

  return (
    <>
      {ratingCount < MIN_VENUE_RATING_COUNT && (
        <Notice message={t("operator.feedback.threshold", { minimum: MIN_VENUE_RATING_COUNT })} />
      )}
      <VenueAveragesCard venue={{ ratingAvg, ratingCount }} />
      <Section title={t("operator.feedback.distribution")}>
        <SurfaceCard>
          <StarDistribution counts={starDistribution} />
        </SurfaceCard>
      </Section>
      <Section title={t("operator.feedback.trend")} description={t("operator.feedback.trendHint")}>
        <SurfaceCard>
          <TrendChart months={monthlyTrend} />
        </SurfaceCard>
      </Section>
      {commentedRatings.length > 0 && (
        <Section title={t("operator.feedback.recentComments")}>
          {commentedRatings.slice(0, RECENT_COMMENT_COUNT).map((rating) => (
            <FeedbackRatingCard key={rating.id} rating={rating} onReply={onReply} />
          ))}
        </Section>
      )}
      <ActionButton
        mode="outlined"
        label={t("operator.feedback.allRatings", { ratingCount })}
        onPress={onShowAll}
      />
    </>
  );
}
