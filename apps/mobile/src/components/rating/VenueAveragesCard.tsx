import { calculateOverallRating } from "@decivino/common";
import { MIN_VENUE_RATING_COUNT, type VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { AverageRating } from "./AverageRating";
import { CriterionBars } from "./CriterionBars";

type VenueAveragesCardProps = { venue: Pick<VenueSummary, "ratingAvg" | "ratingCount"> };

export function VenueAveragesCard({
  venue: { ratingAvg, ratingCount },
}: VenueAveragesCardProps): ReactElement {
  const { t } = useTranslation();

  return ratingAvg ? (
    <SurfaceCard>
      <AverageRating average={calculateOverallRating(ratingAvg)} ratingCount={ratingCount} />
      <CriterionBars averages={ratingAvg} />
    </SurfaceCard>
  ) : (
    <SurfaceCard isPadded={false}>
      <MenuRow
        icon="star-outline"
        title={t("vocabulary.notEnoughRatings")}
        description={t("rating.thresholdHint", {
          minimum: MIN_VENUE_RATING_COUNT,
          total: ratingCount,
        })}
      />
    </SurfaceCard>
  );
}
