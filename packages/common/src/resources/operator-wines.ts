import { inactiveWineQuerySchema, winePageSchema, wineSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const operatorWinesResource = {
  listInactive: {
    method: "get",
    path: "/operator/venues/{id}/wines/inactive",
    summary: "List a venue's inactive wines, most recently edited first",
    access: { operatorOf: "venue" },
    query: inactiveWineQuerySchema,
    response: winePageSchema,
  },
  getWine: {
    method: "get",
    path: "/operator/wines/{id}",
    summary: "Get an active or inactive wine",
    access: { operatorOf: "wine" },
    response: wineSchema,
  },
  deleteWine: {
    method: "delete",
    path: "/operator/wines/{id}",
    summary: "Delete a wine; its ratings stay in their authors' own lists",
    access: { operatorOf: "wine" },
  },
} as const satisfies Resource;
