import { healthSchema, serviceInfoSchema } from "@decivino/validators";
import { defineRoute } from "./define-route";

export const serviceRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/health",
      summary: "Check that the database answers",
      access: "public",
      response: healthSchema,
    },
    async ({ dataStore }) => {
      await dataStore.checkConnection();
      return { status: "ok" as const };
    },
  ),
  defineRoute(
    {
      method: "get",
      path: "/health/live",
      summary: "Check that the process answers",
      access: "public",
    },
    () => undefined,
  ),
  defineRoute(
    {
      method: "get",
      path: "/service-info",
      summary: "Get the service's contact address",
      access: "public",
      response: serviceInfoSchema,
    },
    ({ config }) => ({ contactEmail: config.contactEmail }),
  ),
];
