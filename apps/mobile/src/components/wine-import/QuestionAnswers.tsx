import { formatVolume } from "@decivino/common";
import { CURRENCIES, WINE_COLOURS, type DraftRow, type QuestionCode } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { SPACING } from "@/lib/theme";
import { fillGlassSize, type SharedQuestion } from "@/lib/wine-import/questions";
import type { ReviewRow } from "@/lib/wine-import/review";
import { editDraftRows } from "@/stores/wine-import-store";
import { GlassSizeSheet } from "./GlassSizeSheet";

const USUAL_GLASS_SIZES_ML = [100, 125, 150, 175, 200];
/** The value that was read can be right as it is. */
const CONFIRMABLE_CODES: QuestionCode[] = [
  "detached_price",
  "uncertain_price",
  "unexpected_cell",
  "too_many_pours",
  "uncertain_name",
  "invalid_vintage",
];

type Answer = { label: string; onPress: () => void };

export type QuestionAnswersProps = {
  venueId: string;
  question: SharedQuestion;
  onEdit: (row: ReviewRow) => void;
  onLink: (row: ReviewRow) => void;
};

export function QuestionAnswers({
  venueId,
  question: { code, field, rows },
  onEdit,
  onLink,
}: QuestionAnswersProps): ReactElement {
  const { t } = useTranslation();
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const [row] = rows;

  function setGlassSize(glassMl: number): void {
    editDraftRows(venueId, rows, [], (item) => ({ pours: fillGlassSize(item, glassMl) }));
  }

  function createAnswer(label: string, values: Partial<DraftRow>, answeredField = field): Answer {
    return { label, onPress: () => editDraftRows(venueId, rows, [answeredField], () => values) };
  }

  function listAnswers(): Answer[] {
    const exclusion = createAnswer(
      t("wineImport.answer.exclude"),
      { isIncluded: false },
      "isIncluded",
    );
    switch (field) {
      case "isIncluded":
        return [createAnswer(t("wineImport.answer.include"), { isIncluded: true }), exclusion];
      case "wineId":
        return [
          code === "possible_match"
            ? createAnswer(t("wineImport.answer.sameWine"), { wineId: row.wineId })
            : { label: t("wineImport.answer.chooseWine"), onPress: () => onLink(row) },
          createAnswer(t("wineImport.link.newWine"), { wineId: null }),
        ];
      case "glassMl":
        return [
          ...USUAL_GLASS_SIZES_ML.filter(
            (size) => !row.pours.some(({ glassMl }) => glassMl === size),
          ).map((size) => ({
            label: formatVolume(size),
            onPress: () => setGlassSize(size),
          })),
          { label: t("wineImport.answer.otherSize"), onPress: () => setIsSizeSheetOpen(true) },
          exclusion,
        ];
      case "currency":
        return [...CURRENCIES.map((currency) => createAnswer(currency, { currency })), exclusion];
      case "colour":
        return [
          ...WINE_COLOURS.map((colour) =>
            createAnswer(t(`vocabulary.colour.${colour}`), { colour }),
          ),
          exclusion,
        ];
      default:
        return [
          ...(CONFIRMABLE_CODES.includes(code)
            ? [createAnswer(t("wineImport.answer.confirm"), {})]
            : []),
          { label: t("wineImport.answer.edit"), onPress: () => onEdit(row) },
          exclusion,
        ];
    }
  }

  return (
    <View style={styles.answers}>
      {listAnswers().map((answer, index, { length }) => (
        <ActionButton
          key={answer.label}
          mode={index < length - 1 ? "tonal" : "outlined"}
          style={styles.answer}
          {...answer}
        />
      ))}
      {isSizeSheetOpen && (
        <GlassSizeSheet onSubmit={setGlassSize} onDismiss={() => setIsSizeSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  answer: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.md },
});
