import { createAccountResource, type AccountResource } from "./resources/account";
import { createAdminResource, type AdminResource } from "./resources/admin";
import { createAuthResource, type AuthResource } from "./resources/auth";
import { createBlocksResource, type BlocksResource } from "./resources/blocks";
import { createClaimsResource, type ClaimsResource } from "./resources/claims";
import { createEventsResource, type EventsResource } from "./resources/events";
import { createFavouritesResource, type FavouritesResource } from "./resources/favourites";
import { createOperatorResource, type OperatorResource } from "./resources/operator";
import { createPlacesResource, type PlacesResource } from "./resources/places";
import { createReportsResource, type ReportsResource } from "./resources/reports";
import { createServiceResource, type ServiceResource } from "./resources/service";
import { createSubscriptionsResource, type SubscriptionsResource } from "./resources/subscriptions";
import { createVenuesResource, type VenuesResource } from "./resources/venues";
import { createWineImportResource, type WineImportResource } from "./resources/wine-import";
import { createWinesResource, type WinesResource } from "./resources/wines";
import type { Transport } from "./transport";

export type BackendClient = {
  account: AccountResource;
  admin: AdminResource;
  auth: AuthResource;
  blocks: BlocksResource;
  claims: ClaimsResource;
  events: EventsResource;
  favourites: FavouritesResource;
  operator: OperatorResource;
  places: PlacesResource;
  reports: ReportsResource;
  service: ServiceResource;
  subscriptions: SubscriptionsResource;
  venues: VenuesResource;
  wineImport: WineImportResource;
  wines: WinesResource;
};

export function createBackendClient(transport: Transport): BackendClient {
  return {
    account: createAccountResource(transport),
    admin: createAdminResource(transport),
    auth: createAuthResource(transport),
    blocks: createBlocksResource(transport),
    claims: createClaimsResource(transport),
    events: createEventsResource(transport),
    favourites: createFavouritesResource(transport),
    operator: createOperatorResource(transport),
    places: createPlacesResource(transport),
    reports: createReportsResource(transport),
    service: createServiceResource(transport),
    subscriptions: createSubscriptionsResource(transport),
    venues: createVenuesResource(transport),
    wineImport: createWineImportResource(transport),
    wines: createWinesResource(transport),
  };
}
