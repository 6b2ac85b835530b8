import {
  accountExportSchema,
  pageQuerySchema,
  pushTokenSchema,
  ratingDetailPageSchema,
  updateUserSchema,
  userSchema,
} from "@decivino/validators";
import { deleteAccount, exportAccount, updateAccount } from "../controllers/account.controller";
import { listRatingDetails } from "../controllers/rating-lists.controller";
import { registerPushToken } from "../controllers/sessions.controller";
import { defineRoute } from "./define-route";

export const accountRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/me",
      summary: "Get the account",
      access: "member",
      response: userSchema,
    },
    (_, { session }) => session.user,
  ),
  defineRoute(
    {
      method: "patch",
      path: "/me",
      summary: "Change the display name, language or notification setting",
      access: "member",
      body: updateUserSchema,
      response: userSchema,
    },
    (dependencies, { session, body }) => updateAccount(dependencies, session.user, body),
  ),
  defineRoute(
    { method: "delete", path: "/me", summary: "Delete the account and its data", access: "member" },
    (dependencies, { session }) => deleteAccount(dependencies, session.user.id),
  ),
  defineRoute(
    {
      method: "get",
      path: "/me/export",
      summary: "Export the account's data",
      access: "member",
      response: accountExportSchema,
    },
    (dependencies, { session }) => exportAccount(dependencies, session.user),
  ),
  defineRoute(
    {
      method: "get",
      path: "/me/ratings",
      summary: "List the caller's ratings, newest first",
      access: "member",
      query: pageQuerySchema,
      response: ratingDetailPageSchema,
    },
    ({ dataStore }, { session, query }) =>
      listRatingDetails(dataStore, { userId: session.user.id }, query.cursor),
  ),
  defineRoute(
    {
      method: "put",
      path: "/me/push-token",
      summary: "Register the push token of the session's device",
      access: "member",
      body: pushTokenSchema,
    },
    (dependencies, { session, body }) => registerPushToken(dependencies, session, body),
  ),
];
