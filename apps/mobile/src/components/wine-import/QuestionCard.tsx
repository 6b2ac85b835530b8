import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { useColors } from "@/hooks/use-colors";
import { RADIUS } from "@/lib/theme";
import { formatDraftPrice, formatDraftTitle } from "@/lib/wine-import/labels";
import { findUnsizedPour } from "@/lib/wine-import/questions";
import { useLanguage } from "@/stores/preferences-store";
import { QuestionAnswers, type QuestionAnswersProps } from "./QuestionAnswers";
import { SourceText } from "./SourceText";

type QuestionCardProps = QuestionAnswersProps & { questionCount: number };

export function QuestionCard({ questionCount, ...answerProps }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const language = useLanguage();
  const { code, rows } = answerProps.question;
  const [row] = rows;
  const { storedWine } = row;
  const pour = findUnsizedPour(row) ?? row.pours[0];
  const text = t(`wineImport.question.${code}`, {
    name: formatDraftTitle(row, t),
    sheet: row.sheet ?? "",
    price: pour ? formatDraftPrice(pour, row, language) : "",
    wine: storedWine
      ? [formatDraftTitle(storedWine, t), storedWine.producer].filter(Boolean).join(", ")
      : "",
  });

  return (
    <SurfaceCard style={[styles.card, { borderColor: colors.primary }]}>
      <View aria-live="polite">
        <SecondaryText variant="labelSmall">
          {t("wineImport.review.questionCount", { number: questionCount })}
        </SecondaryText>
        <Text role="heading" variant="titleMedium">
          {text}
        </Text>
      </View>
      <SourceText row={row} style={styles.source} />
      {rows.length > 1 && (
        <SecondaryText variant="bodySmall">
          {t("wineImport.review.sharedAnswer", { count: rows.length })}
        </SecondaryText>
      )}
      <QuestionAnswers {...answerProps} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5 },
  source: { borderRadius: RADIUS.control },
});
