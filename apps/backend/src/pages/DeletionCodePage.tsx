/** @jsxImportSource hono/jsx */
import type { ErrorCode } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { DeletionLayout } from "./components/DeletionLayout";
import { LabelledInput } from "./components/LabelledInput";
import { usePageRequest } from "./page-context";

type DeletionCodePageProps = { email: string; errorCode?: ErrorCode };

export function DeletionCodePage({ email, errorCode }: DeletionCodePageProps): JSX.Element {
  const { t, path, getHref } = usePageRequest();
  const errorMessage =
    errorCode &&
    t(errorCode === "validation_failed" ? "auth.code.incomplete" : `errors.${errorCode}`);

  return (
    <DeletionLayout introduction={t("auth.code.message", { email })}>
      <form method="post">
        <input type="hidden" name="email" value={email} />
        <LabelledInput
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          label={t("auth.code.label")}
          errorMessage={errorMessage}
        />
        <button class="button destructive">{t("profile.deletion.submit")}</button>
      </form>
      <form method="post" class="actions">
        <input type="hidden" name="email" value={email} />
        <button class="button outlined">{t("auth.code.resend")}</button>
        <a class="button outlined" href={getHref(path)}>
          {t("pages.deletion.changeEmail")}
        </a>
      </form>
    </DeletionLayout>
  );
}
