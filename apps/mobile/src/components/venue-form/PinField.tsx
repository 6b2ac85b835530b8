import type { Coordinates } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "@/components/kit/form/TextField";
import { useBoundField } from "@/hooks/use-bound-field";
import { createMapRegion } from "@/lib/map-region";
import {
  containsLink,
  formatCoordinates,
  parseCoordinates,
} from "@/lib/venue-form/coordinates-text";
import { CurrentPositionButton } from "./CurrentPositionButton";
import { PinMap } from "./PinMap";

const PLACE_RADIUS_KM = 1.5;
const PIN_RADIUS_KM = 0.3;

type PinFieldProps = { place: Coordinates };

/** The value is coordinates as text, which the map, the device's position or the keyboard sets. */
export function PinField({ place }: PinFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useBoundField<string>();
  const pin = parseCoordinates(value);
  const [camera, setCamera] = useState(() =>
    createMapRegion(place, value === formatCoordinates(place) ? PIN_RADIUS_KM : PLACE_RADIUS_KM),
  );

  function moveCamera(center: Coordinates | undefined): void {
    if (center) setCamera(createMapRegion(center, PIN_RADIUS_KM));
  }

  return (
    <>
      <PinMap
        camera={camera}
        pin={pin}
        onPress={(position) => setValue(formatCoordinates(position))}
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
        hint={
          pin && containsLink(value)
            ? t("claim.location.linkPosition", { coordinates: formatCoordinates(pin) })
            : t("claim.location.coordinatesHint")
        }
        autoCapitalize="none"
        autoCorrect={false}
        onChange={({ nativeEvent }) => moveCamera(parseCoordinates(nativeEvent.text))}
      />
    </>
  );
}
