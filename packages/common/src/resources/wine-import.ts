import {
  appliedReviewSchema,
  csvFileSchema,
  LIMITS,
  wineDraftQuerySchema,
  wineDraftSchema,
  wineExportQuerySchema,
  wineImportQuerySchema,
  wineImportResultSchema,
  wineReviewSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const wineImportResource = {
  createDraft: {
    method: "post",
    path: "/operator/venues/{id}/wines/import/draft",
    summary: "Read a menu or a table for review, without saving anything",
    access: { operatorOf: "venue" },
    query: wineDraftQuerySchema,
    maxUploadBytes: LIMITS.menuBytes,
    response: wineDraftSchema,
  },
  applyReview: {
    method: "post",
    path: "/operator/venues/{id}/wines/import/apply",
    summary: "Save a reviewed draft",
    access: { operatorOf: "venue" },
    body: wineReviewSchema,
    maxUploadBytes: LIMITS.wineReviewBytes,
    response: appliedReviewSchema,
  },
  importWines: {
    method: "post",
    path: "/operator/venues/{id}/wines/import",
    summary: "Import a wine list in one step; open questions are errors",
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
