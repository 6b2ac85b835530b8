/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import { MessageLayout } from "./components/MessageLayout";
import { usePageRequest } from "./page-context";

type DeletionResultPageProps = { email: string; wasDeleted: boolean };

export function DeletionResultPage({ email, wasDeleted }: DeletionResultPageProps): JSX.Element {
  const { t } = usePageRequest();
  const section = wasDeleted ? "pages.deletion.deleted" : "pages.deletion.unknown";

  return (
    <MessageLayout title={t(`${section}.title`)} message={t(`${section}.message`, { email })} />
  );
}
