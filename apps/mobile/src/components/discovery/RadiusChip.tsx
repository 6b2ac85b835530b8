import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SelectChip } from "@/components/kit/sheets/SelectChip";
import { RADIUS_OPTIONS_KM } from "@/lib/discovery/search-area";
import { setSearchRadius, useSearchRadius } from "@/stores/search-store";

export function RadiusChip(): ReactElement {
  const { t } = useTranslation();
  const selectedRadiusKm = useSearchRadius();

  return (
    <SelectChip
      title={t("discovery.radius.title")}
      icon="map-marker-radius-outline"
      choices={RADIUS_OPTIONS_KM.map((radiusKm) => ({
        value: radiusKm,
        label: t("discovery.radius.value", { radiusKm }),
        description: t(`discovery.radius.description.${radiusKm}`),
      }))}
      selectedValue={selectedRadiusKm}
      onSelect={setSearchRadius}
    />
  );
}
