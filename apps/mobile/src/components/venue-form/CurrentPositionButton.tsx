import type { Coordinates } from "@decivino/validators";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import type { LocationService } from "@/device/device-services";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { applyTimeout } from "@/lib/promise-timeout";
import { showToast } from "@/stores/toast-store";

const POSITION_TIMEOUT_MS = 15_000;

async function requestPosition(location: LocationService): Promise<Coordinates | null> {
  if ((await location.requestPermission()) !== "granted") return null;
  return applyTimeout(location.getPosition(), POSITION_TIMEOUT_MS);
}

type CurrentPositionButtonProps = { onLocate: (position: Coordinates) => void };

/** Ignores a position that arrives after the button has unmounted. */
export function CurrentPositionButton({ onLocate }: CurrentPositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useAppRuntime();
  const { mutate, isPending } = useMutation({
    meta: { hasOwnInvalidation: true },
    mutationFn: () => requestPosition(location),
  });

  function applyPosition(position: Coordinates | null): void {
    if (position) onLocate(position);
    else showToast(t("claim.location.positionUnavailable"));
  }

  return (
    <ActionButton
      mode="outlined"
      icon="crosshairs-gps"
      label={t("claim.location.usePosition")}
      isPending={isPending}
      onPress={() => mutate(undefined, { onSuccess: applyPosition })}
    />
  );
}
