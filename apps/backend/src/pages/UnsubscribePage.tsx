/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { DigestKind } from "../models/notice.model";
import { MessageLayout } from "./components/MessageLayout";
import { usePageRequest } from "./page-context";

type UnsubscribePageProps = { kind: DigestKind; isDone: boolean };

export function UnsubscribePage({ kind, isDone }: UnsubscribePageProps): JSX.Element {
  const { t } = usePageRequest();
  const message = `${t(`mail.unsubscribe.${kind}`)} ${t("mail.unsubscribe.reversal")}`;
  if (isDone) return <MessageLayout title={t("mail.unsubscribe.done")} message={message} />;

  return (
    <MessageLayout title={t("mail.unsubscribe.title")} message={message}>
      <form method="post">
        <button class="button">{t("mail.unsubscribe.action")}</button>
      </form>
    </MessageLayout>
  );
}
