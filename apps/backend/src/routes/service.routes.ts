import { API } from "@decivino/common";
import { defineRoute } from "./define-route";

export const serviceRoutes = [
  defineRoute(API.service.checkHealth, async ({ dataStore }) => {
    await dataStore.checkHealth();
    return { status: "ok" as const };
  }),
  defineRoute(
    {
      method: "get",
      path: "/health/live",
      summary: "Check that the process answers",
      access: "public",
    },
    () => undefined,
  ),
  defineRoute(API.service.getInfo, ({ config }) => ({ contactEmail: config.contactEmail })),
];
