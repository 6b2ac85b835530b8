import type { VenueRating, WineRating } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionMenu } from "@/components/kit/sheets/ActionMenu";
import type { MenuAction } from "@/lib/menu-action";
import { runMemberAction } from "@/runtime/member-action";
import { useCurrentUser } from "@/stores/session-store";
import type { ReportSubject } from "./ReportSheet";

type RatingActionsButtonProps = {
  rating: WineRating | VenueRating;
  /** Opens a `ReportSheet` outside the card, which a refetch can remove while the sheet is needed. */
  onReport: (subject: ReportSubject) => void;
};

/** Reports a rating or its reply, or blocks its author. Offers nothing against the user's own content. */
export function RatingActionsButton({
  rating,
  onReport,
}: RatingActionsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { id: targetId, userId, authorName } = rating;
  const canReportRating = userId !== user?.id;
  const canReportReply =
    "operatorReply" in rating &&
    rating.operatorReply !== null &&
    !user?.operatedVenueIds.includes(rating.venueId);
  if (!canReportRating && !canReportReply) return null;

  function openSheet(targetType: "rating" | "reply", initialAction: "report" | "block"): void {
    const author = targetType === "rating" ? { userId, displayName: authorName } : undefined;
    runMemberAction(() => onReport({ targetType, targetId, author, initialAction }));
  }

  const createReportAction = (targetType: "rating" | "reply"): MenuAction => ({
    icon: targetType === "rating" ? "flag-outline" : "message-alert-outline",
    title: t(`moderation.report.title.${targetType}`),
    onPress: () => openSheet(targetType, "report"),
  });

  return (
    <ActionMenu
      label={t("moderation.openActions", { name: authorName ?? t("vocabulary.anonymousAuthor") })}
      title={t("moderation.actionsTitle")}
      actions={[
        canReportRating && createReportAction("rating"),
        canReportReply && createReportAction("reply"),
        canReportRating && {
          icon: "account-cancel-outline",
          title: t("moderation.block.action"),
          description: t("moderation.block.hint"),
          isDestructive: true,
          onPress: () => openSheet("rating", "block"),
        },
      ]}
    />
  );
}
