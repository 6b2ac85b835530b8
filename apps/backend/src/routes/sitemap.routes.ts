import { getSitemap } from "../controllers/sitemap.controller";
import { defineFileRoute } from "./define-file-route";
import { pageNumberQuerySchema } from "./define-page-route";

export const sitemapRoutes = [
  defineFileRoute(
    {
      path: "/robots.txt",
      summary: "Get the rules for crawlers",
      contentType: "text/plain; charset=utf-8",
    },
    // The console stays crawlable: a crawler must fetch it to learn that it may not be indexed.
    ({ config }) =>
      `User-agent: *\nDisallow: /search\n\nSitemap: ${config.publicUrl}/sitemap.xml\n`,
  ),
  defineFileRoute(
    {
      path: "/sitemap.xml",
      summary: "Get the sitemap, or the index of its pages when it has several",
      query: pageNumberQuerySchema,
      contentType: "application/xml; charset=utf-8",
    },
    (dependencies, { query }) => getSitemap(dependencies, query.page),
  ),
];
