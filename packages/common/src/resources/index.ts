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

/**
 * The backend's handlers, its OpenAPI document and the client are derived from these.
 * A getter keeps its module out of the app's start.
 */
export const API = {
  account: accountResource,
  get admin() {
    return adminResource;
  },
  auth: authResource,
  blocks: blocksResource,
  claims: claimsResource,
  events: eventsResource,
  favourites: favouritesResource,
  get operator() {
    return operatorResource;
  },
  get operatorWines() {
    return operatorWinesResource;
  },
  places: placesResource,
  reports: reportsResource,
  service: serviceResource,
  subscriptions: subscriptionsResource,
  get teams() {
    return teamsResource;
  },
  venues: venuesResource,
  get wineImport() {
    return wineImportResource;
  },
  wines: winesResource,
};
