import { LEGAL_DOCUMENTS } from "@decivino/common";
import { TEST_LOGINS } from "@decivino/dev-server/seed/test-logins";
import type { Flow, Step } from "../flow";
import { enterMailedCode, fillField, pressControl } from "../steps";

const PATHS_BY_NAME = {
  towns: "/towns",
  town: "/town/cz/brno",
  venue: "/venue/:venue",
  embed: "/venue/:venue/embed",
  menu: "/venue/:venue/menu",
  "table-card": "/venue/:venue/table-card",
  wine: "/wine/:wine",
  event: "/event/:event",
  "event-cancelled": "/event/:cancelledEvent",
  "not-found": "/unknown",
  ...Object.fromEntries(LEGAL_DOCUMENTS.map((name) => [name, `/legal/${name}`])),
};

const openWithdrawnPage =
  (type: "wine" | "event"): Step =>
  async ({ backend, driver, language }) => {
    const { operator, operatorWines } = await backend.signIn("operator");
    const listRecords = type === "wine" ? operatorWines.listInactive : operator.listPastEvents;
    const { items } = await listRecords((await backend.getVenueByName("Třetí deci")).id);
    await driver.installApp(`/${type}/${items[0]!.id}`, { language });
  };

export const PUBLIC_PAGE_FLOWS: Flow[] = [
  {
    path: "/",
    isPublicPage: true,
    scenes: {
      "page-home": [],
      "page-search": [
        fillField("pages.search.label", "Mikulov", "searchbox"),
        pressControl("pages.search.submit"),
      ],
      "page-deletion": [pressControl("profile.deletion.title", "link")],
      "page-deletion-code": [
        fillField("auth.email.label", TEST_LOGINS.member),
        pressControl("auth.email.submit"),
      ],
      "page-deletion-done": [
        enterMailedCode(TEST_LOGINS.member),
        pressControl("profile.deletion.submit"),
      ],
      "page-wine-sold-out": [openWithdrawnPage("wine")],
      "page-event-ended": [openWithdrawnPage("event")],
    },
  },
  ...Object.entries(PATHS_BY_NAME).map(([name, path]) => ({
    path,
    isPublicPage: true,
    scenes: { [`page-${name}`]: [] },
  })),
];
