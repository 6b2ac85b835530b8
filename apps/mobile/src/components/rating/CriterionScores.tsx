import { RATING_CRITERIA, type VenueRating } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Tag } from "@/components/kit/status/Tag";
import { SPACING } from "@/lib/theme";

const MAX_LOW_SCORE = 2;

type CriterionScoresProps = { rating: VenueRating };

export function CriterionScores({ rating }: CriterionScoresProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.scores}>
      {RATING_CRITERIA.map((criterion) => (
        <Tag
          key={criterion}
          tone={rating[criterion] <= MAX_LOW_SCORE ? "warning" : "neutral"}
          label={`${t(`vocabulary.criterion.${criterion}`)} ${rating[criterion]}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
