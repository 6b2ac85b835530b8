import type { Session, VerifyCodeInput } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAppRuntime } from "@/hooks/use-app-runtime";
import { useLanguage } from "@/stores/preferences-store";
import { startSession } from "@/stores/session-store";

const SIGN_IN_META = { hasInlineError: true, hasOwnInvalidation: true };

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const { backendClient } = useAppRuntime();
  const language = useLanguage();
  return useMutation({
    meta: SIGN_IN_META,
    mutationFn: (email) => backendClient.auth.requestCode({ email, language }),
  });
}

export function useVerifyCodeMutation(): UseMutationResult<Session, Error, VerifyCodeInput> {
  const { backendClient } = useAppRuntime();
  return useMutation({
    meta: SIGN_IN_META,
    mutationFn: backendClient.auth.verifyCode,
    onSuccess: startSession,
  });
}
