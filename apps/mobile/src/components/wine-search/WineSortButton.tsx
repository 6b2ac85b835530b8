import { WINE_SORT_ORDERS, type WineSortOrder } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconAction } from "@/components/kit/controls/IconAction";
import { ChoiceSheet } from "@/components/kit/sheets/ChoiceSheet";

type WineSortButtonProps = { sort: WineSortOrder; onChange: (sort: WineSortOrder) => void };

export function WineSortButton({ sort, onChange }: WineSortButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("wineSearch.sortTitle");

  return (
    <>
      <IconAction
        icon="sort-variant"
        label={`${title}: ${t(`wineSearch.sort.${sort}`)}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          choices={WINE_SORT_ORDERS.map((order) => ({
            value: order,
            label: t(`wineSearch.sort.${order}`),
            description: t(`wineSearch.sortDescription.${order}`),
          }))}
          selectedValue={sort}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
