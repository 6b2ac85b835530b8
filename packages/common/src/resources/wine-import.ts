import {
  csvFileSchema,
  LIMITS,
  wineExportQuerySchema,
  wineImportQuerySchema,
  wineImportResultSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const wineImportResource = {
  importWines: {
    method: "post",
    path: "/operator/venues/{id}/wines/import",
    summary: "Import a wine list from CSV, TSV or XLSX",
    access: { operatorOf: "venue" },
    query: wineImportQuerySchema,
    maxUploadBytes: LIMITS.spreadsheetBytes,
    response: wineImportResultSchema,
    alternateResponse: {
      status: 400,
      description: "Row errors, unless dryRun is set, or an invalid parameter",
    },
  },
  exportWines: {
    method: "get",
    path: "/operator/venues/{id}/wines/export",
    summary: "Export the active wines",
    access: { operatorOf: "venue" },
    query: wineExportQuerySchema,
    response: csvFileSchema,
  },
  getTemplate: {
    method: "get",
    path: "/operator/venues/{id}/wines/template",
    summary: "Get an example list in the venue's currency",
    access: { operatorOf: "venue" },
    query: wineExportQuerySchema,
    response: csvFileSchema,
  },
} as const satisfies Resource;
