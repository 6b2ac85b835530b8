import { accountResource } from "./account";
import { adminResource } from "./admin";
import { authResource } from "./auth";
import { blocksResource } from "./blocks";
import { claimsResource } from "./claims";
import { eventsResource } from "./events";
import { favouritesResource } from "./favourites";
import { operatorResource } from "./operator";
import { operatorWinesResource } from "./operator-wines";
import { placesResource } from "./places";
import { reportsResource } from "./reports";
import { serviceResource } from "./service";
import { subscriptionsResource } from "./subscriptions";
import { teamsResource } from "./teams";
import { venuesResource } from "./venues";
import { wineImportResource } from "./wine-import";
import { winesResource } from "./wines";

/** The backend's handlers, its OpenAPI document and the client are derived from these. */
export const API = {
  account: accountResource,
  admin: adminResource,
  auth: authResource,
  blocks: blocksResource,
  claims: claimsResource,
  events: eventsResource,
  favourites: favouritesResource,
  operator: operatorResource,
  operatorWines: operatorWinesResource,
  places: placesResource,
  reports: reportsResource,
  service: serviceResource,
  subscriptions: subscriptionsResource,
  teams: teamsResource,
  venues: venuesResource,
  wineImport: wineImportResource,
  wines: winesResource,
};
