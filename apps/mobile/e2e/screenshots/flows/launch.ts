import type { TestBackend } from "../../support/test-backend";
import { createNewMember } from "../accounts";
import type { Flow } from "../flow";
import { closeSheet, pickFile, pressControl, waitForText } from "../steps";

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

/** The rejected request repeats a listed venue. */
async function createDuplicateClaimant(backend: TestBackend) {
  const member = await createNewMember(backend);
  const { admin } = await backend.signIn("admin");
  const { address, lat, lng, country } = await backend.getVenueByName("Hanácká sklenka");
  const { id } = await member.claims.createClaim({
    venue: { name: "Vinárna Hanácká", address, lat, lng, country },
    message: "Máme dávkovač s argonem.",
  });
  await admin.rejectClaim(id, { reason: "This venue is already listed." });
  return member;
}

async function signInToHiddenVenue(backend: TestBackend) {
  const { admin } = await backend.signIn("admin");
  const { id } = await backend.getVenueByName("Réva & sůl");
  await admin.setVenueStatus(id, { status: "hidden", reason: "The venue has closed for good." });
  return backend.signIn("operator");
}

export const LAUNCH_FLOWS: Flow[] = [
  {
    path: "/invitations",
    login: "member",
    scenes: {
      invitations: [],
      "invitation-refusal-sheet": [pressControl("team.received.decline")],
      "console-without-pin": [closeSheet, pressControl("team.received.accept")],
      "venue-position": [pressControl("operator.position.action")],
    },
  },
  { path: "/invitations", login: "operator", scenes: { "invitations-empty": [] } },
  { path: "/account/notifications", login: "operator", scenes: { "mail-settings": [] } },
  {
    path: "/operator",
    login: signInToHiddenVenue,
    scenes: { "console-hidden-reason": [pressControl(/^Réva/, "radio")] },
  },
  {
    path: "/operator/:venue/team",
    login: "operator",
    scenes: {
      team: [],
      "invitation-sheet": [pressControl("team.invite.action.staff")],
      "member-removal-sheet": [
        closeSheet,
        pressControl("admin.moreActions"),
        pressControl("team.removal.action"),
      ],
      "team-departure-sheet": [closeSheet, pressControl("team.leave.action")],
    },
  },
  {
    path: "/claims",
    login: createDuplicateClaimant,
    scenes: {
      "claim-similar-venues": [pressControl("claim.resubmit"), waitForText("claim.similar.title")],
      "claim-withdrawal-sheet": [
        pressControl("claim.form.submit"),
        pressControl("claim.withdrawal.action"),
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
        pressControl("admin.venues.title", "tab"),
        pressControl("admin.venues.filter.noPin", "radio"),
      ],
      "admin-venue-sheet": [pressControl("admin.moreActions")],
      "venue-deletion-sheet": [pressControl("admin.venueDeletion.action")],
      "venue-hiding-sheet": [
        closeSheet,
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
