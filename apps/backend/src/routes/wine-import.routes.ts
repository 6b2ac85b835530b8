import {
  errorResponseSchema,
  idParamsSchema,
  LIMITS,
  wineExportQuerySchema,
  wineImportQuerySchema,
  wineImportResultSchema,
} from "@decivino/validators";
import {
  exportWines,
  getWineListTemplate,
  importWines,
} from "../controllers/wine-import.controller";
import { createJsonResponse, createResponse } from "../http/responses";
import { BINARY_SCHEMA, defineRoute, type Route, HTML_CONTENT } from "./define-route";

function defineCsvRoute(name: string, summary: string, createCsv: typeof exportWines): Route {
  return defineRoute(
    {
      method: "get",
      path: `/operator/venues/{id}/wines/${name}`,
      summary,
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      query: wineExportQuerySchema,
      customResponses: {
        200: {
          description: "UTF-8 CSV with a byte order mark",
          content: { "text/csv": { schema: BINARY_SCHEMA } },
        },
      },
    },
    async (dependencies, { context, session, params, query }) => {
      const csv = await createCsv(dependencies, params.id, query.language ?? session.user.language);
      return createResponse(context, csv, {
        headers: {
          "Content-Type": "text/csv; charset=utf-8",
          "Content-Disposition": `attachment; filename="wine-list-${name}.csv"`,
        },
      });
    },
  );
}

export const wineImportRoutes = [
  defineRoute(
    {
      method: "post",
      path: "/operator/venues/{id}/wines/import",
      summary: "Import a wine list from CSV, TSV or XLSX",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      query: wineImportQuerySchema,
      maxUploadBytes: LIMITS.spreadsheetBytes,
      response: wineImportResultSchema,
      customResponses: {
        400: {
          description: "Row errors, unless dryRun is set, or an invalid parameter",
          content: {
            "application/json": { schema: wineImportResultSchema.or(errorResponseSchema) },
            ...HTML_CONTENT,
          },
        },
      },
    },
    async (dependencies, { context, params, query }) => {
      const bytes = new Uint8Array(await context.req.arrayBuffer());
      const result = await importWines(dependencies, params.id, bytes, query);
      if (query.dryRun || result.errorCount === 0) return result;
      return createJsonResponse(context, JSON.stringify(result), { status: 400 });
    },
  ),
  defineCsvRoute("export", "Export the active wines", exportWines),
  defineCsvRoute("template", "Get an example list in the venue's currency", getWineListTemplate),
];
