import type { Claim, CreateClaimInput } from "@decivino/validators";
import {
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

export function useCreateClaimMutation(): UseMutationResult<Claim, Error, CreateClaimInput> {
  const { t } = useTranslation();
  const { backendClient, queryClient } = useAppRuntime();
  const [id] = useState(randomUUID);

  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (input) => backendClient.claims.createClaim({ ...input, id }),
    onSuccess(claim) {
      queryClient.setQueryData<Claim[]>(
        CLAIMS_QUERY_KEY,
        (claims) => claims && [claim, ...claims.filter((cachedClaim) => cachedClaim.id !== id)],
      );
      showToast(t("claim.form.sent"));
    },
  });
}
