/** @jsxImportSource hono/jsx */
import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { PageLayout } from "./PageLayout";

const DELETED_DATA_KEYS = ["identity", "ratings", "savedVenues", "requests"] as const;

type DeletionLayoutProps = PropsWithChildren<{ introduction: string }>;

export function DeletionLayout({ introduction, children }: DeletionLayoutProps): JSX.Element {
  const { t } = usePageRequest();

  return (
    <PageLayout title={t("profile.deletion.title")}>
      <header>
        <h1>{t("profile.deletion.title")}</h1>
        <p class="lead">{introduction}</p>
      </header>
      <section class="card">
        <h2 class="overline">{t("pages.deletion.scope")}</h2>
        <ul class="bullets">
          {DELETED_DATA_KEYS.map((key) => (
            <li>{t(`profile.deletion.${key}`)}</li>
          ))}
        </ul>
        <p class="caption">{t("profile.deletion.operatorNote")}</p>
      </section>
      {children}
    </PageLayout>
  );
}
