import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OwnRatingList } from "@/components/profile/OwnRatingList";
import { ProtectedScreen } from "@/components/ProtectedScreen";

export default function OwnRatingsScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <ProtectedScreen title={t("profile.ratings.title")}>
      <OwnRatingList />
    </ProtectedScreen>
  );
}
