import type { Coordinates } from "@decivino/validators";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ActionButton";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { showToast } from "@/stores/toast-store";

type CurrentPositionButtonProps = { onLocate: (position: Coordinates) => void };

/** Ignores a position that arrives after the button has unmounted. */
export function CurrentPositionButton({ onLocate }: CurrentPositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { location } = useAppRuntime();
  const { mutate, isPending } = useMutation({
    meta: { hasOwnInvalidation: true },
    mutationFn: async () =>
      (await location.requestPermission()) === "granted" ? location.getPosition() : null,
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
