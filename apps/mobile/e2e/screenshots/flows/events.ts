import type { Flow, Step } from "../flow";
import { fillField, goOffline, pressControl, restartApp, waitForText } from "../steps";

const hideVenueAndOpenConsole: Step = async ({ backend, driver }) => {
  const { id } = await backend.getVenueByName("Třetí deci");
  await (await backend.signIn("admin")).admin.setVenueStatus(id, { status: "hidden" });
  await driver.restartApp(`/operator/${id}`);
};

export const EVENT_FLOWS: Flow[] = [
  {
    path: "/events",
    scenes: { "events-nearby": [], "events-nearby-cached": [goOffline, restartApp] },
  },
  {
    path: "/events",
    scenes: {
      "events-empty": [
        pressControl("wineSearch.changePlace"),
        fillField("discovery.search.label", "Gorzów Wielkopolski", "searchbox"),
        waitForText("discovery.search.places"),
        pressControl(/^Gorzów Wielkopolski/),
      ],
    },
  },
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
    path: "/profile",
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
