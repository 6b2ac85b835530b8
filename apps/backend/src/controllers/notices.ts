import { randomUUID } from "node:crypto";
import type { Repositories } from "../data-store/data-store";
import type { Notice, VenueNotice } from "../models/notice.model";

/** Mails `content` to the user once `transaction` has committed. */
export async function enqueueNotice(
  transaction: Repositories,
  userId: string,
  content: Notice,
  now: Date,
): Promise<void> {
  const id = randomUUID();
  await transaction.notices.insertNotice({ id, userId, content, createdAt: now.toISOString() });
  await transaction.jobs.enqueueJob({ type: "notice_mail", noticeId: id });
}

export function createVenueNotice(
  kind: VenueNotice["kind"],
  { id, name, address }: VenueNotice["venue"],
  reason: string | null,
): VenueNotice {
  return { kind, venue: { id, name, address }, reason };
}
