import { blockListSchema } from "@decivino/validators";
import type { Resource } from "../endpoint";

export const blocksResource = {
  listUsers: {
    method: "get",
    path: "/blocks",
    summary: "List the users that the caller has blocked",
    access: "member",
    response: blockListSchema,
  },
  blockUser: {
    method: "put",
    path: "/blocks/{userId}",
    summary: "Hide a user's ratings from the caller",
    access: "member",
  },
  unblockUser: {
    method: "delete",
    path: "/blocks/{userId}",
    summary: "Unblock a user",
    access: "member",
  },
} as const satisfies Resource;
