/** @jsxImportSource hono/jsx */
import { LICENCE_LINKS, type LegalDocumentName } from "@decivino/common";
import type { JSX } from "hono/jsx/jsx-runtime";
import type { BackendConfig } from "../dependencies";
import { PageLayout } from "./components/PageLayout";
import { usePageRequest } from "./page-context";

type LegalPageProps = { document: LegalDocumentName; config: BackendConfig };

export function LegalPage({
  document,
  config: { publicUrl, contactEmail },
}: LegalPageProps): JSX.Element {
  const { t } = usePageRequest();
  const { title, introduction, sections } = t(`legal.documents.${document}`, {
    returnObjects: true,
  });

  return (
    <PageLayout title={title} metadata={{ publicUrl, description: introduction }}>
      <header>
        <h1>{title}</h1>
        <p class="lead">{introduction}</p>
      </header>
      {Object.values<{ heading: string; text: string }>(sections).map(({ heading, text }) => (
        <section>
          <h2>{heading}</h2>
          {text.split("\n").map((paragraph) => (
            <p>{paragraph}</p>
          ))}
        </section>
      ))}
      {document === "licences" && (
        <p class="inline-list">
          {LICENCE_LINKS.map((link) => (
            <a class="link" href={link.url}>
              {link.title}
            </a>
          ))}
        </p>
      )}
      {document !== "licences" && document !== "responsible-drinking" && (
        <section class="card">
          <h2 class="overline">{t("legal.writeToUs")}</h2>
          <a class="button tonal" href={`mailto:${contactEmail}`}>
            {contactEmail}
          </a>
        </section>
      )}
    </PageLayout>
  );
}
