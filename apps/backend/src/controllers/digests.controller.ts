import { timingSafeEqual } from "node:crypto";
import type { BackendConfig, BackendDependencies } from "../dependencies";
import { RequestError } from "../errors";
import { DIGEST_KINDS, type DigestKind } from "../models/notice.model";
import { computeKeyedHash } from "./keyed-hash";

type DigestSubscription = { userId: string; kind: DigestKind };

/** The token does not expire, and allows nothing but turning one digest off. */
export function createUnsubscribeToken(
  config: Pick<BackendConfig, "authSecret">,
  { userId, kind }: DigestSubscription,
): string {
  return `${kind}.${userId}.${computeKeyedHash(config, `unsubscribe ${kind} ${userId}`)}`;
}

export function parseUnsubscribeToken(config: BackendConfig, token: string): DigestSubscription {
  const [kindText, userId = ""] = token.split(".");
  const kind = DIGEST_KINDS.find((candidate) => candidate === kindText);
  const received = Buffer.from(token);
  const expected = kind && Buffer.from(createUnsubscribeToken(config, { userId, kind }));
  if (!kind || received.length !== expected?.length || !timingSafeEqual(received, expected)) {
    throw new RequestError("not_found", "token is not an unsubscribe token of this service");
  }
  return { userId, kind };
}

export async function unsubscribeFromDigest(
  { dataStore, config }: BackendDependencies,
  token: string,
): Promise<DigestKind> {
  const { userId, kind } = parseUnsubscribeToken(config, token);
  await dataStore.users.updateUser(userId, { [`${kind}Enabled`]: false });
  return kind;
}
