/** @jsxImportSource hono/jsx */
import { searchQuerySchema } from "@decivino/validators";
import { z } from "zod";
import { getTownListing, listTowns, searchDirectory } from "../controllers/directory.controller";
import { HomePage } from "../pages/HomePage";
import { readPageRequest } from "../pages/page-context";
import { SearchPage } from "../pages/SearchPage";
import { TownIndexPage } from "../pages/TownIndexPage";
import { TownPage } from "../pages/TownPage";
import { definePageRoute, pageNumberQuerySchema } from "./define-page-route";

const HOME_TOWN_COUNT = 24;
const INDEX_TOWN_COUNT = 120;

export const directoryRoutes = [
  definePageRoute({ path: "/", summary: "Get the home page" }, async (dependencies) => (
    <HomePage {...await listTowns(dependencies, HOME_TOWN_COUNT)} config={dependencies.config} />
  )),
  definePageRoute(
    {
      path: "/towns",
      summary: "Get the list of towns that have venues",
      query: pageNumberQuerySchema,
    },
    async (dependencies, { query }) => (
      <TownIndexPage
        {...await listTowns(dependencies, INDEX_TOWN_COUNT, query.page)}
        config={dependencies.config}
      />
    ),
  ),
  definePageRoute(
    {
      path: "/town/{country}/{slug}",
      summary: "Get a town's page",
      params: z.object({ country: z.string(), slug: z.string() }),
      query: pageNumberQuerySchema,
    },
    async (dependencies, { params, query }) => (
      <TownPage
        {...await getTownListing(dependencies, `${params.country}/${params.slug}`, query.page)}
        config={dependencies.config}
        now={dependencies.clock.now()}
      />
    ),
  ),
  definePageRoute(
    {
      path: "/search",
      summary: "Get the page of venues near a place, or with a name",
      query: z.object({
        q: searchQuerySchema.default(""),
        placeIndex: z.coerce.number().int().min(0).optional(),
      }),
    },
    async (dependencies, { context, query: { q, placeIndex } }) => {
      const { language } = readPageRequest(context);
      const results = await searchDirectory(dependencies, { q, language, placeIndex });
      return <SearchPage {...results} q={q} now={dependencies.clock.now()} />;
    },
  ),
];
