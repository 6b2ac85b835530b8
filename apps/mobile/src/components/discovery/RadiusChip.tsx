import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { ChoiceSheet } from "@/components/kit/sheets/ChoiceSheet";
import { RADIUS_OPTIONS_KM } from "@/lib/discovery/search-area";
import { setSearchRadius, useSearchRadius } from "@/stores/search-store";

export function RadiusChip(): ReactElement {
  const { t } = useTranslation();
  const selectedRadiusKm = useSearchRadius();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("discovery.radius.title");
  const label = t("discovery.radius.value", { radiusKm: selectedRadiusKm });

  return (
    <>
      <ToggleChip
        role="button"
        label={label}
        accessibilityLabel={`${title}: ${label}`}
        isSelected={false}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          choices={RADIUS_OPTIONS_KM.map((radiusKm) => ({
            value: radiusKm,
            label: t("discovery.radius.value", { radiusKm }),
            description: t(`discovery.radius.description.${radiusKm}`),
          }))}
          selectedValue={selectedRadiusKm}
          onSelect={setSearchRadius}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
