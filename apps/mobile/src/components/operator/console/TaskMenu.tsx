import { calculateOverallRating, formatRating, getOpenStatusLabel } from "@decivino/common";
import type { OperatorVenue } from "@decivino/validators";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { RowGroup } from "@/components/kit/primitives/RowGroup";
import { Tag } from "@/components/kit/status/Tag";
import { useVenueReportsQuery } from "@/hooks/operator/use-reports";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { useHasLargeText } from "@/hooks/use-has-large-text";
import { isEventUpcoming } from "@/lib/operator/event-form";
import { useLanguage } from "@/stores/preferences-store";

type TaskMenuProps = { venue: OperatorVenue };

/** The console's screens, most used first, each with its current state. */
export function TaskMenu({ venue }: TaskMenuProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const hasLargeText = useHasLargeText();
  const now = useCurrentMinute();
  const reportCount = useVenueReportsQuery(venue.id).data?.length;
  const nextEvent = venue.events.find((event) => isEventUpcoming(event, now));
  const { messageKey, day, time } = getOpenStatusLabel(venue, now, language);
  const ratingCountText = t("vocabulary.ratingCount", { count: venue.ratingCount });

  return (
    <RowGroup>
      <MenuRow
        icon="glass-wine"
        title={t("operator.wines.title")}
        description={t("vocabulary.wineCount", { count: venue.activeWineCount })}
        onPress={() => router.push(`/operator/${venue.id}/wines`)}
      />
      <MenuRow
        icon="calendar-outline"
        title={t("operator.events.title")}
        description={
          nextEvent
            ? t("operator.events.next", { title: nextEvent.title })
            : t("operator.events.empty.title")
        }
        onPress={() => router.push(`/operator/${venue.id}/events`)}
      />
      <MenuRow
        icon="flag-outline"
        title={t("operator.reports.title")}
        description={t(`operator.reports.${reportCount === 0 ? "empty.title" : "summary"}`)}
        trailing={
          reportCount ? (
            <Tag
              tone="warning"
              label={
                hasLargeText
                  ? String(reportCount)
                  : t("operator.reports.openCount", { reportCount })
              }
            />
          ) : undefined
        }
        onPress={() => router.push(`/operator/${venue.id}/reports`)}
      />
      <MenuRow
        icon="star-outline"
        title={t("operator.feedback.title")}
        description={
          venue.ratingAvg
            ? `${formatRating(calculateOverallRating(venue.ratingAvg), language)} · ${ratingCountText}`
            : ratingCountText
        }
        onPress={() => router.push(`/operator/${venue.id}/feedback`)}
      />
      <MenuRow
        icon="clock-outline"
        title={t("operator.hours.title")}
        description={t(`vocabulary.openStatus.${messageKey}`, { day, time })}
        onPress={() => router.push(`/operator/${venue.id}/hours`)}
      />
      <MenuRow
        icon="storefront-outline"
        title={t("operator.profile.title")}
        description={t("operator.profile.summary")}
        onPress={() => router.push(`/operator/${venue.id}/profile`)}
      />
      <MenuRow
        icon="account-multiple-outline"
        title={t("team.title")}
        description={t("team.summary")}
        onPress={() => router.push(`/operator/${venue.id}/team`)}
      />
    </RowGroup>
  );
}
