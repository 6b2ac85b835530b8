import type { Place } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { FieldError } from "@/components/form/FieldError";
import { SearchField } from "@/components/SearchField";
import { useBoundField } from "@/hooks/use-bound-field";
import type { SelectedPlace } from "@/lib/venue-form/venue-contact";
import { PlaceResults } from "./PlaceResults";

export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const { setValue, errorText } = useBoundField<SelectedPlace | null>();
  const [{ text, isSelected }, setSearch] = useState({ text: "", isSelected: false });

  function selectPlace({ name, countryName, lat, lng, country }: Place): void {
    setValue({ lat, lng, country });
    setSearch({ text: `${name}, ${countryName}`, isSelected: true });
    Keyboard.dismiss();
  }

  return (
    <>
      <SearchField
        label={t("claim.location.search")}
        value={text}
        selectTextOnFocus
        onChangeText={(newText) => setSearch({ text: newText, isSelected: false })}
      />
      <FieldError text={errorText} />
      {!isSelected && text.trim() !== "" && <PlaceResults text={text} onSelect={selectPlace} />}
    </>
  );
}
