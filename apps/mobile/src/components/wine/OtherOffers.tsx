import {
  calculateDistanceKm,
  formatDistance,
  formatMoney,
  formatVolume,
  listPours,
} from "@decivino/common";
import type { WineWithVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { PressableRow } from "@/components/kit/controls/PressableRow";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { useOtherOffersQuery } from "@/hooks/wines/use-other-offers-query";
import { useLanguage } from "@/stores/preferences-store";
import { VenueStatusLine } from "./VenueStatusLine";

type OtherOffersProps = { wine: WineWithVenue };

export function OtherOffers({ wine }: OtherOffersProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const { data: offers = [] } = useOtherOffersQuery(wine.id);
  if (offers.length === 0) return null;

  return (
    <Section title={t("wine.otherOffers.title")}>
      <RowGroup>
        {offers.map((offer) => {
          const pour = listPours(offer).find(({ glassMl }) => glassMl === wine.glassMl) ?? offer;
          const distance = formatDistance(calculateDistanceKm(wine.venue, offer.venue), language);
          const price = (
            <View style={!hasLargeText && styles.price}>
              <Text variant="titleSmall">
                {formatMoney(pour.priceMinor, offer.currency, language)}
              </Text>
              <SecondaryText variant="bodySmall">{formatVolume(pour.glassMl)}</SecondaryText>
            </View>
          );
          return (
            <PressableRow
              key={offer.id}
              trailing={!hasLargeText && price}
              onPress={() => router.push(`/wine/${offer.id}`)}
            >
              <Text variant="titleMedium">{offer.venue.name}</Text>
              <VenueStatusLine
                venue={offer.venue}
                label={t("wine.otherOffers.distance", { distance })}
              />
              {hasLargeText && price}
            </PressableRow>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ price: { alignItems: "flex-end" } });
