import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { findWiderRadius } from "@/lib/discovery/search-area";
import { setSearchRadius, useSearchRadius } from "@/stores/search-store";

type WidenRadiusButtonProps = { nearestDistanceKm?: number };

/** Renders nothing when no wider radius would reach a venue. */
export function WidenRadiusButton({
  nearestDistanceKm,
}: WidenRadiusButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const radiusKm = findWiderRadius(useSearchRadius(), nearestDistanceKm);
  if (radiusKm === undefined) return null;

  return (
    <ActionButton
      mode="tonal"
      icon="map-marker-radius-outline"
      label={t("discovery.radius.widen", { radiusKm })}
      onPress={() => setSearchRadius(radiusKm)}
    />
  );
}
