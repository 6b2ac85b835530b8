import { blockListSchema, type BlockedUser, type List } from "@decivino/validators";
import { noContentSchema, type Transport } from "../transport";

export type BlocksResource = {
  listUsers: () => Promise<List<BlockedUser>>;
  blockUser: (userId: string) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
};

export function createBlocksResource(sendRequest: Transport): BlocksResource {
  return {
    listUsers: () => sendRequest({ method: "GET", path: "/blocks", schema: blockListSchema }),
    blockUser: (userId) =>
      sendRequest({ method: "PUT", path: `/blocks/${userId}`, schema: noContentSchema }),
    unblockUser: (userId) =>
      sendRequest({ method: "DELETE", path: `/blocks/${userId}`, schema: noContentSchema }),
  };
}
