/** @jsxImportSource hono/jsx */
import { LEGAL_DOCUMENTS, NATIVE_NAME_BY_LANGUAGE } from "@decivino/common";
import { LANGUAGES } from "@decivino/validators";
import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { buildHref, usePageRequest } from "../page-context";
import { Logo } from "./Logo";
import { PageHead, type PageHeadProps } from "./PageHead";

export function PageLayout({
  children,
  ...headProps
}: PropsWithChildren<PageHeadProps>): JSX.Element {
  const { t, language, query, getHref } = usePageRequest();

  return (
    <html lang={language}>
      <PageHead {...headProps} />
      <body>
        <header class="site-header screen-only">
          <a class="brand" href={getHref("/")}>
            <Logo />
            Decivino
          </a>
          <nav class="languages" aria-label={t("profile.language")}>
            {LANGUAGES.map((option) => (
              <a
                href={buildHref("", { ...query, lang: option })}
                lang={option}
                hreflang={option}
                aria-label={`${NATIVE_NAME_BY_LANGUAGE[option]} (${option})`}
                aria-current={option === language ? "true" : undefined}
              >
                {option}
              </a>
            ))}
          </nav>
        </header>
        <main>{children}</main>
        <footer class="site-footer">
          <p>{t("vocabulary.responsibleDrinking")}</p>
          <nav aria-label={t("profile.sections.about")}>
            {LEGAL_DOCUMENTS.map((document) => (
              <a href={getHref(`/legal/${document}`)}>{t(`legal.documents.${document}.title`)}</a>
            ))}
            <a href={getHref("/console")}>{t("profile.operatorConsole")}</a>
            <a href={getHref("/account-deletion")}>{t("profile.deletion.title")}</a>
          </nav>
        </footer>
      </body>
    </html>
  );
}
