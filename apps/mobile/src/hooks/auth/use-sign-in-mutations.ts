import { BackendError, hasErrorCode, isUnavailableError } from "@decivino/common";
import { ERROR_STATUS_BY_CODE, type Session, type VerifyCodeInput } from "@decivino/validators";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRef } from "react";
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
  const unansweredCode = useRef<string>(null);

  return useMutation({
    meta: SIGN_IN_META,
    mutationFn: (input) =>
      backendClient.auth.verifyCode(input).catch((error: unknown) => {
        if (isUnavailableError(error)) unansweredCode.current = input.code;
        if (!hasErrorCode(error, "invalid_code") || input.code !== unansweredCode.current)
          throw error;
        throw new BackendError("http", "code may have been consumed by an unanswered request", {
          status: ERROR_STATUS_BY_CODE.code_expired,
          code: "code_expired",
        });
      }),
    onSuccess: startSession,
  });
}
