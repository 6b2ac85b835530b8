import type { VenueSummary } from "@decivino/validators";
import type { ReactElement } from "react";
import { CardList } from "@/components/kit/layout/CardList";
import { useVenueRemoval } from "@/hooks/account/use-venue-removal";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { FavouriteRow } from "./FavouriteRow";
import { NoFavouritesMessage } from "./NoFavouritesMessage";

type FavouriteListProps = {
  venues: VenueSummary[];
  isEditing: boolean;
  onRefresh: () => Promise<unknown>;
};

export function FavouriteList({ venues, isEditing, onRefresh }: FavouriteListProps): ReactElement {
  const removeVenue = useVenueRemoval("favourites");
  const pullToRefreshProps = usePullToRefresh(onRefresh);
  if (venues.length === 0) return <NoFavouritesMessage />;

  return (
    <CardList
      data={venues}
      renderItem={({ item }) => (
        <FavouriteRow venue={item} isEditing={isEditing} onRemove={removeVenue} />
      )}
      {...pullToRefreshProps}
    />
  );
}
