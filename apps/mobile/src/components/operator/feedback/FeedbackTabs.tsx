import type { VenueRating } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioChips } from "@/components/kit/controls/RadioChips";
import { PagedList } from "@/components/kit/layout/PagedList";
import { ScrollContent } from "@/components/kit/layout/ScrollContent";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import {
  useFeedbackQuery,
  useOperatorRatingsQuery,
  useOperatorWineRatingsQuery,
} from "@/hooks/operator/use-feedback";
import { FeedbackRatingCard } from "./FeedbackRatingCard";
import { NoFeedbackMessage } from "./NoFeedbackMessage";
import { ReplySheet } from "./ReplySheet";
import { VenueFeedbackSummary } from "./VenueFeedbackSummary";
import { WineFeedbackList } from "./WineFeedbackList";

const TAB_NAMES = ["overview", "ratings", "wines"] as const;

type FeedbackTabsProps = { venueId: string };

export function FeedbackTabs({ venueId }: FeedbackTabsProps): ReactElement {
  const { t } = useTranslation();
  const feedbackQuery = useFeedbackQuery(venueId);
  const ratingsQuery = useOperatorRatingsQuery(venueId);
  const wineRatingsQuery = useOperatorWineRatingsQuery(venueId);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>("overview");
  const [selectedRating, setSelectedRating] = useState<VenueRating | null>(null);

  return (
    <>
      <RadioChips
        label={t("operator.feedback.title")}
        choices={TAB_NAMES.map((value) => ({ value, label: t(`operator.feedback.tabs.${value}`) }))}
        selectedValue={tabName}
        onSelect={setTabName}
      />
      {tabName === "ratings" ? (
        <PagedList
          query={ratingsQuery}
          renderItem={({ item }) => (
            <FeedbackRatingCard rating={item} onReply={setSelectedRating} />
          )}
          emptyMessage={<NoFeedbackMessage />}
        />
      ) : (
        <QueryBoundary query={feedbackQuery}>
          {(feedback) =>
            tabName === "overview" ? (
              <ScrollContent>
                <VenueFeedbackSummary
                  feedback={feedback}
                  onReply={setSelectedRating}
                  onShowAll={() => setTabName("ratings")}
                />
              </ScrollContent>
            ) : (
              <WineFeedbackList feedback={feedback} ratingsQuery={wineRatingsQuery} />
            )
          }
        </QueryBoundary>
      )}
      {selectedRating && (
        <ReplySheet rating={selectedRating} onDismiss={() => setSelectedRating(null)} />
      )}
    </>
  );
}
