import type { VenueFeedback } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { EditableWineRow } from "@/components/operator/wines/EditableWineRow";
import { RatingCard } from "@/components/rating/RatingCard";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { NoFeedbackMessage } from "./NoFeedbackMessage";
import { ReportRatingButton } from "./ReportRatingButton";

const RANKING_NAMES = ["bestWines", "worstWines"] as const;

type WineFeedbackSummaryProps = { feedback: VenueFeedback };

export function WineFeedbackSummary({ feedback }: WineFeedbackSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (feedback.recentWineRatings.length === 0) return <NoFeedbackMessage />;

  return (
    <>
      {RANKING_NAMES.filter((name) => feedback[name].length > 0).map((name) => (
        <Section key={name} title={t(`operator.feedback.${name}`)}>
          <RowGroup>
            {feedback[name].map((wine) => (
              <EditableWineRow
                key={wine.id}
                wine={wine}
                trailing={<RatingSummary average={wine.ratingAvg} ratingCount={wine.ratingCount} />}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t("operator.feedback.recentWineRatings")}>
        {feedback.recentWineRatings.map((rating) => (
          <RatingCard
            key={rating.id}
            rating={rating}
            title={rating.wineName}
            subtitle={rating.authorName ?? t("vocabulary.anonymousAuthor")}
            action={<ReportRatingButton ratingId={rating.id} />}
          />
        ))}
      </Section>
    </>
  );
}
