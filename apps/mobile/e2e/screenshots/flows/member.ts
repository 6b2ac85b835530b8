import { LEGAL_DOCUMENTS } from "@decivino/common";
import type { TestBackend } from "../../support/test-backend";
import { createNewMember } from "../accounts";
import type { Flow } from "../flow";
import {
  closeSheet,
  enterMailedCode,
  fillField,
  goBack,
  goOffline,
  pressControl,
  restartAppAt,
  waitForText,
} from "../steps";

const NEW_EMAIL = "malgorzata.wisniewska@decivino.test";

const openFavourites = pressControl("common.tabs.favourites", "tab");
const openProfile = pressControl("common.tabs.profile", "tab");
const sendCode = pressControl("auth.email.submit");

/** The newest ratings are of a wine that has sold out, and of a venue that replied before an edit. */
async function signInWithOutdatedRatings(backend: TestBackend) {
  const member = await backend.signIn("member");
  const { operator } = await backend.signIn("operator");
  const { id, wines } = await backend.getVenueByName("Třetí deci");
  const scores = { wine: 5, service: 2, ambience: 4, value: 4 };
  const rating = await member.venues.upsertRating(id, {
    ...scores,
    comment: "Dlouho jsme čekali.",
  });
  await operator.upsertReply(rating.id, { reply: "Omlouváme se, posílili jsme obsluhu." });
  await member.venues.upsertRating(id, {
    ...scores,
    service: 4,
    comment: "Podruhé už bez čekání.",
  });
  await member.wines.upsertRating(wines[0]!.id, {
    stars: 5,
    note: "Meruňky, med a dlouhá dochuť.",
  });
  await operator.updateWine(wines[0]!.id, { active: false });
  return member;
}

async function createRevokedSession(backend: TestBackend) {
  const member = await backend.signIn("member");
  await member.auth.signOut();
  return member;
}

export const MEMBER_FLOWS: Flow[] = [
  {
    path: "/",
    isOnboarded: false,
    scenes: { onboarding: [], "onboarding-location": [pressControl("onboarding.confirmAge")] },
  },
  {
    path: "/favourites",
    scenes: {
      "favourites-guest": [],
      "profile-guest": [openProfile],
      "language-sheet": [pressControl("profile.language")],
      "sign-in": [closeSheet, pressControl("common.signIn")],
      "sign-in-terms-sheet": [pressControl("legal.documents.terms.title")],
      "sign-in-invalid": [closeSheet, sendCode],
      "sign-in-code": [fillField("auth.email.label", NEW_EMAIL), sendCode],
      "sign-in-name": [enterMailedCode(NEW_EMAIL)],
    },
  },
  {
    path: "/favourites",
    login: "member",
    scenes: {
      favourites: [],
      "favourites-editing": [pressControl("common.edit")],
      profile: [openProfile],
      "own-ratings": [pressControl("profile.ratings.title")],
      "rating-deletion-sheet": [pressControl("profile.ratings.delete")],
      subscriptions: [closeSheet, goBack, pressControl("subscriptions.title")],
      notifications: [goBack, pressControl("notifications.title")],
      "account-deletion": [goBack, pressControl("profile.deletion.title")],
      "account-deletion-sheet": [pressControl("profile.deletion.submit")],
      "profile-offline": [closeSheet, goBack, goOffline],
      "sign-out-sheet": [pressControl("profile.signOut")],
    },
  },
  {
    path: "/profile",
    login: createNewMember,
    scenes: {
      "own-ratings-empty": [pressControl("profile.ratings.title")],
      "subscriptions-empty": [goBack, pressControl("subscriptions.title")],
      "blocked-authors-empty": [goBack, pressControl("profile.blocked.title")],
      "favourites-empty": [openFavourites],
    },
  },
  {
    path: "/venue/:venue/ratings",
    login: "member",
    scenes: {
      "author-block-sheet": [
        pressControl("moderation.openActions"),
        pressControl("moderation.block.action"),
      ],
      "blocked-authors": [
        pressControl("moderation.block.submit"),
        restartAppAt("/account/blocked"),
      ],
    },
  },
  {
    path: "/account/ratings",
    login: signInWithOutdatedRatings,
    scenes: {
      "own-ratings-sold-out": [],
      "own-venue-ratings": [pressControl("common.tabs.venues", "radio")],
      "own-ratings-no-match": [fillField("profile.ratings.search", "qqxxzz", "searchbox")],
    },
  },
  {
    path: "/profile",
    login: createRevokedSession,
    scenes: { "sign-in-expired": [waitForText("auth.email.expiredTitle")] },
  },
  { path: "/account/name", login: "member", scenes: { "display-name": [] } },
  ...LEGAL_DOCUMENTS.map((name) => ({ path: `/legal/${name}`, scenes: { [`legal-${name}`]: [] } })),
];
