import { LEGAL_DOCUMENTS } from "@decivino/common";
import type { BackendDependencies } from "../dependencies";
import { NotFoundError } from "../errors";
import { assignTowns } from "./directory.controller";

/** The mean of a full file. With menus and towns, a file stays well under the limit of 50,000 URLs. */
export const SITEMAP_VENUE_COUNT = 2000;

const STATIC_PATHS = ["/", "/towns", ...LEGAL_DOCUMENTS.map((document) => `/legal/${document}`)];

/** The URLs consist of an origin, IDs and slugs, none of which needs escaping. */
function serializeSitemap(
  rootName: "sitemapindex" | "urlset",
  origin: string,
  paths: string[],
): string {
  const entryName = rootName === "urlset" ? "url" : "sitemap";
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<${rootName} xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">`,
    ...paths.map((path) => `<${entryName}><loc>${origin}${path}</loc></${entryName}>`),
    `</${rootName}>\n`,
  ].join("\n");
}

/** IDs are uniformly distributed, so equal ranges divide the venues evenly without an offset scan. */
function getIdRange(fileIndex: number, fileCount: number): [firstId: string, lastId: string] {
  const getStart = (index: number): number => Math.floor((index * 2 ** 32) / fileCount);
  const formatPrefix = (prefix: number): string => prefix.toString(16).padStart(8, "0");
  return [
    `${formatPrefix(getStart(fileIndex))}-0000-0000-0000-000000000000`,
    `${formatPrefix(getStart(fileIndex + 1) - 1)}-ffff-ffff-ffff-ffffffffffff`,
  ];
}

/** Without `fileNumber`, returns the only file or the index of several. */
export async function getSitemap(
  dependencies: BackendDependencies,
  fileNumber: number | undefined,
): Promise<string> {
  const { directory } = dependencies.dataStore;
  const { publicUrl } = dependencies.config;
  await assignTowns(dependencies);
  const fileCount = Math.max(1, Math.ceil((await directory.countVenues()) / SITEMAP_VENUE_COUNT));
  if (fileNumber === undefined && fileCount > 1) {
    const paths = Array.from({ length: fileCount }, (_, index) => `/sitemap.xml?page=${index + 1}`);
    return serializeSitemap("sitemapindex", publicUrl, paths);
  }

  const fileIndex = (fileNumber ?? 1) - 1;
  if (fileIndex >= fileCount) throw new NotFoundError("page", String(fileNumber));
  const offset = fileIndex * SITEMAP_VENUE_COUNT;
  const towns = await directory.listTowns({ offset, limit: SITEMAP_VENUE_COUNT });
  const venueIds = await directory.listIdsInRange(...getIdRange(fileIndex, fileCount));
  return serializeSitemap("urlset", publicUrl, [
    ...(fileIndex === 0 ? STATIC_PATHS : []),
    ...towns.map(({ townKey }) => `/town/${townKey}`),
    ...venueIds.flatMap((id) => [`/venue/${id}`, `/venue/${id}/menu`]),
  ]);
}
