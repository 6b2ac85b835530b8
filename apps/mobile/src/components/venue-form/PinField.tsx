import type { Coordinates } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/kit/form/TextField";
import { useBoundField } from "@/hooks/use-bound-field";
import { createMapRegion } from "@/lib/map-region";
import { formatCoordinates, parseCoordinates } from "@/lib/venue-form/coordinates-text";
import { CurrentPositionButton } from "./CurrentPositionButton";
import { PinMap } from "./PinMap";

const PLACE_RADIUS_KM = 1.5;
const PIN_RADIUS_KM = 0.3;

type PinFieldProps = { place: Coordinates };

/** The value is coordinates as text, which the map, the device's position or the keyboard sets. */
export function PinField({ place }: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useBoundField<string>();
  const [camera, setCamera] = useState(() =>
    createMapRegion(place, value === formatCoordinates(place) ? PIN_RADIUS_KM : PLACE_RADIUS_KM),
  );

  function moveCamera(pin: Coordinates | undefined): void {
    if (pin) setCamera(createMapRegion(pin, PIN_RADIUS_KM));
  }

  return (
    <>
      <PinMap
        camera={camera}
        pin={parseCoordinates(value)}
        onPress={(pin) => setValue(formatCoordinates(pin))}
      />
      {/* The key stops a slow position fix from replacing a pin that was set meanwhile. */}
      <CurrentPositionButton
        key={value}
        onLocate={(position) => {
          setValue(formatCoordinates(position));
          moveCamera(position);
        }}
      />
      <TextField
        label={t("claim.location.coordinates")}
        hint={t("claim.location.coordinatesHint")}
        autoCorrect={false}
        onChange={({ nativeEvent }) => moveCamera(parseCoordinates(nativeEvent.text))}
      />
    </>
  );
}
