import type { RatingDetail } from "@decivino/validators";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ScrollViewProps } from "react-native";
import { MenuRow } from "@/components/kit/controls/MenuRow";
import { PagedList } from "@/components/kit/layout/PagedList";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { RatingActionsButton } from "@/components/moderation/RatingActionsButton";
import { ReportSheet, type ReportSubject } from "@/components/moderation/ReportSheet";
import { useRatings } from "@/hooks/ratings/use-ratings";
import { useRecordRefresh } from "@/hooks/use-record-refresh";
import { SPACING } from "@/lib/theme";
import { useCurrentUser } from "@/stores/session-store";
import { OwnRatingCard } from "./OwnRatingCard";
import { RatingCard } from "./RatingCard";

type RatingListProps = Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle"> & {
  type: RatingDetail["type"];
  targetId: string;
  /** Includes the ratings that the user has reported or whose author they have blocked. */
  ratingCount: number;
  /** The list's header. */
  children: ReactNode;
};

/** The paged ratings of a wine or a venue, with the user's own rating first. */
export function RatingList({
  type,
  targetId,
  ratingCount,
  children,
  ...scrollProps
}: RatingListProps): ReactElement {
  const { t } = useTranslation();
  const { ownRating, ratingsQuery } = useRatings(type, targetId);
  const pullToRefreshProps = useRecordRefresh(targetId);
  const [reportSubject, setReportSubject] = useState<ReportSubject | null>(null);
  const hasHiddenRatings = useCurrentUser() !== null && ratingCount > 0;

  return (
    <PagedList
      {...scrollProps}
      {...pullToRefreshProps}
      query={ratingsQuery}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {ownRating && <OwnRatingCard rating={ownRating} onReport={setReportSubject} />}
          {reportSubject && (
            <ReportSheet {...reportSubject} onDismiss={() => setReportSubject(null)} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <RatingCard
          rating={item}
          action={<RatingActionsButton rating={item} onReport={setReportSubject} />}
        />
      )}
      emptyMessage={
        ownRating ? (
          <View />
        ) : (
          <SurfaceCard isPadded={false}>
            <MenuRow
              icon={hasHiddenRatings ? "eye-off-outline" : "comment-text-outline"}
              title={t(hasHiddenRatings ? "rating.hiddenForUser" : "vocabulary.noRatings")}
              description={t(`rating.emptyHint.${hasHiddenRatings ? "hidden" : type}`)}
            />
          </SurfaceCard>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md, paddingBottom: SPACING.md } });
