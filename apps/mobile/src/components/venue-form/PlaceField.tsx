import type { Place } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { FieldErrorText } from "@/components/kit/form/FieldErrorText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { BottomSheet } from "@/components/kit/sheets/BottomSheet";
import { useBoundField } from "@/hooks/use-bound-field";
import { formatPlaceRegion } from "@/lib/discovery/search-labels";
import type { SelectedPlace } from "@/lib/venue-form/venue-contact";
import { PlacePicker } from "./PlacePicker";

/** Searches in a sheet, because the keyboard would cover results shown below the field. */
export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, errorText } = useBoundField<SelectedPlace | Place | null>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A stored venue starts with its own position, which has no name.
  const namedPlace = value && "name" in value ? value : undefined;

  return (
    <>
      <SurfaceCard isPadded={false}>
        <MenuRow
          icon={namedPlace ? "map-marker-outline" : "magnify"}
          title={
            namedPlace?.name ?? t(value ? "claim.location.changePlace" : "claim.location.search")
          }
          description={namedPlace && formatPlaceRegion(namedPlace)}
          onPress={() => setIsSheetOpen(true)}
        />
      </SurfaceCard>
      <FieldErrorText text={errorText} />
      {isSheetOpen && (
        <BottomSheet title={t("claim.location.sheetTitle")} onDismiss={() => setIsSheetOpen(false)}>
          <PlacePicker
            onSelect={(place) => {
              setValue(place);
              setIsSheetOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
