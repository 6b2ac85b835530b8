import {
  adminReportPageSchema,
  createReportSchema,
  idParamsSchema,
  openReportListSchema,
  pageQuerySchema,
  reportSchema,
} from "@decivino/validators";
import {
  createReport,
  listAdminReports,
  listVenueReports,
  resolveReportGroup,
} from "../controllers/reports.controller";
import { defineRoute } from "./define-route";

export const reportRoutes = [
  defineRoute(
    {
      method: "post",
      path: "/reports",
      summary: "Report an abusive rating or reply, or wrong venue or wine information",
      access: "contributor",
      body: createReportSchema,
      response: reportSchema,
      status: 201,
    },
    (dependencies, { session, body }) => createReport(dependencies, session.user.id, body),
  ),
  defineRoute(
    {
      method: "get",
      path: "/operator/venues/{id}/reports",
      summary: "List a venue's open reports of wrong information, oldest first",
      access: { operatorOf: "venue" },
      params: idParamsSchema,
      response: openReportListSchema,
    },
    (dependencies, { params }) => listVenueReports(dependencies, params.id),
  ),
  defineRoute(
    {
      method: "post",
      path: "/operator/reports/{id}/resolve",
      summary: "Resolve a report of wrong information and its duplicates",
      access: { operatorOf: "report" },
      params: idParamsSchema,
    },
    (dependencies, { params }) => resolveReportGroup(dependencies, params.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/admin/reports",
      summary: "List all open reports, oldest first",
      access: "admin",
      query: pageQuerySchema,
      response: adminReportPageSchema,
    },
    (dependencies, { query }) => listAdminReports(dependencies, query.cursor),
  ),
  defineRoute(
    {
      method: "post",
      path: "/admin/reports/{id}/resolve",
      summary: "Resolve a report of any kind and its duplicates",
      access: "admin",
      params: idParamsSchema,
    },
    (dependencies, { params }) => resolveReportGroup(dependencies, params.id),
  ),
];
