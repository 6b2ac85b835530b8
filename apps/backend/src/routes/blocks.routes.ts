import { API } from "@decivino/common";
import { blockUser, listBlockedUsers } from "../controllers/blocks.controller";
import { defineRoute } from "./define-route";

export const blockRoutes = [
  defineRoute(API.blocks.listUsers, (dependencies, { session }) =>
    listBlockedUsers(dependencies, session.user.id),
  ),
  defineRoute(API.blocks.blockUser, (dependencies, { session, params }) =>
    blockUser(dependencies, session.user.id, params.userId),
  ),
  defineRoute(API.blocks.unblockUser, ({ dataStore }, { session, params }) =>
    dataStore.blocks.removeBlock(session.user.id, params.userId),
  ),
];
