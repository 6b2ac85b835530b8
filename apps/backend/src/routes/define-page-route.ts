import type { JSX } from "hono/jsx/jsx-runtime";
import type { BackendDependencies } from "../dependencies";
import { createPageResponse } from "../pages/page-response";
import { defineRoute, type Route, type RouteRequest } from "./define-route";
import { HTML_CONTENT, type RouteDeclaration } from "./route-documentation";

export const PAGE_RESPONSES = { 200: { description: "Success", content: HTML_CONTENT } };

/** Unlike `no-store`, this lets the Back button restore a page without a request. */
const CACHE_HEADERS = { "Cache-Control": "no-cache" };

type PageDeclaration = Pick<RouteDeclaration, "path" | "summary" | "params">;

const PAGE_DEFAULTS = { method: "get", access: "public", customResponses: PAGE_RESPONSES } as const;

export function definePageRoute<const Declaration extends PageDeclaration>(
  route: Declaration,
  loadPage: (
    dependencies: BackendDependencies,
    params: RouteRequest<Declaration & typeof PAGE_DEFAULTS>["params"],
  ) => JSX.Element,
): Route {
  return defineRoute({ ...route, ...PAGE_DEFAULTS }, async (dependencies, { context, params }) =>
    createPageResponse(context, await loadPage(dependencies, params), { headers: CACHE_HEADERS }),
  );
}
