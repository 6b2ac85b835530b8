import type { DataStore, Repositories } from "../data-store/data-store";
import { RequestError } from "../errors";
import type { UserRecord } from "../models/records";

/**
 * Runs `operation` with the user locked. One user's writes therefore run in sequence, and none
 * can overlap the deletion of their account.
 */
export function runUserTransaction<Result>(
  dataStore: DataStore,
  userId: string,
  operation: (transaction: Repositories, user: UserRecord) => Promise<Result>,
): Promise<Result> {
  return dataStore.runTransaction(async (transaction) => {
    const user = await transaction.users.lockUser(userId);
    if (!user) throw new RequestError("unauthenticated", "the account has been deleted");
    return operation(transaction, user);
  });
}
