import { catalogRoutes } from "./catalog.routes";
import type { Route } from "./define-route";
import { registerOpenApiRoute } from "./openapi.routes";
import { serviceRoutes } from "./service.routes";

export const ROUTES: Route[] = [...serviceRoutes, ...catalogRoutes, registerOpenApiRoute];
