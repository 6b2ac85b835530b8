import { hash, randomUUID } from "node:crypto";
import type { Repositories } from "../data-store/data-store";
import { RequestError } from "../errors";

type IdempotentCreation<Entity> = {
  /** The parsed request body, with the client-generated record ID if it has one. */
  input: { id?: string | undefined };
  userId: string;
  /** Names the kind of record and its parent. */
  scope: string;
  findRecord: (id: string) => Promise<Entity | undefined>;
  createRecord: (id: string) => Promise<Entity>;
  /** Applies `input` to the record that an earlier request created, with the effects of an edit. */
  correctRecord: (record: Entity) => Promise<Entity>;
};

/**
 * When the same user repeats `input.id` in the same scope, an identical input changes nothing and
 * a different input corrects the record. Any other reuse of the ID is a conflict.
 */
export async function createRecordOnce<Entity>(
  { idempotencyKeys }: Repositories,
  { input, userId, scope, findRecord, createRecord, correctRecord }: IdempotentCreation<Entity>,
): Promise<Entity> {
  const { id } = input;
  if (id === undefined) return createRecord(randomUUID());

  const inputHash = hash("sha256", JSON.stringify(input), "base64url");
  const earlierKey = await idempotencyKeys.reserveKey({ recordId: id, userId, scope, inputHash });
  const record = await findRecord(id);
  const isRepeat = earlierKey?.userId === userId && earlierKey.scope === scope;
  if (!isRepeat && (earlierKey || record)) {
    throw new RequestError("id_conflict", `id ${id} is already in use`);
  }
  if (!record) return createRecord(id);
  if (earlierKey?.inputHash === inputHash) return record;
  await idempotencyKeys.updateInputHash(id, inputHash);
  return correctRecord(record);
}
