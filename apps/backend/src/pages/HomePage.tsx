/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { BackendConfig } from "../dependencies";
import { AppInvitation } from "./components/AppInvitation";
import { CoverIllustration } from "./components/CoverIllustration";
import { PageLayout } from "./components/PageLayout";
import { usePageRequest } from "./page-context";

const TOPICS = ["listing", "still", "sparkling"] as const;

type HomePageProps = { config: BackendConfig };

export function HomePage({ config: { publicUrl, phoneApp } }: HomePageProps): JSX.Element {
  const { t } = usePageRequest();

  return (
    <PageLayout
      title={t("pages.slogan")}
      metadata={{ publicUrl, description: t("vocabulary.tagline") }}
    >
      <header>
        <CoverIllustration />
        <h1>{t("pages.slogan")}</h1>
        <p class="lead">{t("vocabulary.tagline")}</p>
      </header>
      <AppInvitation phoneApp={phoneApp} />
      {TOPICS.map((topic) => (
        <section>
          <h2>{t(`about.${topic}.title`)}</h2>
          <p>{t(`about.${topic}.text`)}</p>
        </section>
      ))}
    </PageLayout>
  );
}
