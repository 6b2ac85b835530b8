import { useTranslation } from "react-i18next";
import { runMemberAction } from "@/runtime/member-action";
import { useIsOffline } from "@/stores/connectivity-store";
import { getActiveSession, useIsVenueOperator } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

type RatingAccess = {
  /** Why the user cannot rate now, or `undefined` if they can. */
  restrictionText: string | undefined;
  /** Signs a guest in, then calls `openForm` unless they operate the venue. */
  startRating: (openForm: () => void) => void;
};

/** Applies to the venue and to each of its wines. */
export function useRatingAccess(venueId: string): RatingAccess {
  const { t } = useTranslation();
  const isOperator = useIsVenueOperator(venueId);
  const offlineText = useIsOffline() ? t("rating.unavailableOffline") : undefined;

  return {
    restrictionText: isOperator ? t("errors.own_venue_rating") : offlineText,
    startRating: (openForm) =>
      runMemberAction(() => {
        if (getActiveSession()?.user.operatedVenueIds.includes(venueId))
          showToast(t("errors.own_venue_rating"));
        else openForm();
      }),
  };
}
