import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccessGuard } from "@/components/AccessGuard";
import { OwnRatingList } from "@/components/profile/OwnRatingList";
import { Screen } from "@/components/Screen";

export default function OwnRatingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <AccessGuard minimumRole="member">
      <Screen title={t("profile.ratings.title")}>
        <OwnRatingList />
      </Screen>
    </AccessGuard>
  );
}
