import type { BlockedUser } from "@decivino/validators";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { showToast } from "@/stores/toast-store";

const BLOCKS_QUERY_KEY = [...ACCOUNT_KEY_PREFIX, "blocks"];

export type RatingAuthor = Pick<BlockedUser, "userId" | "displayName">;

export function useBlockedUsersQuery(): UseQueryResult<BlockedUser[]> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: BLOCKS_QUERY_KEY,
    queryFn: async () => (await backendClient.blocks.listUsers()).items,
  });
}

export function useUnblockMutation(): UseMutationResult<void, Error, RatingAuthor> {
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
