import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/kit/controls/ActionButton";
import { Notice } from "@/components/kit/status/Notice";
import { useCountdown } from "@/hooks/auth/use-countdown";
import { useRequestCodeMutation } from "@/hooks/auth/use-sign-in-mutations";
import { translateError } from "@/lib/error-messages";

const RESEND_DELAY_SECONDS = 30;

type ResendCodeButtonProps = { email: string; onResent: () => void };

/** Disabled during a countdown that starts when it mounts. */
export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRequestCodeMutation();
  const seconds = useCountdown(RESEND_DELAY_SECONDS);

  return (
    <>
      {error && <Notice tone="negative" message={translateError(error, t)} />}
      <ActionButton
        mode="text"
        label={seconds > 0 ? t("auth.code.resendIn", { seconds }) : t("auth.code.resend")}
        disabled={seconds > 0}
        isPending={isPending}
        onPress={() => mutate(email, { onSuccess: onResent })}
      />
    </>
  );
}
