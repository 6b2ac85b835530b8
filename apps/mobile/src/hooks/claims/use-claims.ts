import type {
  Claim,
  CreateClaimInput,
  SimilarVenueQuery,
  VenueSummary,
} from "@decivino/validators";
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { ACCOUNT_KEY_PREFIX } from "@/runtime/query-cache/persisted-queries";
import { updateSessionUser } from "@/stores/session-store";
import { showToast } from "@/stores/toast-store";

const CLAIMS_QUERY_KEY = [...ACCOUNT_KEY_PREFIX, "claims"];

export function useOwnClaimsQuery(): UseQueryResult<Claim[]> {
  const { backendClient } = useAppRuntime();
  return useQuery({
    queryKey: CLAIMS_QUERY_KEY,
    // The user arrives from the e-mail that announces a decision.
    staleTime: 0,
    async queryFn() {
      const { items } = await backendClient.claims.listClaims();
      // An approval changes the role, which the Operator Console's guard reads from the session.
      if (items.some(({ status }) => status === "approved"))
        updateSessionUser(await backendClient.account.getUser());
      return items;
    },
  });
}

export function useSimilarVenues(query: SimilarVenueQuery | undefined): VenueSummary[] {
  const { claims } = useAppRuntime().backendClient;
  const { data } = useQuery({
    queryKey: [...ACCOUNT_KEY_PREFIX, "similarVenues", query],
    queryFn: query ? () => claims.listSimilarVenues(query) : skipToken,
    placeholderData: keepPreviousData,
  });
  return (query && data?.items) ?? [];
}

/** The variable is the claim's ID. */
export function useWithdrawClaimMutation(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();

  return useMutation({
    mutationFn: backendClient.claims.withdrawClaim,
    onSuccess(_result, claimId) {
      queryClient.setQueryData<Claim[]>(CLAIMS_QUERY_KEY, (claims) =>
        claims?.filter(({ id }) => id !== claimId),
      );
      showToast(t("claim.withdrawal.done"));
    },
  });
}

/** Corrects `earlierClaim` while it is pending, and otherwise creates a claim. */
export function useSaveClaimMutation(
  earlierClaim: Claim | undefined,
): UseMutationResult<Claim, Error, CreateClaimInput> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const [id] = useState(randomUUID);

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (input) =>
      earlierClaim?.status === "pending"
        ? backendClient.claims.correctClaim(earlierClaim.id, input)
        : backendClient.claims.createClaim({ ...input, id }),
    onSuccess(claim) {
      queryClient.setQueryData<Claim[]>(
        CLAIMS_QUERY_KEY,
        (claims) =>
          claims && [claim, ...claims.filter((cachedClaim) => cachedClaim.id !== claim.id)],
      );
      showToast(t("claim.form.sent"));
    },
  });
}
