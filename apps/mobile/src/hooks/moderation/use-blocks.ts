import type { BlockedUser, VenueRating, WineRating } from "@decivino/validators";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX, RATINGS_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { showToast } from "@/stores/toast-store";

const BLOCKS_QUERY_KEY = [...ACCOUNT_KEY_PREFIX, "blocks"];

type BlockMutation = UseMutationResult<void, Error, Pick<BlockedUser, "userId" | "displayName">>;

export function useBlockedUsersQuery(): UseQueryResult<BlockedUser[]> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: async () => (await backendClient.blocks.listUsers()).items,
  });
}

export function useUnblockMutation(): BlockMutation {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationFn: ({ userId }) => backendClient.blocks.unblockUser(userId),
    onSuccess(_result, { userId, displayName }) {
      queryClient.setQueryData<BlockedUser[]>(BLOCKS_QUERY_KEY, (users) =>
        users?.filter((user) => user.userId !== userId),
      );
      const name = displayName ?? t("vocabulary.anonymousAuthor");
      showToast(t("moderation.block.unblocked", { name }));
    },
  });
}

/** Removes the author's ratings from every cached list, and offers Undo. */
export function useBlockMutation(): BlockMutation {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const { mutate: unblockUser } = useUnblockMutation();

  return useMutation({
    mutationFn: ({ userId }) => backendClient.blocks.blockUser(userId),
    onSuccess(_result, author) {
      updatePagedItems<WineRating | VenueRating>(queryClient, RATINGS_KEY_PREFIX, (rating) =>
        rating.userId === author.userId ? null : rating,
      );
      const name = author.displayName ?? t("vocabulary.anonymousAuthor");
      showToast(t("moderation.block.blocked", { name }), {
        label: t("common.undo"),
        onPress: () => unblockUser(author),
      });
    },
  });
}
