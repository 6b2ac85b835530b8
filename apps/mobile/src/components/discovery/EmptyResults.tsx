import { isUnavailableError } from "@decivino/common";
import type { Coordinates } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Section } from "@/components/kit/layout/Section";
import type { NearbyVenueResults } from "@/hooks/discovery/use-nearby-venues";
import { useNearestVenues } from "@/hooks/discovery/use-nearest-venues";
import { formatFilterName } from "@/lib/discovery/search-labels";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { removeVenueFilters, useSearchRadius } from "@/stores/search-store";
import { CompactVenueRow } from "./CompactVenueRow";
import { GroupHeading } from "./GroupHeading";
import { WidenRadiusButton } from "./WidenRadiusButton";

type EmptyResultsProps = { center: Coordinates; results: NearbyVenueResults };
type EmptyReason = "filtered" | "noVenues" | "offline" | "failed";

function getEmptyReason({ blockingFilters, error }: NearbyVenueResults): EmptyReason {
  if (blockingFilters.length > 0) return "filtered";
  if (!error) return "noVenues";
  return isUnavailableError(error) ? "offline" : "failed";
}

export function EmptyResults({ center, results }: EmptyResultsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const radiusKm = useSearchRadius();
  const nearestVenues = useNearestVenues(center);
  const reason = getEmptyReason(results);
  const { blockingFilters } = results;
  const filterNames = blockingFilters
    .map((filter) => formatFilterName(filter, language, t))
    .join(" + ");

  return (
    <>
      <View style={styles.message}>
        <Section
          title={t(`discovery.empty.${reason}.title`, { radiusKm })}
          description={t(`discovery.empty.${reason}.message`, { radiusKm, filterNames })}
        >
          {reason === "noVenues" && (
            <WidenRadiusButton nearestDistanceKm={nearestVenues[0]?.distanceKm} />
          )}
          {reason === "filtered" && (
            <ActionButton
              mode="tonal"
              label={t("discovery.empty.filtered.action", { count: blockingFilters.length })}
              onPress={() => removeVenueFilters(blockingFilters)}
            />
          )}
          {(reason === "offline" || reason === "failed") && (
            <ActionButton
              mode="tonal"
              icon="refresh"
              label={t("common.retry")}
              onPress={() => void results.refetch()}
            />
          )}
        </Section>
      </View>
      {reason !== "filtered" && nearestVenues.length > 0 && (
        <View style={styles.nearestVenues}>
          <Divider />
          <GroupHeading title={t("discovery.empty.nearest")} />
          {nearestVenues.map(({ item, distanceKm }) => (
            <CompactVenueRow key={item.id} venue={item} distanceKm={distanceKm} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACING.lg, paddingTop: SPACING.sm },
  nearestVenues: { paddingBottom: SPACING.sm },
});
