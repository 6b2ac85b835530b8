import { formatDistance } from "@decivino/common";
import { useTranslation } from "react-i18next";
import { formatCenterName } from "@/lib/discovery/search-labels";
import { useLanguage } from "@/stores/preferences-store";
import { useSearchCenter } from "@/stores/search-store";

/** Returns a function that formats a distance from the search centre and names that centre. */
export function useDistanceLabel(): (distanceKm: number) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  const center = useSearchCenter();

  return (distanceKm) => {
    const distance = formatDistance(distanceKm, language);
    if (!center) return distance;
    const name = formatCenterName(center, language, t);
    const origin = center.kind === "capital" ? "place" : center.kind;
    return t(`discovery.distanceFrom.${origin}`, { distance, name });
  };
}
