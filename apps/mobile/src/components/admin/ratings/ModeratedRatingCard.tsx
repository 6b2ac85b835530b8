import type { AdminRating } from "@decivino/validators";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { UserSummary } from "@/components/admin/UserSummary";
import { ActionMenu } from "@/components/kit/sheets/ActionMenu";
import { Notice } from "@/components/kit/status/Notice";
import { RatingCard } from "@/components/rating/RatingCard";
import { useModerateRatingMutation, useReplyRemoval } from "@/hooks/admin/use-rating-moderation";
import { useSuspensionAction } from "@/hooks/admin/use-suspension-action";
import { formatRatingTarget } from "@/lib/own-ratings";
import { SPACING } from "@/lib/theme";
import { useIsOffline } from "@/stores/connectivity-store";

type ModeratedRatingCardProps = { rating: AdminRating; onHide: () => void; children?: ReactNode };

export function ModeratedRatingCard({
  rating,
  onHide,
  children,
}: ModeratedRatingCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate: moderateRating } = useModerateRatingMutation();
  const requestReplyRemoval = useReplyRemoval();
  const createSuspensionAction = useSuspensionAction();
  const { id, author, hidden, hiddenReason, venueName } = rating;
  const authorName = rating.authorName ?? t("vocabulary.anonymousAuthor");
  const replyAuthor = rating.type === "venue" ? rating.replyAuthor : null;
  const hasReply = rating.type === "venue" && rating.operatorReply !== null;

  const menu = (
    <ActionMenu
      label={t("admin.moreActions", { name: authorName })}
      title={authorName}
      actions={[
        {
          icon: hidden ? "eye-outline" : "eye-off-outline",
          title: t(`admin.ratings.${hidden ? "restore" : "hide"}`),
          disabled: isOffline,
          onPress: hidden ? () => moderateRating({ ratingId: id, hidden: false }) : onHide,
        },
        hasReply && {
          icon: "message-off-outline",
          title: t("admin.replyRemoval.action"),
          disabled: isOffline,
          onPress: () => requestReplyRemoval(id),
        },
        createSuspensionAction(author, "author"),
        replyAuthor !== null && createSuspensionAction(replyAuthor, "replyAuthor"),
      ]}
    />
  );

  return (
    <RatingCard
      rating={rating}
      details={[rating.type === "wine" && formatRatingTarget(rating, t), venueName]}
      action={menu}
    >
      <View style={styles.users}>
        <UserSummary user={author} relation="author" />
        {replyAuthor && <UserSummary user={replyAuthor} relation="replyAuthor" />}
      </View>
      {hidden && (
        <Notice
          tone="accent"
          icon="eye-off-outline"
          message={t("admin.ratings.hiddenReason", { reason: hiddenReason ?? "" })}
        />
      )}
      {children}
    </RatingCard>
  );
}

const styles = StyleSheet.create({ users: { gap: SPACING.xs } });
