import { API } from "@decivino/common";
import { createNewMember } from "../../screenshots/accounts";
import {
  fillField,
  goOffline,
  pressControl,
  restartApp,
  waitForText,
} from "../../screenshots/steps";
import type { TestBackend } from "../../support/test-backend";
import type { WriteCase } from "../write-case";

const saveForm = pressControl("common.save");
const openRatingActions = pressControl("moderation.openActions");
const deleteRating = [pressControl("rating.delete"), pressControl("common.delete")];

/** The member has one favourite, subscription, venue rating, wine rating and blocked author. */
async function createActiveMember(backend: TestBackend) {
  const member = await createNewMember(backend);
  const { id, wines } = await backend.getVenueByName("Třetí deci");
  const [wine] = wines.sort((first, second) => second.ratingCount - first.ratingCount);
  await member.favourites.addVenue(id);
  await member.subscriptions.addVenue(id);
  await member.venues.upsertRating(id, { wine: 4, service: 4, ambience: 4, value: 4 });
  await member.wines.upsertRating(wine!.id, { stars: 4 });
  await member.blocks.blockUser((await backend.createMember()).session.user.id);
  return member;
}

const readState: WriteCase["readState"] = ({ account }) => account.account.exportData();
const NEW_MEMBER = { login: createNewMember, readState };
const ACTIVE_MEMBER = { login: createActiveMember, readState };

export const MEMBER_CASES: WriteCase[] = [
  {
    ...NEW_MEMBER,
    name: "adding a favourite",
    endpoint: API.favourites.addVenue,
    path: "/venue/:venue",
    steps: [pressControl("favourites.add")],
    recoverySteps: [pressControl("common.tabs.favourites", "tab"), waitForText(/^Třetí deci/)],
    expectedState: { favourites: [{ venueName: "Třetí deci" }] },
  },
  {
    ...ACTIVE_MEMBER,
    name: "removing a favourite",
    endpoint: API.favourites.removeVenue,
    path: "/favourites",
    steps: [pressControl("common.edit"), pressControl("favourites.removeVenue")],
    recoverySteps: [waitForText("favourites.empty")],
    expectedState: { favourites: [] },
  },
  {
    ...NEW_MEMBER,
    name: "subscribing",
    endpoint: API.subscriptions.addVenue,
    path: "/venue/:venue",
    steps: [pressControl("venue.subscribeToEvents")],
    recoverySteps: [waitForText("venue.subscribed")],
    expectedState: { subscriptions: [{ venueName: "Třetí deci" }] },
  },
  {
    ...ACTIVE_MEMBER,
    name: "unsubscribing",
    endpoint: API.subscriptions.removeVenue,
    path: "/account/subscriptions",
    steps: [pressControl("subscriptions.removeVenue")],
    recoverySteps: [waitForText("subscriptions.empty")],
    expectedState: { subscriptions: [] },
  },
  {
    ...NEW_MEMBER,
    name: "rating a wine",
    endpoint: API.wines.upsertRating,
    path: "/wine/:wine",
    steps: [pressControl("rating.rateWine"), pressControl(/^4/, "radio"), saveForm],
    recoverySteps: [
      pressControl(/^2/, "radio"),
      saveForm,
      waitForText("rating.saved"),
      goOffline,
      restartApp,
      waitForText("rating.edit"),
    ],
    expectedState: { ratings: [{ stars: 2 }] },
  },
  {
    ...ACTIVE_MEMBER,
    name: "rating a venue",
    endpoint: API.venues.upsertRating,
    path: "/venue/:venue/rate",
    steps: [fillField("rating.comment", "Cosy."), saveForm],
    recoverySteps: [saveForm, waitForText("rating.saved")],
    expectedState: { ratings: [{ type: "wine" }, { comment: "Cosy." }] },
  },
  {
    ...ACTIVE_MEMBER,
    name: "deleting a wine rating",
    endpoint: API.wines.deleteRating,
    path: "/wine/:wine",
    steps: deleteRating,
    recoverySteps: [waitForText("rating.rateWine")],
    expectedState: { ratings: [{ type: "venue" }] },
  },
  {
    ...ACTIVE_MEMBER,
    name: "deleting a venue rating",
    endpoint: API.venues.deleteRating,
    path: "/venue/:venue/ratings",
    steps: deleteRating,
    recoverySteps: [waitForText("rating.add")],
    expectedState: { ratings: [{ type: "wine" }] },
  },
  {
    ...NEW_MEMBER,
    name: "reporting a venue",
    endpoint: API.reports.createReport,
    path: "/venue/:venue",
    steps: [
      pressControl("venue.listing.report"),
      pressControl("moderation.reason.closed_permanently", "radio"),
      pressControl("moderation.report.submit"),
    ],
    recoverySteps: [
      pressControl("moderation.reason.wrong_hours", "radio"),
      pressControl("moderation.report.submit"),
      waitForText("moderation.report.sent"),
    ],
    expectedState: { reports: [{ reason: "wrong_hours" }] },
  },
  ...[API.reports.createReport, API.blocks.blockUser].map((endpoint) => ({
    ...NEW_MEMBER,
    name: `reporting and blocking an author, at ${endpoint.path},`,
    endpoint,
    path: "/wine/:wine",
    steps: [
      openRatingActions,
      pressControl("moderation.block.action"),
      pressControl("moderation.report.option", "switch"),
      pressControl("moderation.reason.spam", "radio"),
      pressControl("moderation.reportAndBlock.submit"),
    ],
    recoverySteps: [
      pressControl("moderation.reportAndBlock.submit"),
      waitForText("moderation.report.sentAndBlocked"),
    ],
    expectedState: { reports: [{ reason: "spam" }], blocks: [{ userId: expect.any(String) }] },
  })),
  {
    ...ACTIVE_MEMBER,
    name: "unblocking an author",
    endpoint: API.blocks.unblockUser,
    path: "/account/blocked",
    steps: [pressControl("profile.blocked.unblockUser")],
    recoverySteps: [waitForText("profile.blocked.empty")],
    expectedState: { blocks: [] },
  },
];
