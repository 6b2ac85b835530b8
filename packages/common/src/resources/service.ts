import {
  healthSchema,
  serviceInfoSchema,
  type Health,
  type ServiceInfo,
} from "@decivino/validators";
import type { Transport } from "../transport";

export type ServiceResource = {
  getInfo: () => Promise<ServiceInfo>;
  checkHealth: () => Promise<Health>;
};

export function createServiceResource(sendRequest: Transport): ServiceResource {
  return {
    getInfo: () => sendRequest({ method: "GET", path: "/service-info", schema: serviceInfoSchema }),
    checkHealth: () => sendRequest({ method: "GET", path: "/health", schema: healthSchema }),
  };
}
