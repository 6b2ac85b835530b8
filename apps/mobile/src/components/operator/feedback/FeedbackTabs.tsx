import type { VenueRating } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioChips } from "@/components/operator/RadioChips";
import { PagedList } from "@/components/PagedList";
import { QueryBoundary } from "@/components/QueryBoundary";
import { ScrollContent } from "@/components/ScrollContent";
import { useFeedbackQuery, useReviewsQuery } from "@/hooks/operator/use-feedback";
import { NoFeedbackMessage } from "./NoFeedbackMessage";
import { ReplySheet } from "./ReplySheet";
import { ReviewCard } from "./ReviewCard";
import { VenueFeedbackSummary } from "./VenueFeedbackSummary";
import { WineFeedbackSummary } from "./WineFeedbackSummary";

const TAB_NAMES = ["overview", "reviews", "wines"] as const;

type FeedbackTabsProps = { venueId: string };

export function FeedbackTabs({ venueId }: FeedbackTabsProps): ReactElement {
  const { t } = useTranslation();
  const feedbackQuery = useFeedbackQuery(venueId);
  const reviewsQuery = useReviewsQuery(venueId);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>("overview");
  const [selectedReview, setSelectedReview] = useState<VenueRating | null>(null);

  return (
    <>
      <RadioChips
        label={t("operator.feedback.title")}
        choices={TAB_NAMES.map((value) => ({ value, label: t(`operator.feedback.tabs.${value}`) }))}
        selectedValue={tabName}
        onSelect={setTabName}
      />
      {tabName === "reviews" ? (
        <PagedList
          query={reviewsQuery}
          renderItem={({ item }) => <ReviewCard review={item} onReply={setSelectedReview} />}
          emptyMessage={<NoFeedbackMessage />}
        />
      ) : (
        <QueryBoundary query={feedbackQuery}>
          {(feedback) => (
            <ScrollContent key={tabName}>
              {tabName === "overview" ? (
                <VenueFeedbackSummary
                  feedback={feedback}
                  onReply={setSelectedReview}
                  onShowAll={() => setTabName("reviews")}
                />
              ) : (
                <WineFeedbackSummary feedback={feedback} />
              )}
            </ScrollContent>
          )}
        </QueryBoundary>
      )}
      {selectedReview && (
        <ReplySheet review={selectedReview} onDismiss={() => setSelectedReview(null)} />
      )}
    </>
  );
}
