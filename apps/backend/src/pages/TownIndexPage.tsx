/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import type { TownList } from "../controllers/directory.controller";
import type { BackendConfig } from "../dependencies";
import { PageLayout } from "./components/PageLayout";
import { Pagination } from "./components/Pagination";
import { SearchForm } from "./components/SearchForm";
import { TownLinks } from "./components/TownLinks";
import { usePageRequest } from "./page-context";

type TownIndexPageProps = TownList & { config: BackendConfig };

export function TownIndexPage({ towns, hasNextPage, config }: TownIndexPageProps): JSX.Element {
  const { t } = usePageRequest();

  return (
    <PageLayout
      title={t("pages.towns.title")}
      metadata={{ publicUrl: config.publicUrl, description: t("vocabulary.tagline") }}
    >
      <header>
        <h1>{t("pages.towns.title")}</h1>
        <SearchForm />
      </header>
      {towns.length > 0 ? (
        <TownLinks towns={towns} />
      ) : (
        <p class="notice">{t("pages.towns.empty")}</p>
      )}
      <Pagination hasNextPage={hasNextPage} />
    </PageLayout>
  );
}
