/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { TownList } from "../controllers/directory.controller";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { CoverIllustration } from "./components/CoverIllustration";
import { PageLayout } from "./components/PageLayout";
import { SearchForm } from "./components/SearchForm";
import { TownLinks } from "./components/TownLinks";
import { usePageRequest } from "./page-context";

const TOPICS = ["listing", "still", "sparkling"] as const;

type HomePageProps = TownList & { config: BackendConfig };

export function HomePage({
  towns,
  hasNextPage,
  config: { publicUrl, phoneApp },
}: HomePageProps): JSX.Element {
  const { t, getHref } = usePageRequest();

  return (
    <PageLayout
      title={t("pages.slogan")}
      metadata={{ publicUrl, description: t("vocabulary.tagline") }}
    >
      <header>
        <CoverIllustration />
        <h1>{t("pages.slogan")}</h1>
        <p class="lead">{t("vocabulary.tagline")}</p>
        <SearchForm />
      </header>
      {towns.length > 0 && (
        <section>
          <h2>{t("pages.towns.title")}</h2>
          <TownLinks towns={towns} />
          {hasNextPage && (
            <a class="button tonal" href={getHref("/towns")}>
              {t("pages.towns.showAll")}
            </a>
          )}
        </section>
      )}
      <AppInvitation phoneApp={phoneApp} />
      {TOPICS.map((topic) => (
        <section>
          <h2>{t(`about.${topic}.title`)}</h2>
          <p>{t(`about.${topic}.text`)}</p>
        </section>
      ))}
      <section class="card">
        <hgroup>
          <p class="overline">{t("profile.sections.venues")}</p>
          <h2>{t("pages.operators.title")}</h2>
        </hgroup>
        <p>{t("pages.operators.text")}</p>
        <p class="actions">
          <a class="button" href={getHref("/console/claims/new")}>
            {t("profile.listVenue")}
          </a>
          <a class="button outlined" href={getHref("/console")}>
            {t("profile.operatorConsole")}
          </a>
        </p>
      </section>
    </PageLayout>
  );
}
