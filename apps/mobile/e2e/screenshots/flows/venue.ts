import { createNewOperator, NEW_VENUE_NAME } from "../accounts";
import type { Flow } from "../flow";
import { closeSheet, fillField, goBack, pressControl, restartApp, waitForText } from "../steps";

export const VENUE_FLOWS: Flow[] = [
  {
    path: "/venue/:venue",
    login: "member",
    scenes: {
      venue: [],
      "venue-hours": [pressControl("venue.hours.today")],
      "venue-report-sheet": [pressControl("venue.listing.report")],
      "wine-list": [closeSheet, pressControl("wine.list.showAll")],
      "wine-list-no-match": [fillField("wine.list.search", "qqxxzz", "searchbox")],
      "venue-ratings": [goBack, pressControl("rating.all")],
      "rating-actions-sheet": [pressControl("moderation.openActions")],
      "rating-report-sheet": [pressControl("moderation.report.title.rating")],
    },
  },
  { path: "/venue/:venue", venueName: "Poslední hrozen", scenes: { "venue-closed": [] } },
  {
    path: "/venue/:venue",
    login: createNewOperator,
    venueName: NEW_VENUE_NAME,
    scenes: { "venue-empty": [] },
  },
  {
    path: "/venue/:venue/rate",
    login: "member",
    scenes: {
      "venue-rating-form": [pressControl(/^4/, "radio")],
      "venue-rating-invalid": [pressControl("common.save")],
      "discard-sheet": [goBack],
    },
  },
  {
    path: "/wine/:wine",
    login: "member",
    scenes: {
      wine: [],
      "wine-rating-sheet": [pressControl("rating.rateWine"), pressControl(/^4/, "radio")],
      "wine-rated": [pressControl("common.save")],
      "wine-report-sheet": [restartApp, pressControl("wine.report")],
      "wine-other-offers": [closeSheet, waitForText("wine.otherOffers.title")],
    },
  },
  { path: "/venue/:venue/events", scenes: { events: [] } },
  {
    path: "/event/:event",
    scenes: {
      event: [],
      "event-in-calendar": [pressControl("event.calendar.add")],
      "event-duplicate-sheet": [restartApp, pressControl("event.calendar.added")],
    },
  },
  { path: "/event/:cancelledEvent", scenes: { "event-cancelled": [] } },
  { path: "/about-system", scenes: { "about-system": [] } },
  { path: "/unknown", scenes: { "not-found": [] } },
];
