import type { RatingDetail } from "@decivino/validators";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/kit/status/Notice";

type RatingVisibilityNoticeProps = { rating: RatingDetail };

/** Tells the author why other users do not see `rating`. */
export function RatingVisibilityNotice({
  rating: { hidden, hiddenReason: reason, isByOperator },
}: RatingVisibilityNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const message = reason
    ? t("profile.ratings.hiddenWithReason", { reason })
    : t("profile.ratings.hidden");

  if (hidden) return <Notice tone="warning" icon="eye-off-outline" message={message} />;
  return isByOperator ? <Notice icon="eye-off-outline" message={t("rating.byOperator")} /> : null;
}
