import {
  accountExportSchema,
  pageQuerySchema,
  pushTokenSchema,
  ratingDetailPageSchema,
  taskCountsSchema,
  updateUserSchema,
  userSchema,
} from "@decivino/validators";
import type { Resource } from "../endpoint";

export const accountResource = {
  getUser: {
    method: "get",
    path: "/me",
    summary: "Get the account",
    access: "member",
    response: userSchema,
  },
  updateUser: {
    method: "patch",
    path: "/me",
    summary: "Change the display name, language or notification settings",
    access: "member",
    body: updateUserSchema,
    response: userSchema,
  },
  deleteAccount: {
    method: "delete",
    path: "/me",
    summary: "Delete the account and its data",
    access: "member",
  },
  getTaskCounts: {
    method: "get",
    path: "/me/counts",
    summary: "Count the claims, reports and venues that concern the caller",
    access: "member",
    response: taskCountsSchema,
  },
  exportData: {
    method: "get",
    path: "/me/export",
    summary: "Export the account's data",
    access: "member",
    response: accountExportSchema,
  },
  listRatings: {
    method: "get",
    path: "/me/ratings",
    summary: "List the caller's ratings, newest first",
    access: "member",
    query: pageQuerySchema,
    response: ratingDetailPageSchema,
  },
  registerPushToken: {
    method: "put",
    path: "/me/push-token",
    summary: "Register the push token of the session's device",
    access: "member",
    body: pushTokenSchema,
  },
} as const satisfies Resource;
