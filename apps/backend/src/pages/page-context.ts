import { LANGUAGES, type Language } from "@decivino/validators";
import type { Context } from "hono";
import { createContext, useContext } from "hono/jsx";
import { parseAccept } from "hono/utils/accept";
import type { TFunction } from "i18next";
import { getTranslator } from "../translator";

type PageRequest = {
  path: string;
  language: Language;
  t: TFunction;
  /** Pages set no cookie, so links carry the language that the reader selected. */
  getHref: (path: string) => string;
};

export const PageContext = createContext<PageRequest | undefined>(undefined);

function findLanguage(languageTag = ""): Language | undefined {
  const [primarySubtag] = languageTag.toLowerCase().split("-");
  return LANGUAGES.find((language) => language === primarySubtag);
}

export function readPageRequest({ req: request }: Context): PageRequest {
  const selectedLanguage = findLanguage(request.query("lang"));
  const [acceptedLanguage] = parseAccept(request.header("Accept-Language") ?? "")
    .filter(({ q }) => q > 0)
    .flatMap(({ type }) => findLanguage(type) ?? []);
  const language = selectedLanguage ?? acceptedLanguage ?? "en";

  return {
    path: request.path,
    language,
    t: getTranslator(language),
    getHref: (path) => (selectedLanguage ? `${path}?lang=${selectedLanguage}` : path),
  };
}

export function usePageRequest(): PageRequest {
  const pageRequest = useContext(PageContext);
  if (!pageRequest) throw new Error("usePageRequest requires a PageContext provider");
  return pageRequest;
}
