import {
  formatWineOrigin,
  formatWineStyle,
  formatWineTitle,
  listWineTraitLabels,
} from "@decivino/common";
import type { WineWithVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { DeferredContent } from "@/components/kit/layout/DeferredContent";
import { Section } from "@/components/kit/layout/Section";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { UserText } from "@/components/kit/primitives/UserText";
import { Tag } from "@/components/kit/status/Tag";
import { AverageRating } from "@/components/rating/AverageRating";
import { RatingSummary } from "@/components/rating/RatingSummary";
import { ReportRow } from "@/components/venue/ReportRow";
import { VenueLinkRow } from "@/components/venue/VenueLinkRow";
import { SPACING } from "@/lib/theme";
import { useLanguage } from "@/stores/preferences-store";
import { OtherOffers } from "./OtherOffers";
import { PourPrices } from "./PourPrices";

type WineInformationProps = { wine: WineWithVenue; cover: ReactNode };

/** Everything on Wine Detail above the ratings list. */
export function WineInformation({ wine, cover }: WineInformationProps): ReactElement {
  const { t } = useTranslation();
  const origin = formatWineOrigin(wine, useLanguage());

  return (
    <View style={styles.container}>
      {cover}
      <View style={styles.heading}>
        <Text role="heading" variant="headlineMedium" maxFontSizeMultiplier={1.5}>
          {formatWineTitle(wine, t)}
        </Text>
        {wine.producer !== "" && <SecondaryText variant="bodyLarge">{wine.producer}</SecondaryText>}
        {origin !== "" && <SecondaryText>{origin}</SecondaryText>}
        <View style={styles.tags}>
          <RatingSummary average={wine.ratingAvg} ratingCount={wine.ratingCount} />
          {[formatWineStyle(wine, t), ...listWineTraitLabels(wine, t)].map((label) => (
            <Tag key={label} label={label} />
          ))}
        </View>
      </View>
      <PourPrices wine={wine} />
      <UserText text={wine.description} />
      <DeferredContent>
        <RowGroup>
          <VenueLinkRow venue={wine.venue} />
          <MenuRow
            icon="glass-wine"
            title={t("vocabulary.wineCount", { count: wine.venue.activeWineCount })}
            onPress={() => router.push(`/venue/${wine.venue.id}/wines`)}
          />
          <ReportRow targetType="wine" targetId={wine.id} />
        </RowGroup>
        <OtherOffers wine={wine} />
        <Section title={t("rating.title")} description={t("rating.verificationNote")}>
          {wine.ratingAvg !== null && (
            <AverageRating average={wine.ratingAvg} ratingCount={wine.ratingCount} />
          )}
        </Section>
      </DeferredContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg },
  heading: { gap: SPACING.xs },
  tags: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
