import type { VenueSummary } from "@decivino/validators";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Section } from "@/components/kit/layout/Section";
import { RatingActionsButton } from "@/components/moderation/RatingActionsButton";
import { ReportSheet, type ReportSubject } from "@/components/moderation/ReportSheet";
import { OwnRatingCard } from "@/components/rating/OwnRatingCard";
import { RateVenueButton } from "@/components/rating/RateVenueButton";
import { RatingCard } from "@/components/rating/RatingCard";
import { VenueAveragesCard } from "@/components/rating/VenueAveragesCard";
import { useRatings } from "@/hooks/ratings/use-ratings";

const RECENT_COMMENT_COUNT = 3;

type VenueRatingsSectionProps = { venue: VenueSummary };

export function VenueRatingsSection({ venue }: VenueRatingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { ownRating, ratingsQuery } = useRatings("venue", venue.id);
  const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);

  return (
    <Section title={t("rating.title")} description={t("rating.verificationNote")}>
      <VenueAveragesCard venue={venue} />
      {ownRating && <OwnRatingCard rating={ownRating} onReport={setReportSubject} />}
      <RateVenueButton venueId={venue.id} mode="tonal" />
      {ratingsQuery.data
        ?.filter((rating) => "comment" in rating && rating.comment !== null)
        .slice(0, RECENT_COMMENT_COUNT)
        .map((rating) => (
          <RatingCard
            key={rating.id}
            rating={rating}
            action={<RatingActionsButton rating={rating} onReport={setReportSubject} />}
          />
        ))}
      {venue.ratingCount > 0 && (
        <ActionButton
          mode="outlined"
          label={t("rating.all", { total: venue.ratingCount })}
          onPress={() => router.push(`/venue/${venue.id}/ratings`)}
        />
      )}
      {reportSubject && <ReportSheet {...reportSubject} onDismiss={() => setReportSubject(null)} />}
    </Section>
  );
}
