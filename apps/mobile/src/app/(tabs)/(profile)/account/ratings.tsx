import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { OwnRatingList } from "@/components/profile/OwnRatingList";

export default function OwnRatingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.ratings.title")}>
      <OwnRatingList />
    </ProtectedScreen>
  );
}
