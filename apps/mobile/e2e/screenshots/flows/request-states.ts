import type { Flow } from "../flow";
import { goOffline, restartApp, setNetworkMode, waitForText } from "../steps";

/** Every screen that waits for the backend. */
const SCREENS_BY_NAME: Record<string, Omit<Flow, "scenes">> = {
  map: { path: "/" },
  "wine-search": { path: "/wines" },
  "events-nearby": { path: "/events" },
  venue: { path: "/venue/:venue" },
  "wine-list": { path: "/venue/:venue/wines" },
  events: { path: "/venue/:venue/events" },
  "venue-ratings": { path: "/venue/:venue/ratings" },
  wine: { path: "/wine/:wine" },
  event: { path: "/event/:event" },
  "venue-rating-form": { path: "/venue/:venue/rate", login: "member" },
  favourites: { path: "/favourites", login: "member" },
  "own-ratings": { path: "/account/ratings", login: "member" },
  subscriptions: { path: "/account/subscriptions", login: "member" },
  "blocked-authors": { path: "/account/blocked", login: "member" },
  claims: { path: "/claims", login: "member" },
  console: { path: "/operator/:venue", login: "operator" },
  "operator-wines": { path: "/operator/:venue/wines", login: "operator" },
  "operator-events": { path: "/operator/:venue/events", login: "operator" },
  "operator-profile": { path: "/operator/:venue/profile", login: "operator" },
  "operator-hours": { path: "/operator/:venue/hours", login: "operator" },
  "operator-reports": { path: "/operator/:venue/reports", login: "operator" },
  feedback: { path: "/operator/:venue/feedback", login: "operator" },
  admin: { path: "/admin", login: "admin" },
};

const waitForBanner = (state: "visible" | "hidden") => waitForText("common.offlineBanner", state);

export const REQUEST_STATE_FLOWS = Object.entries(SCREENS_BY_NAME).map(([name, screen]): Flow => ({
  ...screen,
  networkMode: "hang",
  scenes: {
    [`${name}-loading`]: [],
    [`${name}-error`]: [setNetworkMode("server-error"), restartApp, waitForBanner("visible")],
    // Reconnecting fetches the data that the screen then shows offline.
    [`${name}-offline`]: [
      goOffline,
      setNetworkMode("online"),
      waitForBanner("hidden"),
      goOffline,
      waitForBanner("visible"),
    ],
  },
}));
