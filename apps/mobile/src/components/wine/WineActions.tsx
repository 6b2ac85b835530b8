import { formatWineTitle } from "@decivino/common";
import type { WineWithVenue } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { ScreenFooter } from "@/components/kit/layout/ScreenFooter";
import { RateButton } from "@/components/rating/RateButton";
import { WineRatingSheet } from "@/components/rating/WineRatingSheet";
import { useOwnRatingQuery } from "@/hooks/ratings/use-own-rating-query";
import { useShareActions } from "@/hooks/use-share-actions";

type WineActionsProps = { wine: WineWithVenue };

export function WineActions({ wine }: WineActionsProps): ReactElement {
  const { t } = useTranslation();
  const { shareWine } = useShareActions();
  const { data: ownRating } = useOwnRatingQuery("wine", wine.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <ScreenFooter>
      <RateButton
        venueId={wine.venueId}
        label={t(ownRating ? "rating.edit" : "rating.rateWine")}
        onOpenForm={() => setIsSheetOpen(true)}
      >
        <ActionButton
          mode="outlined"
          icon="share-variant-outline"
          label={t("wine.shareTip")}
          onPress={() => shareWine(wine)}
          style={styles.shareButton}
        />
      </RateButton>
      {isSheetOpen && (
        <WineRatingSheet
          wineId={wine.id}
          wineName={formatWineTitle(wine, t)}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ shareButton: { flexGrow: 1 } });
