import { API } from "@decivino/common";
import {
  createReport,
  listAdminReports,
  listVenueReports,
  resolveReportGroup,
} from "../controllers/reports.controller";
import { defineRoute } from "./define-route";

export const reportRoutes = [
  defineRoute(API.reports.createReport, (dependencies, { session, body }) =>
    createReport(dependencies, session.user.id, body),
  ),
  defineRoute(API.operator.listReports, (dependencies, { params }) =>
    listVenueReports(dependencies, params.id),
  ),
  defineRoute(API.operator.resolveReport, (dependencies, { params }) =>
    resolveReportGroup(dependencies, params.id),
  ),
  defineRoute(API.admin.listReports, (dependencies, { query }) =>
    listAdminReports(dependencies, query.cursor),
  ),
  defineRoute(API.admin.resolveReport, (dependencies, { params }) =>
    resolveReportGroup(dependencies, params.id),
  ),
];
