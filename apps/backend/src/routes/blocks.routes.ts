import { blockListSchema, userIdParamsSchema } from "@decivino/validators";
import { blockUser, listBlockedUsers } from "../controllers/blocks.controller";
import { defineRoute } from "./define-route";

export const blockRoutes = [
  defineRoute(
    {
      method: "get",
      path: "/blocks",
      summary: "List the users that the caller has blocked",
      access: "member",
      response: blockListSchema,
    },
    (dependencies, { session }) => listBlockedUsers(dependencies, session.user.id),
  ),
  defineRoute(
    {
      method: "put",
      path: "/blocks/{userId}",
      summary: "Hide a user's ratings from the caller",
      access: "member",
      params: userIdParamsSchema,
    },
    (dependencies, { session, params }) => blockUser(dependencies, session.user.id, params.userId),
  ),
  defineRoute(
    {
      method: "delete",
      path: "/blocks/{userId}",
      summary: "Unblock a user",
      access: "member",
      params: userIdParamsSchema,
    },
    ({ dataStore }, { session, params }) =>
      dataStore.blocks.removeBlock(session.user.id, params.userId),
  ),
];
