/** @jsxImportSource hono/jsx */
import { ERROR_STATUS_BY_CODE, type ErrorCode } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { MessageLayout } from "./components/MessageLayout";
import { usePageRequest } from "./page-context";

type ErrorPageProps = { code: ErrorCode };

export function ErrorPage({ code }: ErrorPageProps): JSX.Element {
  const { t } = usePageRequest();

  // A truncated link fails the validation of its ID.
  if (code === "not_found" || code === "validation_failed") {
    return (
      <MessageLayout title={t("common.notFound.title")} message={t("common.notFound.message")} />
    );
  }
  return (
    <MessageLayout
      title={t("common.loadFailed")}
      message={t(ERROR_STATUS_BY_CODE[code] >= 500 ? "pages.serverError" : `errors.${code}`)}
    />
  );
}
