/** @jsxImportSource hono/jsx */
import { LOCALE_BY_LANGUAGE, PALETTE } from "@decivino/common";
import { LANGUAGES } from "@decivino/validators";
import type { PropsWithChildren } from "hono/jsx";
import type { JSX } from "hono/jsx/jsx-runtime";
import { buildHref, usePageRequest } from "../page-context";
import { serializeStructuredData, type StructuredData } from "../structured-data";
import { STYLESHEET } from "../styles/stylesheet";

export type PageHeadProps = {
  title: string;
  /** Describes the page to link previews and search engines. A page without it is not indexed. */
  metadata?: {
    publicUrl: string;
    description: string;
    photoUrl?: string | null;
    structuredData?: StructuredData;
  };
};

export function PageHead({
  title,
  metadata,
  children,
}: PropsWithChildren<PageHeadProps>): JSX.Element {
  const { path, query, language, getHref } = usePageRequest();

  return (
    <head>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{`${title} · Decivino`}</title>
      {Object.entries(PALETTE).map(([scheme, { background }]) => (
        <meta name="theme-color" media={`(prefers-color-scheme: ${scheme})`} content={background} />
      ))}
      {children}
      <link rel="icon" href="/icon.svg" type="image/svg+xml" />
      {metadata ? (
        <>
          <meta name="description" content={metadata.description} />
          <meta property="og:type" content="website" />
          <meta property="og:site_name" content="Decivino" />
          <meta property="og:locale" content={LOCALE_BY_LANGUAGE[language].replace("-", "_")} />
          <meta property="og:title" content={title} />
          <meta property="og:description" content={metadata.description} />
          <meta property="og:url" content={metadata.publicUrl + getHref(path, query)} />
          <meta
            property="og:image"
            content={metadata.publicUrl + (metadata.photoUrl ?? "/preview.png")}
          />
          <link rel="canonical" href={metadata.publicUrl + getHref(path, query)} />
          {[...LANGUAGES, undefined].map((lang) => (
            <link
              rel="alternate"
              hreflang={lang ?? "x-default"}
              href={metadata.publicUrl + buildHref(path, { ...query, lang })}
            />
          ))}
        </>
      ) : (
        <meta name="robots" content="noindex" />
      )}
      <style dangerouslySetInnerHTML={{ __html: STYLESHEET }} />
      {metadata?.structuredData && (
        <script
          type="application/ld+json"
          dangerouslySetInnerHTML={{ __html: serializeStructuredData(metadata.structuredData) }}
        />
      )}
    </head>
  );
}
