import type { JSX } from "hono/jsx/jsx-runtime";
import { z } from "zod";
import type { BackendDependencies } from "../dependencies";
import type { PageQuery } from "../pages/page-context";
import { createPageResponse } from "../pages/page-response";
import { defineRoute, type Route, type RouteRequest } from "./define-route";
import { HTML_CONTENT, type RouteDeclaration } from "./route-documentation";

const MAX_PAGE_NUMBER = 100_000;

export const PAGE_RESPONSES = { 200: { description: "Success", content: HTML_CONTENT } };

export const pageNumberQuerySchema = z.object({
  page: z.coerce.number().int().min(1).max(MAX_PAGE_NUMBER).optional(),
});

/** Unlike `no-store`, this lets the Back button restore a page without a request. */
const CACHE_HEADERS = { "Cache-Control": "no-cache" };

type PageDeclaration = Pick<RouteDeclaration, "path" | "summary" | "params" | "query"> & {
  canBeFramed?: boolean;
};

const PAGE_DEFAULTS = { method: "get", access: "public", customResponses: PAGE_RESPONSES } as const;

/** `loadPage` returns a response of its own for a status other than 200. */
export function definePageRoute<const Declaration extends PageDeclaration>(
  route: Declaration,
  loadPage: (
    dependencies: BackendDependencies,
    request: RouteRequest<Declaration & typeof PAGE_DEFAULTS>,
  ) => JSX.Element | Promise<JSX.Element | Response>,
): Route {
  return defineRoute({ ...route, ...PAGE_DEFAULTS }, async (dependencies, request) => {
    const page = await loadPage(dependencies, request);
    if (page instanceof Response) return page;
    return createPageResponse(request.context, page, {
      headers: CACHE_HEADERS,
      query: request.query as PageQuery | undefined,
      canBeFramed: route.canBeFramed,
    });
  });
}
