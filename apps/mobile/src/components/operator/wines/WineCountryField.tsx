import { formatWineCountry, WINE_COUNTRIES } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SelectInput } from "@/components/operator/SelectInput";
import { useBoundField } from "@/hooks/use-bound-field";
import { useLanguage } from "@/stores/preferences-store";

export function WineCountryField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, setValue } = useBoundField<string | null>();
  const collator = new Intl.Collator(language);
  // An imported wine can have a country that is not among the usual ones.
  const countryChoices = [...new Set(WINE_COUNTRIES.concat(value ?? []))]
    .map((country) => ({ value: country, label: formatWineCountry(country, language) }))
    .sort((left, right) => collator.compare(left.label, right.label));

  return (
    <SelectInput
      label={t("operator.wineForm.country")}
      choices={[{ value: "", label: t("operator.wineForm.noCountry") }, ...countryChoices]}
      selectedValue={value ?? ""}
      onSelect={(country) => setValue(country || null)}
    />
  );
}
