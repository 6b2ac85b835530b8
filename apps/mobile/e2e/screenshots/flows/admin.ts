import { signInWithEmptyQueues, signInWithUnclaimedVenues } from "../accounts";
import type { Flow } from "../flow";
import { closeSheet, fillField, goBack, pickFile, pressControl, waitForText } from "../steps";

const CUSTOMER_SHEET = {
  name: "zakaznici-2027.csv",
  mimeType: "text/csv",
  buffer: Buffer.from(
    [
      "Název;Ulice;PSČ;Město;E-mail;IČO",
      "Vinárna U Kalicha;Kozí 3;602 00;Brno;olga.novotna@u-kalicha.example;12345678",
      "Winiarnia Pod Różą;ul. Długa 5;;Kraków;;",
      "Sklep Na Návsi;Náves 1;;Lhota;sklep@na-navsi.example;",
      "Bistro U Mostu;Mostecká 9;;Praha 1;bistro@;",
    ].join("\n"),
  ),
};

const openQueue = (name: string) => pressControl(`admin.${name}.title`, "tab");

export const ADMIN_FLOWS: Flow[] = [
  {
    path: "/admin",
    login: signInWithUnclaimedVenues,
    scenes: {
      "admin-claims": [],
      "claim-actions-sheet": [pressControl("admin.moreActions")],
      "claim-approval-sheet": [closeSheet, pressControl("admin.approve")],
      "claim-rejection-sheet": [closeSheet, pressControl("admin.claims.reject")],
      "admin-reports": [closeSheet, openQueue("reports")],
      "admin-venues": [openQueue("venues")],
      "bulk-approval-sheet": [pressControl("admin.venues.bulk.approveAll")],
      "admin-ratings": [closeSheet, openQueue("ratings")],
      "admin-rating-sheet": [pressControl("admin.moreActions")],
      "rating-hiding-sheet": [pressControl("admin.ratings.hide")],
      "admin-hidden": [
        pressControl("moderation.reason.spam", "radio"),
        pressControl("admin.ratings.hide"),
        waitForText("admin.ratings.hidden"),
        pressControl("admin.ratings.views.hidden.filter", "radio"),
      ],
      "suspension-sheet": [
        pressControl("admin.moreActions"),
        pressControl("admin.users.suspend.author"),
      ],
      "admin-suspended": [
        pressControl("admin.users.suspension.confirm"),
        waitForText("admin.users.suspended"),
        pressControl("admin.ratings.views.suspended.filter", "radio"),
      ],
    },
  },
  {
    path: "/admin",
    login: signInWithEmptyQueues,
    scenes: {
      "admin-claims-empty": [],
      "admin-reports-empty": [openQueue("reports")],
      "admin-hidden-empty": [
        openQueue("ratings"),
        pressControl("admin.ratings.views.hidden.filter", "radio"),
      ],
      "admin-suspended-empty": [pressControl("admin.ratings.views.suspended.filter", "radio")],
      "admin-venues-empty": [
        openQueue("venues"),
        fillField("admin.venues.search", "qqxxzz", "searchbox"),
        waitForText("admin.venues.empty"),
      ],
    },
  },
  {
    path: "/admin",
    login: "admin",
    scenes: {
      "claim-reassignment-sheet": [pressControl(/^Vinárna U Sedmé kašny/)],
      "admin-venues-without-pin": [
        closeSheet,
        openQueue("venues"),
        pressControl("admin.venues.filter.noPin", "radio"),
      ],
      "admin-venue-sheet": [pressControl("admin.moreActions")],
      "venue-deletion-sheet": [pressControl("admin.venueDeletion.action")],
      "team-without-owner": [
        closeSheet,
        pressControl("admin.moreActions"),
        pressControl("team.invite.action.owner"),
      ],
      "venue-hiding-sheet": [
        goBack,
        pressControl("admin.venues.filter.approved", "radio"),
        pressControl("admin.venues.hide"),
      ],
    },
  },
  { path: "/admin/new-venue", login: "admin", scenes: { "admin-new-venue": [] } },
  {
    path: "/admin/import",
    login: "admin",
    scenes: {
      "venue-import": [],
      "venue-import-preview": [
        pickFile("venueImport.pickFile", CUSTOMER_SHEET),
        pressControl("venueImport.option.invite.title", "switch"),
      ],
      "venue-import-done": [
        pressControl("venueImport.importValid"),
        waitForText("venueImport.done"),
      ],
    },
  },
];
