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
import type { AppContext } from "../http/app-context";
import { createJsonResponse, createResponse } from "../http/responses";
import { BINARY_SCHEMA, defineRoute } from "./define-route";

const CSV_ROUTE = {
  method: "get",
  access: { operatorOf: "venue" },
  params: idParamsSchema,
  query: wineExportQuerySchema,
  customResponses: {
    200: {
      description: "UTF-8 CSV with a byte order mark",
      content: { "text/csv": { schema: BINARY_SCHEMA } },
    },
  },
} as const;

function createCsvResponse(context: AppContext, csv: string, fileName: string): Response {
  return createResponse(context, csv, {
    headers: {
      "Content-Type": "text/csv; charset=utf-8",
      "Content-Disposition": `attachment; filename="${fileName}"`,
    },
  });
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
  defineRoute(
    {
      ...CSV_ROUTE,
      path: "/operator/venues/{id}/wines/export",
      summary: "Export the active wines",
    },
    async (dependencies, { context, session, params, query }) => {
      const csv = await exportWines(
        dependencies,
        params.id,
        query.language ?? session.user.language,
      );
      return createCsvResponse(context, csv, "wine-list.csv");
    },
  ),
  defineRoute(
    {
      ...CSV_ROUTE,
      path: "/operator/venues/{id}/wines/template",
      summary: "Get an example wine list in the venue's currency",
    },
    async (dependencies, { context, session, params, query }) => {
      const csv = await getWineListTemplate(
        dependencies,
        params.id,
        query.language ?? session.user.language,
      );
      return createCsvResponse(context, csv, "wine-list-template.csv");
    },
  ),
];
