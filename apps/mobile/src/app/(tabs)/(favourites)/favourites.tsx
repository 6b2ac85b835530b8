import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FavouriteList } from "@/components/favourites/FavouriteList";
import { NoFavouritesMessage } from "@/components/favourites/NoFavouritesMessage";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Screen } from "@/components/kit/layout/Screen";
import { QueryBoundary } from "@/components/kit/status/QueryBoundary";
import { useSavedVenuesQuery } from "@/hooks/account/use-saved-venues";
import { useRefetchOnFocus } from "@/hooks/use-navigation-refetch";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import { useCurrentUser } from "@/stores/session-store";

export default function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useSavedVenuesQuery("favourites");
  useRefetchOnFocus(PERSISTED_QUERIES.favourites.keyPrefix);
  const [isEditing, setIsEditing] = useState(false);
  const hasFavourites = Boolean(query.data?.length);
  if (isEditing && !hasFavourites) setIsEditing(false);

  const editButton = (
    <ActionButton
      mode="text"
      label={t(isEditing ? "favourites.done" : "common.edit")}
      onPress={() => setIsEditing(!isEditing)}
    />
  );

  return (
    <Screen isTabRoot title={t("common.tabs.favourites")} actions={hasFavourites && editButton}>
      {user ? (
        <QueryBoundary query={query}>
          {(venues) => (
            <FavouriteList venues={venues} isEditing={isEditing} onRefresh={query.refetch} />
          )}
        </QueryBoundary>
      ) : (
        <NoFavouritesMessage />
      )}
    </Screen>
  );
}
