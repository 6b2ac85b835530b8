import type { BackendClient } from "@decivino/common";
import type { List, SubscribedVenue, VenueSummary } from "@decivino/validators";
import {
  useMutation,
  useMutationState,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { PERSISTED_QUERIES } from "@/runtime/query-cache/persisted-queries";
import type { QueryResult } from "@/runtime/query-cache/query-result";
import { useLanguage } from "@/stores/preferences-store";

// The cache holds only what the backend has confirmed, and pending changes are applied on read.
// A failed change therefore rolls back by itself and never reaches storage.

export type VenueByListName = { favourites: VenueSummary; subscriptions: SubscribedVenue };
export type ListName = keyof VenueByListName;
type ListChange<Name extends ListName> = { venue: VenueByListName[Name]; isSaved: boolean };

function applyChange<Name extends ListName>(
  venues: VenueByListName[Name][],
  { venue, isSaved }: ListChange<Name>,
): VenueByListName[Name][] {
  const otherVenues = venues.filter(({ id }) => id !== venue.id);
  return isSaved ? [venue, ...otherVenues] : otherVenues;
}

function usePendingChanges<Name extends ListName>(
  listName: Name,
  venueId?: string,
): ListChange<Name>[] {
  return useMutationState({
    filters: {
      mutationKey: PERSISTED_QUERIES[listName].keyPrefix,
      status: "pending",
      predicate: ({ state }) =>
        venueId === undefined || (state.variables as ListChange<Name>).venue.id === venueId,
    },
    select: ({ state }) => state.variables as ListChange<Name>,
  });
}

export function createSavedVenuesQueryOptions<Name extends ListName>(
  backendClient: BackendClient,
  listName: Name,
): { queryKey: QueryKey; queryFn: () => Promise<List<VenueByListName[Name]>> } {
  const { listVenues }: BackendClient[ListName] = backendClient[listName];
  return {
    queryKey: PERSISTED_QUERIES[listName].keyPrefix,
    queryFn: () => listVenues() as Promise<List<VenueByListName[Name]>>,
  };
}

export function useConfirmedVenuesQuery<Name extends ListName, Data = List<VenueByListName[Name]>>(
  listName: Name,
  select?: (list: List<VenueByListName[Name]>) => Data,
): UseQueryResult<Data> {
  const { backendClient } = useAppRuntime();
  return useQuery({ ...createSavedVenuesQueryOptions(backendClient, listName), select });
}

/** Sorted by name, so that Undo returns a venue to its previous index. */
export function useSavedVenuesQuery<Name extends ListName>(
  listName: Name,
): QueryResult<VenueByListName[Name][]> {
  const collator = new Intl.Collator(useLanguage());
  const { data, error, refetch } = useConfirmedVenuesQuery(listName);
  const pendingChanges = usePendingChanges(listName);
  const venues =
    data &&
    pendingChanges
      .reduce(applyChange, [...data.items])
      .sort((left, right) => collator.compare(left.name, right.name));

  return { data: venues, error, refetch };
}

/** Renders the caller again only for a change to this venue. */
export function useIsVenueSaved(listName: ListName, venueId: string): boolean {
  const { data: isSaved = false } = useConfirmedVenuesQuery(listName, ({ items }) =>
    items.some(({ id }) => id === venueId),
  );
  return usePendingChanges(listName, venueId).at(-1)?.isSaved ?? isSaved;
}

export function useSavedVenueMutation<Name extends ListName>(
  listName: Name,
): UseMutationResult<void, Error, ListChange<Name>> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const namespace: ListName = listName;
  const { addVenue, removeVenue }: BackendClient[ListName] = backendClient[listName];
  const queryKey = PERSISTED_QUERIES[listName].keyPrefix;

  return useMutation({
    mutationKey: queryKey,
    // Quick successive taps must reach the backend in order.
    scope: { id: listName },
    meta: {
      hasOwnInvalidation: true,
      describeFailure: ({ venue, isSaved }: ListChange<ListName>) =>
        t(`${namespace}.${isSaved ? "additionFailed" : "removalFailed"}`, { name: venue.name }),
    },
    mutationFn: ({ venue, isSaved }) => (isSaved ? addVenue(venue.id) : removeVenue(venue.id)),
    async onSuccess(_result, change) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<List<VenueByListName[Name]>>(
        queryKey,
        (list) => list && { items: applyChange(list.items, change) },
      );
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
