import { about } from "./about";
import { admin } from "./admin";
import { auth } from "./auth";
import { browser } from "./browser";
import { claim } from "./claim";
import { common } from "./common";
import { discovery } from "./discovery";
import { errors } from "./errors";
import { event } from "./event";
import { favourites } from "./favourites";
import { legal } from "./legal";
import { moderation } from "./moderation";
import { notifications } from "./notifications";
import { onboarding } from "./onboarding";
import { operator } from "./operator";
import { profile } from "./profile";
import { rating } from "./rating";
import { reasons } from "./reasons";
import { subscriptions } from "./subscriptions";
import { team } from "./team";
import { validation } from "./validation";
import { venue } from "./venue";
import { venueImport } from "./venue-import";
import { vocabulary } from "./vocabulary";
import { wine } from "./wine";
import { wineImport } from "./wine-import";
import { wineSearch } from "./wine-search";

/** A getter keeps its module out of the app's start. */
export const appMessages = {
  about,
  get admin() {
    return admin;
  },
  auth,
  browser,
  claim,
  common,
  discovery,
  errors,
  event,
  favourites,
  legal,
  moderation,
  notifications,
  onboarding,
  get operator() {
    return operator;
  },
  profile,
  rating,
  reasons,
  subscriptions,
  get team() {
    return team;
  },
  validation,
  venue,
  get venueImport() {
    return venueImport;
  },
  vocabulary,
  wine,
  get wineImport() {
    return wineImport;
  },
  wineSearch,
};
