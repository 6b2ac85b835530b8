import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ActionButtonProps } from "@/components/kit/controls/ActionButton";
import { useOwnRatingQuery } from "@/hooks/ratings/use-own-rating-query";
import { RateButton } from "./RateButton";

type RateVenueButtonProps = Pick<ActionButtonProps, "mode"> & { venueId: string };

export function RateVenueButton({ venueId, mode }: RateVenueButtonProps): ReactElement {
  const { t } = useTranslation();
  const { data: ownRating } = useOwnRatingQuery("venue", venueId);

  return (
    <RateButton
      venueId={venueId}
      mode={mode}
      label={t(ownRating ? "rating.edit" : "rating.add")}
      onOpenForm={() => router.push(`/venue/${venueId}/rate`)}
    />
  );
}
