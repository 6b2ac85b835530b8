import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ChipRow } from "@/components/kit/controls/ChipRow";
import { ToggleChip } from "@/components/kit/controls/ToggleChip";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { formatFilterName } from "@/lib/discovery/search-labels";
import { FEATURE_FILTERS } from "@/lib/discovery/venue-filters";
import { useLanguage } from "@/stores/preferences-store";
import { addFeatureFilter, removeVenueFilters, useSearchStore } from "@/stores/search-store";
import { FilterRow } from "./FilterRow";

type VenueFilterRowProps = { venueCount: number };

export function VenueFilterRow({ venueCount }: VenueFilterRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const activeFilters = useSearchStore((state) => state.featureFilters);

  return (
    <FilterRow
      activeFilters={activeFilters.map((filter) => ({
        label: formatFilterName(filter, language, t),
        onRemove: () => removeVenueFilters([filter]),
      }))}
      onClear={() => removeVenueFilters(activeFilters)}
      submitLabel={t("discovery.filters.showVenues", { count: venueCount })}
    >
      <ChipRow layout="wrap">
        {FEATURE_FILTERS.map((filter) => {
          const isActive = activeFilters.includes(filter);
          return (
            <ToggleChip
              key={filter}
              label={formatFilterName(filter, language, t)}
              isSelected={isActive}
              onPress={() => (isActive ? removeVenueFilters([filter]) : addFeatureFilter(filter))}
            />
          );
        })}
      </ChipRow>
      <SecondaryText variant="bodySmall">{t("discovery.filters.amenityHint")}</SecondaryText>
    </FilterRow>
  );
}
