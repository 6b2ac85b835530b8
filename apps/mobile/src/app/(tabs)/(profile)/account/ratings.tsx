import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ProtectedScreen } from "@/components/kit/layout/ProtectedScreen";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { OwnRatingList } from "@/components/profile/OwnRatingList";
import { useOwnRatingsQuery } from "@/hooks/account/use-own-ratings-query";

export default function OwnRatingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRatingsQuery();

  return (
    <ProtectedScreen title={t("profile.ratings.title")}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <OwnRatingList
            ratings={items}
            isComplete={query.dataUpdatedAt > 0}
            onRefresh={query.refetch}
          />
        )}
      </QueryBoundary>
    </ProtectedScreen>
  );
}
