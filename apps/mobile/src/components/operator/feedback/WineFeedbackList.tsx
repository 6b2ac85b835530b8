import { formatWineTitle } from "@decivino/common";
import type { OperatorWineRating, VenueFeedback } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PagedList } from "@/components/kit/layout/PagedList";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { EditableWineRow } from "@/components/operator/wines/EditableWineRow";
import { RatingCard } from "@/components/rating/RatingCard";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { SPACING } from "@/lib/theme";
import type { PagedQuery } from "@/runtime/query-cache/paged-query";
import { NoFeedbackMessage } from "./NoFeedbackMessage";
import { ReportRatingButton } from "./ReportRatingButton";

const RANKING_NAMES = ["bestWines", "worstWines"] as const;

type WineFeedbackListProps = {
  feedback: VenueFeedback;
  ratingsQuery: PagedQuery<OperatorWineRating>;
};

/** The best and the lowest rated wines, above every rating of the venue's wines. */
export function WineFeedbackList({ feedback, ratingsQuery }: WineFeedbackListProps): ReactElement {
  const { t } = useTranslation();

  const header = (
    <View style={styles.header}>
      {RANKING_NAMES.filter((name) => feedback[name].length > 0).map((name) => (
        <Section key={name} title={t(`operator.feedback.${name}`)}>
          <RowGroup>
            {feedback[name].map((wine) => (
              <EditableWineRow key={wine.id} wine={wine}>
                <RatingSummary average={wine.ratingAvg} ratingCount={wine.ratingCount} />
              </EditableWineRow>
            ))}
          </RowGroup>
        </Section>
      ))}
      {ratingsQuery.data?.length !== 0 && (
        <Section title={t("operator.feedback.recentWineRatings")} />
      )}
    </View>
  );

  return (
    <PagedList
      query={ratingsQuery}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <RatingCard
          rating={item}
          title={formatWineTitle(item.wineSummary, t)}
          details={[item.wineSummary.producer, item.authorName ?? t("vocabulary.anonymousAuthor")]}
          action={<ReportRatingButton ratingId={item.id} />}
        />
      )}
      emptyMessage={<NoFeedbackMessage />}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, paddingBottom: SPACING.md } });
