import { reportSchema, type CreateReportInput, type Report } from "@decivino/validators";
import type { Transport } from "../transport";

export type ReportsResource = {
  createReport: (report: CreateReportInput) => Promise<Report>;
};

export function createReportsResource(sendRequest: Transport): ReportsResource {
  return {
    createReport: (report) =>
      sendRequest({ method: "POST", path: "/reports", json: report, schema: reportSchema }),
  };
}
