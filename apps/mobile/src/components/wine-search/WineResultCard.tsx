import { calculatePricePer100Ml, formatDistance, formatMoney } from "@decivino/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { OpenStatusTag } from "@/components/venue/OpenStatusTag";
import { VenuePhoto } from "@/components/venue/VenuePhoto";
import { WineSummaryRow } from "@/components/wine/WineSummaryRow";
import type { NearbyWine } from "@/lib/discovery/nearby-wines";
import { getPlannedInstant } from "@/lib/discovery/open-filter";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { useOpenFilter } from "@/stores/search-store";

type WineResultCardProps = { wine: NearbyWine };

export function WineResultCard({ wine }: WineResultCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const statusInstant = getPlannedInstant(useOpenFilter(), wine.venue.timeZone);
  const price = formatMoney(calculatePricePer100Ml(wine), wine.currency, language);

  return (
    <SurfaceCard isPadded={false}>
      <WineSummaryRow wine={wine}>
        <Divider />
        <View style={styles.venue}>
          <VenuePhoto venue={wine.venue} style={styles.thumbnail} />
          <View style={styles.lines}>
            <Text variant="labelMedium" numberOfLines={2}>
              {wine.venue.name}
              <SecondaryText variant="bodySmall">
                {` · ${formatDistance(wine.distanceKm, language)}`}
              </SecondaryText>
            </Text>
            <View style={styles.status}>
              <OpenStatusTag schedule={wine.venue} instant={statusInstant} />
              <SecondaryText variant="bodySmall">
                {t("wineSearch.pricePer100Ml", { price })}
              </SecondaryText>
            </View>
          </View>
        </View>
      </WineSummaryRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  venue: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  thumbnail: { width: 44, height: 44, borderRadius: SPACING.sm },
  lines: { flex: 1, gap: SPACING.xs },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
});
