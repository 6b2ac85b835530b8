import type { JSX } from "hono/jsx/jsx-runtime";
import type { z } from "zod";
import type { BackendDependencies } from "../dependencies";
import { createPageResponse } from "../pages/page-response";
import { defineRoute, HTML_CONTENT, type Route } from "./define-route";

export const PAGE_RESPONSES = { 200: { description: "Success", content: HTML_CONTENT } };

/** Unlike `no-store`, this lets the Back button restore a page without a request. */
const CACHE_HEADERS = { "Cache-Control": "no-cache" };

export function definePageRoute<Params extends z.ZodObject = never>(
  route: { path: string; summary: string; params?: Params },
  loadPage: (dependencies: BackendDependencies, params: z.output<Params>) => JSX.Element,
): Route {
  return defineRoute(
    { ...route, method: "get", access: "public", customResponses: PAGE_RESPONSES },
    async (dependencies, { context, params }) =>
      createPageResponse(context, await loadPage(dependencies, params), { headers: CACHE_HEADERS }),
  );
}
