import { randomUUID } from "node:crypto";
import type { Repositories } from "../data-store/data-store";
import { RequestError } from "../errors";

type IdempotentCreation<Entity> = {
  /** The client-generated record ID, if the request has one. */
  id: string | undefined;
  userId: string;
  /** Names the kind of record and its parent. */
  scope: string;
  findRecord: (id: string) => Promise<Entity | undefined>;
  createRecord: (id: string) => Promise<Entity>;
};

/** Returns the earlier record when the same user repeats `id` in the same scope; other reuse is a conflict. */
export async function createRecordOnce<Entity>(
  transaction: Repositories,
  { id, userId, scope, findRecord, createRecord }: IdempotentCreation<Entity>,
): Promise<Entity> {
  if (id === undefined) return createRecord(randomUUID());

  const earlierKey = await transaction.idempotencyKeys.reserveKey({ recordId: id, userId, scope });
  const record = await findRecord(id);
  const isRepeat = earlierKey?.userId === userId && earlierKey.scope === scope;
  if (!isRepeat && (earlierKey || record)) {
    throw new RequestError("id_conflict", `id ${id} is already in use`);
  }
  return record ?? createRecord(id);
}
