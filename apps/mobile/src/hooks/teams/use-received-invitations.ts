import type { ReceivedInvitation, User } from "@decivino/validators";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { selectOperatedVenue } from "@/stores/operator-store";
import { updateSessionUser } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

const INVITATIONS_QUERY_KEY = [...ACCOUNT_KEY_PREFIX, "invitations"];

/** Refetches whenever its screen gains focus, because the user arrives from the e-mail. */
export function useReceivedInvitationsQuery(): UseQueryResult<ReceivedInvitation[]> {
  const { teams } = useAppRuntime().backendClient;
  return useQuery({
    queryKey: INVITATIONS_QUERY_KEY,
    staleTime: 0,
    subscribed: useIsFocused(),
    queryFn: async () => (await teams.listInvitations()).items,
  });
}

type InvitationAnswers = {
  acceptance: UseMutationResult<User, Error, void>;
  refusal: UseMutationResult<void, Error, void>;
};

export function useInvitationAnswers({ id, venueId }: ReceivedInvitation): InvitationAnswers {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  function removeCachedInvitation(): void {
    queryClient.setQueryData<ReceivedInvitation[]>(INVITATIONS_QUERY_KEY, (invitations) =>
      invitations?.filter((invitation) => invitation.id !== id),
    );
  }

  const acceptance = useMutation({
    mutationFn: () => backendClient.teams.acceptInvitation(id),
    onSuccess(user) {
      updateSessionUser(user);
      selectOperatedVenue(venueId);
      removeCachedInvitation();
      router.push(`/operator/${venueId}`);
    },
  });
  const refusal = useMutation({
    mutationFn: () => backendClient.teams.declineInvitation(id),
    onSuccess() {
      removeCachedInvitation();
      showToast(t("team.received.declined"));
    },
  });
  return { acceptance, refusal };
}
