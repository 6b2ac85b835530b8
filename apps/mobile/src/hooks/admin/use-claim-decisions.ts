import { hasErrorCode } from "@decivino/common";
import type { AdminClaim, Claim, RejectClaimInput, SimilarVenue } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { updatePagedItems } from "@/runtime/query-cache/update-paged-items";
import { requestConfirmation } from "@/stores/confirmation-store";
import { showToast } from "@/stores/toast-store";
import { getQueueKeyPrefix } from "./use-admin-queries";

type DecisionMutation<Input> = UseMutationResult<Claim | null, Error, Input & { claimId: string }>;

/** The result is `null` when the claim was already decided. It leaves the queue in either case. */
function useDecisionMutation<Input>(
  sendDecision: (input: Input & { claimId: string }) => Promise<Claim>,
  meta?: { hasInlineError: boolean },
): DecisionMutation<Input> {
  const { t } = useTranslation();
  const { queryClient } = useAppRuntime();

  return useMutation({
    meta,
    mutationFn: (input) =>
      sendDecision(input).catch((error: unknown) => {
        if (hasErrorCode(error, "claim_already_decided")) return null;
        throw error;
      }),
    onSuccess(decidedClaim, { claimId }) {
      updatePagedItems<AdminClaim>(queryClient, getQueueKeyPrefix("claims"), (claim) =>
        claim.id === claimId ? null : claim,
      );
      const outcome = decidedClaim?.status === "approved" ? "approved" : "rejected";
      showToast(
        decidedClaim
          ? t(`admin.claims.${outcome}`, { name: decidedClaim.venueName })
          : t("admin.claims.alreadyDecided"),
      );
    },
  });
}

/** Returns a function that turns the request into a claim on a similar venue, after confirmation. */
export function useClaimReassignment(claim: AdminClaim): (venue: SimilarVenue) => void {
  const { t } = useTranslation();
  const { admin } = useAppRuntime().backendClient;
  const { mutate } = useMutation({
    mutationFn: ({ claimId, venueId }: { claimId: string; venueId: string }) =>
      admin.reassignClaim(claimId, { venueId }),
    onSuccess: () => showToast(t("admin.claims.reassignment.done")),
  });

  return ({ id, name, address }) =>
    requestConfirmation({
      title: t("admin.claims.reassignment.title"),
      message: t("admin.claims.reassignment.message", { name, address }),
      confirmLabel: t("admin.claims.reassignment.confirm"),
      onConfirm: () => mutate({ claimId: claim.id, venueId: id }),
    });
}

export function useRejectClaimMutation(): DecisionMutation<RejectClaimInput> {
  const { admin } = useAppRuntime().backendClient;
  return useDecisionMutation<RejectClaimInput>(
    ({ claimId, reason }) => admin.rejectClaim(claimId, { reason }),
    { hasInlineError: true },
  );
}

type ClaimApproval = { requestApproval: () => void; isPending: boolean };

/** `requestApproval` first asks the administrator to confirm the preservation system. */
export function useClaimApproval({
  id,
  venueName,
  claimant,
  updatedAt,
}: AdminClaim): ClaimApproval {
  const { t } = useTranslation();
  const { admin } = useAppRuntime().backendClient;
  const { mutate, isPending, variables } = useDecisionMutation<{ updatedAt: string }>(
    ({ claimId, ...query }) => admin.approveClaim(claimId, query),
  );

  function requestApproval(): void {
    requestConfirmation({
      title: t("admin.claims.approval.title"),
      message: t("admin.claims.approval.message", { name: venueName, email: claimant.email }),
      confirmLabel: t("admin.confirmApproval"),
      onConfirm: () => mutate({ claimId: id, updatedAt }),
    });
  }

  return { requestApproval, isPending: isPending && variables.claimId === id };
}
