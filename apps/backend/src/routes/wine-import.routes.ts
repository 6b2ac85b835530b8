import { API } from "@decivino/common";
import {
  applyWineReview,
  createWineDraft,
  exportWines,
  getWineListTemplate,
  importWines,
} from "../controllers/wine-import.controller";
import { createJsonResponse, createResponse } from "../http/responses";
import { defineRoute, type Route } from "./define-route";

function defineCsvRoute(
  endpoint: (typeof API.wineImport)["exportWines" | "getTemplate"],
  name: string,
  createCsv: typeof exportWines,
): Route {
  return defineRoute(endpoint, async (dependencies, { context, session, params, query }) => {
    const csv = await createCsv(dependencies, params.id, query.language ?? session.user.language);
    return createResponse(context, csv, {
      headers: {
        "Content-Type": "text/csv; charset=utf-8",
        "Content-Disposition": `attachment; filename="wine-list-${name}.csv"`,
      },
    });
  });
}

export const wineImportRoutes = [
  defineRoute(API.wineImport.createDraft, async (dependencies, { context, params, query }) =>
    createWineDraft(
      dependencies,
      params.id,
      new Uint8Array(await context.req.arrayBuffer()),
      query.columns,
    ),
  ),
  defineRoute(API.wineImport.applyReview, (dependencies, { params, body }) =>
    applyWineReview(dependencies, params.id, body),
  ),
  defineRoute(API.wineImport.importWines, async (dependencies, { context, params, query }) => {
    const bytes = new Uint8Array(await context.req.arrayBuffer());
    const result = await importWines(dependencies, params.id, bytes, query);
    if (query.dryRun || result.errorCount === 0) return result;
    return createJsonResponse(context, JSON.stringify(result), { status: 400 });
  }),
  defineCsvRoute(API.wineImport.exportWines, "export", exportWines),
  defineCsvRoute(API.wineImport.getTemplate, "template", getWineListTemplate),
];
