import { isUnavailableError } from "@decivino/common";
import { SIGN_IN_CODE_LENGTH } from "@decivino/validators";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { WriteButton } from "@/components/kit/controls/WriteButton";
import { Notice } from "@/components/kit/status/Notice";
import { useVerifyCodeMutation } from "@/hooks/auth/use-sign-in-mutations";
import { translateError } from "@/lib/error-messages";
import { CodeInput } from "./CodeInput";
import { ResendCodeButton } from "./ResendCodeButton";
import { SignInStep } from "./SignInStep";

type CodeStepProps = { email: string };

export function CodeStep({ email }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useVerifyCodeMutation();
  const [code, setCode] = useState("");
  const [errorText, setErrorText] = useState<string>();
  const [resendCount, setResendCount] = useState(0);

  function handleError(error: Error): void {
    setErrorText(translateError(error, t));
    if (!isUnavailableError(error)) setCode("");
  }

  function verifyCode(enteredCode: string): void {
    if (enteredCode.length < SIGN_IN_CODE_LENGTH) setErrorText(t("auth.code.incomplete"));
    else mutate({ email, code: enteredCode }, { onError: handleError });
  }

  function handleChange(enteredCode: string): void {
    if (isPending || enteredCode === code) return;
    setCode(enteredCode);
    setErrorText(undefined);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) verifyCode(enteredCode);
  }

  function handleResent(): void {
    setCode("");
    setErrorText(undefined);
    setResendCount(resendCount + 1);
  }

  return (
    <SignInStep
      title={t("auth.code.title")}
      message={t("auth.code.message", { email })}
      footer={
        <WriteButton
          label={t("common.signIn")}
          isPending={isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <CodeInput code={code} errorText={errorText} onChange={handleChange} />
      {resendCount > 0 && (
        <Notice tone="positive" icon="email-check-outline" message={t("auth.code.resent")} />
      )}
      <ResendCodeButton key={resendCount} email={email} onResent={handleResent} />
    </SignInStep>
  );
}
