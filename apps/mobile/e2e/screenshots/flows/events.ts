import type { Flow, Step } from "../flow";
import { goOffline, pressControl, restartApp } from "../steps";

const hideVenueAndOpenConsole: Step = async ({ backend, driver }) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  await (await backend.signIn("admin")).admin.setVenueStatus(id, { status: "hidden" });
  await driver.restartApp(`/operator/${id}`);
};

export const EVENT_FLOWS: Flow[] = [
  { path: "/events", scenes: { "events-nearby": [], "events-offline": [goOffline, restartApp] } },
  { path: "/events", position: { lat: 49.4, lng: 15.59 }, scenes: { "events-empty": [] } },
  {
    path: "/operator/:venue/events/:event",
    login: "operator",
    scenes: {
      "event-repetition-sheet": [
        pressControl("operator.events.copy"),
        pressControl("operator.eventForm.repetition.title"),
      ],
      "event-series-form": [pressControl("operator.eventForm.repetition.weekly", "radio")],
    },
  },
  {
    path: "/operator/:venue",
    login: "operator",
    scenes: {
      "hidden-venue-photo": [hideVenueAndOpenConsole],
      "hidden-venue-cancellation-sheet": [
        pressControl("operator.events.title"),
        pressControl(/\d:\d\d/),
        pressControl("operator.cancellation.action"),
      ],
    },
  },
];
