import { formatWineCountry, WINE_COUNTRIES } from "@decivino/common";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RadioList } from "@/components/kit/controls/RadioList";
import { InputRow } from "@/components/kit/form/InputRow";
import { PickerButton } from "@/components/kit/form/PickerButton";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { useBoundField } from "@/hooks/use-bound-field";
import { useLanguage } from "@/stores/preferences-store";

export function WineCountryField(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { value, setValue } = useBoundField<string | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t("operator.wineForm.country");
  const formatCountry = (country: string | null): string =>
    country ? formatWineCountry(country, language) : t("operator.wineForm.noCountry");

  return (
    <>
      <InputRow>
        <PickerButton
          label={label}
          valueText={formatCountry(value)}
          onPress={() => setIsSheetOpen(true)}
        />
      </InputRow>
      {isSheetOpen && (
        <BottomSheet title={label} onDismiss={() => setIsSheetOpen(false)}>
          <RadioList
            label={label}
            choices={["", ...WINE_COUNTRIES].map((code) => ({
              value: code,
              label: formatCountry(code),
            }))}
            selectedValue={value ?? ""}
            onSelect={(country) => {
              setIsSheetOpen(false);
              setValue(country || null);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
