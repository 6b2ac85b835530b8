import type { AdminUser, AdminVenue, AdminVenueQuery, VenueStatus } from "@decivino/validators";
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  type UseMutationResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { createPagedQueryOptions, type PagedQuery } from "@/lib/query-cache/paged-query";
import { updatePagedItems } from "@/lib/query-cache/update-paged-items";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import { getQueueKeyPrefix } from "./use-admin-queries";

const VENUES_KEY_PREFIX = getQueueKeyPrefix("venues");
const STATUS_MUTATION_KEY = ["venueStatus"];
const CONCURRENT_REQUEST_COUNT = 5;

type StatusChange = { venueIds: string[]; status: VenueStatus };

function applyStatusChange(venue: AdminVenue, { venueIds, status }: StatusChange): AdminVenue {
  return venueIds.includes(venue.id) ? { ...venue, status } : venue;
}

/** Shows status changes while they are still being sent, so that the next decision need not wait. */
export function useAdminVenuesQuery(
  filter: Omit<AdminVenueQuery, "cursor">,
): PagedQuery<AdminVenue> {
  const { admin } = useAppRuntime().backendClient;
  const pendingChanges = useMutationState({
    filters: { mutationKey: STATUS_MUTATION_KEY, status: "pending" },
    select: ({ state }) => state.variables as StatusChange,
  });

  return useInfiniteQuery({
    ...createPagedQueryOptions([...VENUES_KEY_PREFIX, filter], (cursor) =>
      admin.listVenues({ ...filter, cursor }),
    ),
    placeholderData: keepPreviousData,
    select: ({ pages }) =>
      pages
        .flatMap(({ items }) => items)
        .map((venue) => pendingChanges.reduce(applyStatusChange, venue))
        .filter(({ status }) => filter.status === undefined || status === filter.status),
  });
}

function useStatusMutation<Change extends StatusChange>(
  onChanged?: (change: Change) => void,
): UseMutationResult<void, Error, Change> {
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationKey: STATUS_MUTATION_KEY,
    // Two changes to one venue must reach the backend in order.
    scope: { id: "venueStatus" },
    async mutationFn({ venueIds, status }) {
      for (let index = 0; index < venueIds.length; index += CONCURRENT_REQUEST_COUNT) {
        const batch = venueIds.slice(index, index + CONCURRENT_REQUEST_COUNT);
        await Promise.all(batch.map((id) => backendClient.admin.setVenueStatus(id, status)));
      }
    },
    onSuccess(_result, change) {
      updatePagedItems<AdminVenue>(queryClient, VENUES_KEY_PREFIX, (venue) =>
        applyStatusChange(venue, change),
      );
      onChanged?.(change);
    },
    // The requests before the failed one have taken effect.
    onError: () => void queryClient.invalidateQueries(),
  });
}

type UndoableStatusChange = StatusChange & { previousStatus: VenueStatus; successMessage: string };

/** Returns a function that changes the status of venues and then offers Undo. */
export function useVenueStatusChange(): (change: UndoableStatusChange) => void {
  const { t } = useTranslation();
  const { mutate: undoChange } = useStatusMutation();

  return useStatusMutation<UndoableStatusChange>(({ venueIds, previousStatus, successMessage }) =>
    showToast(successMessage, {
      label: t("common.undo"),
      onPress: () => undoChange({ venueIds, status: previousStatus }),
    }),
  ).mutate;
}

type OperatorLink = { venue: AdminVenue; operator: AdminUser };

/** Returns a function that removes an operator from a venue after confirmation. */
export function useOperatorRemoval(): (link: OperatorLink) => void {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const { mutate } = useMutation({
    mutationFn: ({ venue, operator }: OperatorLink) =>
      backendClient.admin.removeOperator(venue.id, operator.id),
    onSuccess(_result, link) {
      updatePagedItems<AdminVenue>(queryClient, VENUES_KEY_PREFIX, (venue) =>
        venue.id === link.venue.id
          ? { ...venue, operators: venue.operators.filter(({ id }) => id !== link.operator.id) }
          : venue,
      );
      showToast(t("admin.operatorRemoval.done"));
    },
  });

  return (link) =>
    void requestConfirmation({
      title: t("admin.operatorRemoval.title"),
      message: t("admin.operatorRemoval.message", {
        email: link.operator.email,
        name: link.venue.name,
      }),
      confirmLabel: t("admin.remove"),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && mutate(link));
}
