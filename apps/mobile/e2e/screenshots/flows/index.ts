import { ADMIN_FLOWS } from "./admin";
import { DISCOVERY_FLOWS } from "./discovery";
import { EVENT_FLOWS } from "./events";
import { MEMBER_FLOWS } from "./member";
import { OPERATOR_FLOWS } from "./operator";
import { PUBLIC_PAGE_FLOWS } from "./public-pages";
import { REQUEST_STATE_FLOWS } from "./request-states";
import { TEAM_FLOWS } from "./team";
import { VENUE_FLOWS } from "./venue";
import { WINE_IMPORT_FLOWS } from "./wine-import";
import { WINE_FLOWS } from "./wines";

export const FLOWS_BY_AREA = {
  discovery: DISCOVERY_FLOWS,
  venue: VENUE_FLOWS,
  wines: WINE_FLOWS,
  events: EVENT_FLOWS,
  member: MEMBER_FLOWS,
  operator: OPERATOR_FLOWS,
  import: WINE_IMPORT_FLOWS,
  admin: ADMIN_FLOWS,
  team: TEAM_FLOWS,
  pages: PUBLIC_PAGE_FLOWS,
  states: REQUEST_STATE_FLOWS,
};
