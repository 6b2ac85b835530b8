/** @jsxImportSource hono/jsx */
import type { JSX } from "hono/jsx/jsx-runtime";
import { usePageRequest } from "../page-context";

type PaginationProps = { hasNextPage: boolean };

export function Pagination({ hasNextPage }: PaginationProps): JSX.Element | null {
  const { t, path, query, getHref } = usePageRequest();
  const pageNumber = Number(query.page ?? 1);
  if (pageNumber === 1 && !hasNextPage) return null;

  const getPageHref = (page: number): string => getHref(path, page === 1 ? {} : { page });
  return (
    <p class="actions">
      {pageNumber > 1 && (
        <a class="button outlined" rel="prev" href={getPageHref(pageNumber - 1)}>
          {t("pages.previousPage")}
        </a>
      )}
      {hasNextPage && (
        <a class="button tonal" rel="next" href={getPageHref(pageNumber + 1)}>
          {t("pages.nextPage")}
        </a>
      )}
    </p>
  );
}
