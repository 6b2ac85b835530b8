import { LEGAL_DOCUMENTS } from "@decivino/common";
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
} from "../steps";

const NEW_EMAIL = "malgorzata.wisniewska@decivino.test";

const openFavourites = pressControl("common.tabs.favourites", "tab");
const openProfile = pressControl("common.tabs.profile", "tab");
const sendCode = pressControl("auth.email.submit");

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
      "blocked-authors": [
        pressControl("moderation.openActions"),
        pressControl("moderation.block.action"),
        restartAppAt("/account/blocked"),
      ],
    },
  },
  { path: "/account/name", login: "member", scenes: { "display-name": [] } },
  ...LEGAL_DOCUMENTS.map((name) => ({ path: `/legal/${name}`, scenes: { [`legal-${name}`]: [] } })),
];
