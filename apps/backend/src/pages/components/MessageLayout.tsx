/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { Logo } from "./Logo";
import { PageLayout } from "./PageLayout";

type MessageLayoutProps = {
  title: string;
  message: string;
  /** Replaces the link to the home page. */
  children?: JSX.Element;
};

export function MessageLayout({ title, message, children }: MessageLayoutProps): JSX.Element {
  const { t, getHref } = usePageRequest();

  return (
    <PageLayout title={title}>
      <header class="centered message">
        <Logo />
        <h1>{title}</h1>
        <p class="secondary">{message}</p>
        {children ?? (
          <a class="button tonal" href={getHref("/")}>
            {t("pages.homeLink")}
          </a>
        )}
      </header>
    </PageLayout>
  );
}
