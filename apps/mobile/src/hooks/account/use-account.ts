import type { UpdateUserInput, User } from "@decivino/validators";
import { useMutation, useQuery, type UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useRefetchOnFocus } from "@/hooks/use-navigation-refetch";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { useIsOffline } from "@/stores/connectivity-store";
import { useLanguage } from "@/stores/preferences-store";
import { getActiveSession, updateSessionUser, useActiveToken } from "@/stores/session-store";

const USER_QUERY_KEY = [...ACCOUNT_KEY_PREFIX, "user"];

export function useUpdateUserMutation(meta: {
  hasInlineError?: boolean;
  hasOwnInvalidation?: boolean;
}): UseMutationResult<User, Error, UpdateUserInput> {
  const { backendClient, queryClient } = useAppRuntime();
  return useMutation({
    meta,
    // Each response holds the whole user, so responses must arrive in order.
    scope: { id: "user" },
    mutationFn: backendClient.account.updateUser,
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: USER_QUERY_KEY });
      queryClient.setQueryData(USER_QUERY_KEY, user);
      updateSessionUser(user);
    },
  });
}

/** Keeps the stored user current, and saves the app's language to the account for e-mail and push. */
export function useAccountSync(): void {
  const { backendClient } = useAppRuntime();
  const sessionToken = useActiveToken();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { data: user } = useQuery({
    queryKey: USER_QUERY_KEY,
    queryFn: backendClient.account.getUser,
  });
  const { mutate: updateUser } = useUpdateUserMutation({
    hasInlineError: true,
    hasOwnInvalidation: true,
  });

  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);

  // `user` is not a dependency: two phones with different languages would overwrite each other.
  useEffect(() => {
    const accountLanguage = getActiveSession()?.user.language;
    if (sessionToken && !isOffline && accountLanguage !== language) updateUser({ language });
  }, [sessionToken, isOffline, language, updateUser]);
}

/** For a screen that depends on the role, which an administrator can change at any time. */
export function useRefreshUserOnFocus(): void {
  useRefetchOnFocus(USER_QUERY_KEY);
}
