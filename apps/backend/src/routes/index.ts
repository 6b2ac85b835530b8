import { accountDeletionRoutes } from "./account-deletion.routes";
import { accountRoutes } from "./account.routes";
import { adminRoutes } from "./admin.routes";
import { appLinkRoutes } from "./app-links.routes";
import { authRoutes } from "./auth.routes";
import { blockRoutes } from "./blocks.routes";
import { catalogRoutes } from "./catalog.routes";
import { claimRoutes } from "./claims.routes";
import { registerConsoleRoute } from "./console.routes";
import type { Route } from "./define-route";
import { eventRoutes } from "./events.routes";
import { directoryRoutes } from "./directory.routes";
import { feedbackRoutes } from "./feedback.routes";
import { registerOpenApiRoute } from "./openapi.routes";
import { operatorRoutes } from "./operator.routes";
import { pageFileRoutes } from "./page-files.routes";
import { pageRoutes } from "./pages.routes";
import { photoRoutes } from "./photos.routes";
import { ratingRoutes } from "./ratings.routes";
import { reportRoutes } from "./reports.routes";
import { serviceRoutes } from "./service.routes";
import { teamRoutes } from "./teams.routes";
import { unsubscribeRoutes } from "./unsubscribe.routes";
import { sitemapRoutes } from "./sitemap.routes";
import { venueLinkRoutes } from "./venue-links.routes";
import { wineImportRoutes } from "./wine-import.routes";
import { wineRoutes } from "./wines.routes";

export const ROUTES: Route[] = [
  ...serviceRoutes,
  ...catalogRoutes,
  ...wineRoutes,
  ...eventRoutes,
  ...photoRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...venueLinkRoutes,
  ...ratingRoutes,
  ...blockRoutes,
  ...claimRoutes,
  ...reportRoutes,
  ...operatorRoutes,
  ...teamRoutes,
  ...feedbackRoutes,
  ...adminRoutes,
  ...wineImportRoutes,
  ...pageRoutes,
  ...directoryRoutes,
  ...sitemapRoutes,
  ...pageFileRoutes,
  ...accountDeletionRoutes,
  ...unsubscribeRoutes,
  ...appLinkRoutes,
  registerConsoleRoute,
  registerOpenApiRoute,
];
