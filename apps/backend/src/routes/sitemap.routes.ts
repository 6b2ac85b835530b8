import { LEGAL_DOCUMENTS } from "@decivino/common";
import { countSitemapFiles, listSitemapPaths } from "../controllers/directory.controller";
import { NotFoundError } from "../errors";
import { createResponse } from "../http/responses";
import { describeFileResponse, pageQuerySchema } from "./define-page-route";
import { defineRoute } from "./define-route";

const STATIC_PATHS = ["/", "/towns", ...LEGAL_DOCUMENTS.map((document) => `/legal/${document}`)];

/** The URLs consist of an origin, IDs and slugs, none of which needs escaping. */
function serializeSitemap(rootName: string, entryName: string, urls: string[]): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${rootName} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...urls.map((url) => `<${entryName}><loc>${url}</loc></${entryName}>`),
    `</${rootName}>\n`,
  ].join("\n");
}

export const sitemapRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/robots.txt",
      summary: "Get the rules for crawlers",
      access: "public",
      customResponses: describeFileResponse("text/plain"),
    },
    // The console stays crawlable: a crawler must fetch it to learn that it may not be indexed.
    ({ config }, { context }) =>
      createResponse(
        context,
        `User-agent: *\nDisallow: /search\n\nSitemap: ${config.publicUrl}/sitemap.xml\n`,
        { headers: { "Content-Type": "text/plain; charset=utf-8" } },
      ),
  ),
  defineRoute(
    {
      method: "get",
      path: "/sitemap.xml",
      summary: "Get the sitemap, or the index of its pages when it has several",
      access: "public",
      query: pageQuerySchema,
      customResponses: describeFileResponse("application/xml"),
    },
    async (dependencies, { context, query: { page } }) => {
      const sendSitemap = (rootName: string, entryName: string, paths: string[]): Response => {
        const urls = paths.map((path) => dependencies.config.publicUrl + path);
        return createResponse(context, serializeSitemap(rootName, entryName, urls), {
          headers: { "Content-Type": "application/xml; charset=utf-8" },
        });
      };

      const length = page === undefined ? await countSitemapFiles(dependencies) : 1;
      if (length > 1) {
        const filePaths = Array.from({ length }, (_, index) => `/sitemap.xml?page=${index + 1}`);
        return sendSitemap("sitemapindex", "sitemap", filePaths);
      }
      const fileNumber = page ?? 1;
      const paths = await listSitemapPaths(dependencies, fileNumber);
      if (fileNumber === 1) paths.unshift(...STATIC_PATHS);
      if (paths.length === 0) throw new NotFoundError("page", String(page));
      return sendSitemap("urlset", "url", paths);
    },
  ),
];
