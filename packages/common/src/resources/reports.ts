import { createReportSchema, reportSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const reportsResource = {
  createReport: {
    method: "post",
    path: "/reports",
    summary: "Report an abusive rating or reply, or wrong venue or wine information",
    access: "contributor",
    body: createReportSchema,
    response: reportSchema,
    status: 201,
  },
} as const satisfies Resource;
