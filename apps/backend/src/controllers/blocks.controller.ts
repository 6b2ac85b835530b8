import type { BlockedUser, List } from "@decivino/validators";
import type { StoreDependencies } from "../dependencies";
import { InvalidFieldError, NotFoundError } from "../errors";
import { indexById } from "./index-by-id";
import { runUserTransaction } from "./user-transaction";

export async function listBlockedUsers(
  { dataStore }: StoreDependencies,
  userId: string,
): Promise<List<BlockedUser>> {
  const blocks = await dataStore.blocks.listByUser(userId);
  const usersById = indexById(
    await dataStore.users.listUsers(blocks.map((block) => block.blockedUserId)),
  );
  return {
    items: blocks.map(({ blockedUserId, createdAt }) => ({
      userId: blockedUserId,
      displayName: usersById.get(blockedUserId)?.displayName ?? null,
      createdAt,
    })),
  };
}

export function blockUser(
  { dataStore, clock }: StoreDependencies,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId)
    throw new InvalidFieldError("userId", "must not be the caller's own ID");
  return runUserTransaction(dataStore, userId, async (transaction) => {
    const block = { userId, blockedUserId, createdAt: clock.now().toISOString() };
    if (!(await transaction.blocks.addBlock(block))) throw new NotFoundError("user", blockedUserId);
  });
}
