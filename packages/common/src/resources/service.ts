import { healthSchema, serviceInfoSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const serviceResource = {
  getInfo: {
    method: "get",
    path: "/service-info",
    summary: "Get the service's contact address",
    access: "public",
    response: serviceInfoSchema,
  },
  checkHealth: {
    method: "get",
    path: "/health",
    summary: "Check that the database answers",
    access: "public",
    response: healthSchema,
  },
} as const satisfies Resource;
