/** @jsxImportSource hono/jsx */
import type { ErrorCode } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { DeletionLayout } from "./components/DeletionLayout";
import { LabelledInput } from "./components/LabelledInput";
import { usePageRequest } from "./page-context";

type DeletionEmailPageProps = { email?: string; errorCode?: ErrorCode };

export function DeletionEmailPage({ email, errorCode }: DeletionEmailPageProps): JSX.Element {
  const { t } = usePageRequest();
  const errorMessage =
    errorCode &&
    t(errorCode === "validation_failed" ? "pages.deletion.invalidEmail" : `errors.${errorCode}`);

  return (
    <DeletionLayout introduction={t("pages.deletion.introduction")}>
      <form method="post">
        <LabelledInput
          name="email"
          type="email"
          autocomplete="email"
          value={email}
          label={t("auth.email.label")}
          errorMessage={errorMessage}
        />
        <button class="button">{t("auth.email.submit")}</button>
      </form>
    </DeletionLayout>
  );
}
