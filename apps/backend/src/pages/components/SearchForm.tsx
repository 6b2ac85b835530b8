/** @jsxImportSource hono/jsx */
import { LIMITS } from "@decivino/validators";
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";
import { LabelledInput } from "./LabelledInput";

type SearchFormProps = { q?: string };

export function SearchForm({ q }: SearchFormProps): JSX.Element {
  const { t, language } = usePageRequest();

  return (
    <form class="search" role="search" action="/search">
      <LabelledInput
        type="search"
        name="q"
        value={q}
        maxlength={LIMITS.searchQueryLength}
        label={t("pages.search.label")}
      />
      <input type="hidden" name="lang" value={language} />
      <button class="button">{t("pages.search.submit")}</button>
    </form>
  );
}
