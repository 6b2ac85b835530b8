import type { TestBackend } from "../../support/test-backend";
import { createNewMember, createNewOperator, NEW_VENUE_NAME } from "../accounts";
import type { Flow } from "../flow";
import { closeSheet, goBack, pressControl, waitForText } from "../steps";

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

export const OPERATOR_FLOWS: Flow[] = [
  {
    path: "/claims",
    login: "member",
    scenes: {
      "claims-empty": [],
      "new-venue-form": [pressControl("profile.listVenue")],
      "new-venue-invalid": [pressControl("claim.form.submit")],
      "new-venue-place-sheet": [pressControl("claim.location.search")],
    },
  },
  { path: "/venue/:venue/claim", login: "member", scenes: { "claim-form": [] } },
  {
    path: "/claims",
    login: createNewOperator,
    scenes: { claims: [], "claim-resubmission": [pressControl("claim.resubmit")] },
  },
  {
    path: "/operator/:venue",
    login: "operator",
    scenes: {
      console: [],
      "operator-profile": [pressControl("operator.profile.title")],
      "photo-deletion-sheet": [pressControl("operator.photo.deletion.action")],
      "operator-reports": [closeSheet, goBack, pressControl("operator.reports.title")],
      feedback: [goBack, pressControl("operator.feedback.title")],
      "feedback-wines": [pressControl("operator.feedback.tabs.wines", "radio")],
      "feedback-ratings": [pressControl("operator.feedback.tabs.ratings", "radio")],
      "reply-sheet": [pressControl("operator.reply.edit")],
      "reply-deletion-sheet": [pressControl("operator.reply.deletion.action")],
    },
  },
  {
    path: "/operator/:venue",
    login: "operator",
    venueName: "Réva & sůl",
    scenes: {
      "console-reminder": [],
      "operator-hours": [pressControl("operator.hours.title")],
      "day-hours-sheet": [pressControl(/\d:\d\d–/)],
      "operator-closure": [closeSheet, pressControl("operator.closures.add")],
    },
  },
  {
    path: "/operator/:venue/wines",
    login: "operator",
    scenes: {
      "operator-wines": [],
      "new-wine-form": [pressControl("operator.wines.add")],
      "new-wine-invalid": [pressControl("common.save")],
    },
  },
  { path: "/operator/:venue/wines/:wine", login: "operator", scenes: { "wine-form": [] } },
  {
    path: "/operator/:venue/events",
    login: "operator",
    scenes: {
      "operator-events": [],
      "past-event": [pressControl("operator.events.past", "radio"), pressControl(/\d:\d\d/)],
      "new-event-form": [goBack, pressControl("operator.events.add")],
      "date-picker": [pressControl("operator.eventForm.startDate")],
    },
  },
  {
    path: "/operator/:venue/events/:event",
    login: "operator",
    scenes: {
      "event-form": [],
      "event-cancellation-sheet": [pressControl("operator.cancellation.action")],
    },
  },
  {
    path: "/operator/:venue",
    login: createNewOperator,
    venueName: NEW_VENUE_NAME,
    scenes: {
      "console-empty": [],
      "operator-profile-empty": [pressControl("operator.profile.title")],
      "operator-wines-empty": [goBack, pressControl("operator.wines.title")],
      "operator-hours-empty": [goBack, pressControl("operator.hours.title")],
      "operator-events-empty": [goBack, pressControl("operator.events.title")],
      "operator-reports-empty": [goBack, pressControl("operator.reports.title")],
      "feedback-empty": [goBack, pressControl("operator.feedback.title")],
    },
  },
  {
    path: "/operator",
    login: signInToHiddenVenue,
    scenes: { "console-hidden-reason": [pressControl(/^Réva/, "radio")] },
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
];
