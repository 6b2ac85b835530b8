import { calculateOverallRating } from "@decivino/common";
import { LIMITS, type VenueRating, type WineRating } from "@decivino/validators";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuoteBlock } from "@/components/kit/primitives/QuoteBlock";
import { SecondaryText } from "@/components/kit/primitives/SecondaryText";
import { SurfaceCard } from "@/components/kit/primitives/SurfaceCard";
import { UserText } from "@/components/kit/primitives/UserText";
import { SPACING } from "@/lib/theme";
import { formatTimestampDate } from "@/lib/time/device-time";
import { useLanguage } from "@/stores/preferences-store";
import { Stars } from "./Stars";

type RatingCardProps = {
  rating: WineRating | VenueRating;
  /** The rated wine or venue, shown in place of the author's name. */
  title?: string;
  icon?: ReactNode;
  /** Lines under the title; empty ones are omitted. */
  details?: (string | false | undefined)[];
  /** An `IconAction` beside the title. */
  action?: ReactNode;
  children?: ReactNode;
};

export function RatingCard({
  rating,
  title,
  icon,
  details = [],
  action,
  children,
}: RatingCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const date = formatTimestampDate(rating.updatedAt, language);
  const isReplyOutdated = "isReplyOutdated" in rating && rating.isReplyOutdated;
  const { stars, text, reply } =
    "stars" in rating
      ? { stars: rating.stars, text: rating.note, reply: null }
      : {
          stars: calculateOverallRating(rating),
          text: rating.comment,
          reply: rating.operatorReply,
        };

  return (
    <SurfaceCard>
      <View style={styles.header}>
        {icon}
        <View style={styles.titles}>
          <Text variant={title === undefined ? "titleSmall" : "titleMedium"}>
            {title ?? rating.authorName ?? t("vocabulary.anonymousAuthor")}
          </Text>
          {details.filter(Boolean).map((detail, index) => (
            <SecondaryText key={index} variant="bodySmall">
              {detail}
            </SecondaryText>
          ))}
          <View style={styles.metadata}>
            <Stars rating={stars} />
            <SecondaryText variant="bodySmall">
              {rating.updatedAt === rating.createdAt ? date : t("rating.edited", { date })}
            </SecondaryText>
          </View>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {text !== null && (
        <UserText variant="bodyMedium" text={text} maxLength={LIMITS.commentLength} />
      )}
      {reply !== null && (
        <QuoteBlock
          caption={t(isReplyOutdated ? "rating.outdatedReply" : "vocabulary.operatorReply")}
          text={reply}
        />
      )}
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  metadata: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  action: {
    flexDirection: "row",
    alignItems: "flex-start",
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
  },
});
