import { LANGUAGES, type Language } from "@decivino/validators";
import type { Context } from "hono";
import { createContext, useContext } from "hono/jsx";
import { parseAccept } from "hono/utils/accept";
import type { TFunction } from "i18next";
import { getTranslator } from "../translator";

export type PageQuery = Record<string, string | number | undefined>;

type PageRequest = {
  path: string;
  /** The parameters that the route declares, which its canonical and language links keep. */
  query: PageQuery;
  language: Language;
  t: TFunction;
  /** Pages set no cookie, so links carry the language that the reader selected. */
  getHref: (path: string, query?: PageQuery) => string;
};

export const PageContext = createContext<PageRequest | undefined>(undefined);

function findLanguage(languageTag = ""): Language | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split("-");
  return LANGUAGES.find((language) => language === primarySubtag);
}

export function buildHref(path: string, query: PageQuery): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  return parameters.size === 0 ? path : `${path}?${parameters}`;
}

export function readPageRequest({ req: request }: Context, query: PageQuery = {}): PageRequest {
  const selectedLanguage = findLanguage(request.query("lang"));
  const [acceptedLanguage] = parseAccept(request.header("Accept-Language") ?? "")
    .filter(({ q }) => q > 0)
    .flatMap(({ type }) => findLanguage(type) ?? []);
  const language = selectedLanguage ?? acceptedLanguage ?? "en";

  return {
    path: request.path,
    query,
    language,
    t: getTranslator(language),
    getHref: (path, linkQuery) => buildHref(path, { ...linkQuery, lang: selectedLanguage }),
  };
}

export function usePageRequest(): PageRequest {
  const pageRequest = useContext(PageContext);
  if (!pageRequest) throw new Error("usePageRequest requires a PageContext provider");
  return pageRequest;
}
