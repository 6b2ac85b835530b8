import type {
  AdminVenue,
  AdminVenueQuery,
  VenueIdList,
  VenueStatus,
  VenueStatusChange,
} from "@decivino/validators";
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createPagedQueryOptions, type PagedQuery } from "@/runtime/query-cache/paged-query";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";
import { ADMIN_KEY_PREFIX, getQueueKeyPrefix } from "./use-admin-queries";

const VENUES_KEY_PREFIX = getQueueKeyPrefix("venues");
const UNCLAIMED_KEY_PREFIX = [...ADMIN_KEY_PREFIX, "unclaimedVenues"];
const STATUS_MUTATION_KEY = ["venueStatus"];

function applyStatusChange(venue: AdminVenue, { venueIds, status }: VenueStatusChange): AdminVenue {
  return venueIds.includes(venue.id) ? { ...venue, status } : venue;
}

function usePendingStatusChanges(): VenueStatusChange[] {
  return useMutationState({
    filters: { mutationKey: STATUS_MUTATION_KEY, status: "pending" },
    select: ({ state }) => state.variables as VenueStatusChange,
  });
}

/** Shows status changes while they are still being sent, so that the next decision need not wait. */
export function useAdminVenuesQuery(
  filter: Omit<AdminVenueQuery, "cursor">,
): PagedQuery<AdminVenue> {
  const { admin } = useAppRuntime().backendClient;
  const pendingChanges = usePendingStatusChanges();

  return useInfiniteQuery({
    ...createPagedQueryOptions([...VENUES_KEY_PREFIX, filter], (pageQuery) =>
      admin.listVenues({ ...filter, ...pageQuery }),
    ),
    placeholderData: keepPreviousData,
    select: ({ pages }) =>
      pages
        .flatMap(({ items }) => items)
        .map((venue) => pendingChanges.reduce(applyStatusChange, venue))
        .filter(({ status }) => filter.status === undefined || status === filter.status)
        .filter(({ status }) => filter.missing === undefined || status !== "hidden"),
  });
}

/** Returns the pending venues that match `searchText` and that no claim decides, loaded or not. */
export function useUnclaimedVenueIds(searchText: string): string[] {
  const { admin } = useAppRuntime().backendClient;
  const changedIds = new Set(usePendingStatusChanges().flatMap(({ venueIds }) => venueIds));
  const { data } = useQuery({
    queryKey: [...UNCLAIMED_KEY_PREFIX, searchText],
    queryFn: () => admin.listUnclaimedVenueIds({ q: searchText }),
  });
  return data?.venueIds.filter((id) => !changedIds.has(id)) ?? [];
}

function useStatusMutation<Change extends VenueStatusChange>(
  onChanged?: (appliedChange: Change) => void,
  meta?: { hasInlineError: boolean },
): UseMutationResult<VenueIdList, Error, Change> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    meta: { ...meta, describeFailure: () => t("admin.venues.changeFailed") },
    mutationKey: STATUS_MUTATION_KEY,
    // Two changes to one venue must reach the backend in order.
    scope: { id: "venueStatus" },
    mutationFn: ({ venueIds, status, previousStatus, reason }) =>
      backendClient.admin.changeVenueStatuses({ venueIds, status, previousStatus, reason }),
    onSuccess({ venueIds }, change) {
      const appliedChange = { ...change, venueIds };
      updatePagedItems<AdminVenue>(queryClient, VENUES_KEY_PREFIX, (venue) =>
        applyStatusChange(venue, appliedChange),
      );
      queryClient.setQueriesData<VenueIdList>(
        { queryKey: UNCLAIMED_KEY_PREFIX },
        (data) => data && { venueIds: data.venueIds.filter((id) => !venueIds.includes(id)) },
      );
      if (venueIds.length === 0) showToast(t("admin.venues.alreadyChanged"));
      else onChanged?.(appliedChange);
    },
  });
}

type UndoableStatusChange = VenueStatusChange & {
  getSuccessMessage: (venueCount: number) => string;
};

/** Returns a function that changes the status of venues and then offers Undo. */
export function useVenueStatusChange(): (change: UndoableStatusChange) => void {
  const { t } = useTranslation();
  const { mutate: undoChange } = useStatusMutation();

  return useStatusMutation<UndoableStatusChange>(
    ({ venueIds, status, previousStatus, reason, getSuccessMessage }) =>
      showToast(getSuccessMessage(venueIds.length), {
        label: t("common.undo"),
        onPress: () =>
          undoChange({ venueIds, status: previousStatus, previousStatus: status, reason }),
      }),
  ).mutate;
}

/** Returns a function that changes the status of one venue and says what guests now see. */
export function useVenueDecision(): (venue: AdminVenue, status: VenueStatus) => void {
  const { t } = useTranslation();
  const changeStatus = useVenueStatusChange();

  return (venue, status) => {
    const outcome = status === "approved" && venue.isPositionApproximate ? "awaitingPin" : status;
    changeStatus({
      venueIds: [venue.id],
      status,
      previousStatus: venue.status,
      // Undoing a restoration hides the venue for its earlier reason.
      reason: venue.hiddenReason ?? undefined,
      getSuccessMessage: () => t(`admin.venues.changed.${outcome}`, { name: venue.name }),
    });
  };
}

/** For a venue with operators. It offers no Undo, because they are told at once. */
export function useHideVenueMutation(
  venueName: string,
): UseMutationResult<VenueIdList, Error, VenueStatusChange> {
  const { t } = useTranslation();
  return useStatusMutation(() => showToast(t("admin.venues.changed.hidden", { name: venueName })), {
    hasInlineError: true,
  });
}
