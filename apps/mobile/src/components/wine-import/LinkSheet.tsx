import { normalizeSearchText } from "@decivino/common";
import type { StoredWine } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList } from "@/components/kit/controls/RadioList";
import { SearchField } from "@/components/kit/controls/SearchField";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { formatDraftStyle, formatDraftTitle } from "@/lib/wine-import/labels";
import type { ReviewRow } from "@/lib/wine-import/review";
import { useLanguage } from "@/stores/preferences-store";
import { editDraftRows } from "@/stores/wine-import-store";

const NEW_WINE = "";
/** The search finds the others. */
const MAX_CHOICE_COUNT = 20;

type LinkSheetProps = {
  venueId: string;
  row: ReviewRow;
  rows: ReviewRow[];
  storedWines: StoredWine[];
  onDismiss: () => void;
};

/** Offers the wines that no other row updates, the most similar first. */
export function LinkSheet({
  venueId,
  row,
  rows,
  storedWines,
  onDismiss,
}: LinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState("");
  const linkedIds = new Set(
    rows
      .filter(({ isIncluded, sourceKey }) => isIncluded && sourceKey !== row.sourceKey)
      .map(({ wineId }) => wineId),
  );
  const rowWords = normalizeSearchText(`${row.name} ${row.producer}`).split(" ");
  const choices = storedWines
    .filter(({ id }) => !linkedIds.has(id))
    .map((wine) => {
      const label = formatDraftTitle(wine, t);
      const searchText = normalizeSearchText(`${label} ${wine.producer}`);
      const description = [wine.producer, formatDraftStyle(wine, language, t)]
        .filter(Boolean)
        .join(" · ");
      const similarity =
        wine.id === row.wineId
          ? Infinity
          : rowWords.filter((word) => searchText.includes(word)).length;
      return { value: wine.id, label, description, searchText, similarity };
    })
    .sort((left, right) => right.similarity - left.similarity);
  const normalizedQuery = normalizeSearchText(query);

  return (
    <BottomSheet title={t("wineImport.link.title")} onDismiss={onDismiss}>
      <SecondaryText>{t("wineImport.link.hint", { name: formatDraftTitle(row, t) })}</SecondaryText>
      {choices.length > MAX_CHOICE_COUNT && (
        <SearchField label={t("wineImport.link.search")} value={query} onChangeText={setQuery} />
      )}
      <RadioList
        label={t("wineImport.link.title")}
        choices={[
          { value: NEW_WINE, label: t("wineImport.link.newWine") },
          ...choices
            .filter(({ searchText }) => searchText.includes(normalizedQuery))
            .slice(0, MAX_CHOICE_COUNT),
        ]}
        selectedValue={row.wineId ?? NEW_WINE}
        onSelect={(wineId) => {
          editDraftRows(venueId, [row], ["wineId"], () => ({
            wineId: wineId === NEW_WINE ? null : wineId,
          }));
          onDismiss();
        }}
      />
    </BottomSheet>
  );
}
