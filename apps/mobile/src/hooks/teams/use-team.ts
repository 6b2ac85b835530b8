import type { CreateInvitationInput, Invitation, Team, User } from "@decivino/validators";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { OPERATOR_KEY_PREFIX } from "@/hooks/operator/use-operator-venue";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { updateSessionUser } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

export function useTeamQuery(venueId: string): UseQueryResult<Team> {
  const { teams } = useAppRuntime().backendClient;
  return useQuery({
    queryKey: [...OPERATOR_KEY_PREFIX, "team", venueId],
    // Invited people answer at any time.
    staleTime: 0,
    queryFn: () => teams.getTeam(venueId),
  });
}

/** The variable is the e-mail address. */
export function useSendInvitationMutation(
  venueId: string,
  meta?: { hasInlineError: boolean },
): UseMutationResult<Invitation, Error, CreateInvitationInput> {
  const { t } = useTranslation();
  const { teams } = useAppRuntime().backendClient;
  return useMutation({
    meta,
    mutationFn: (input) => teams.sendInvitation(venueId, input),
    onSuccess: ({ email }) => showToast(t("team.invite.done", { email })),
  });
}

export function useRevokeInvitationMutation(): UseMutationResult<void, Error, Invitation> {
  const { t } = useTranslation();
  const { teams } = useAppRuntime().backendClient;
  return useMutation({
    mutationFn: ({ venueId, id }) => teams.revokeInvitation(venueId, id),
    onSuccess: () => showToast(t("team.invitation.revoked")),
  });
}

/** The variable is the reason. */
export function useRemoveMemberMutation(
  venueId: string,
  userId: string,
): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { teams } = useAppRuntime().backendClient;
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (reason) => teams.removeMember(venueId, userId, { reason }),
    onSuccess: () => showToast(t("team.removal.done")),
  });
}

/** The variable is the venue's ID. */
export function useLeaveTeamMutation(): UseMutationResult<User, Error, string> {
  const { t } = useTranslation();
  const { teams } = useAppRuntime().backendClient;
  return useMutation({
    mutationFn: teams.leaveTeam,
    onSuccess(user) {
      router.dismissTo("/profile");
      updateSessionUser(user);
      showToast(t("team.leave.done"));
    },
  });
}
