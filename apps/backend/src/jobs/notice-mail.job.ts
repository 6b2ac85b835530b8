import type { BackendDependencies } from "../dependencies";
import { renderNoticeMail } from "../mail/notice-messages";

export async function sendNoticeMail(
  { dataStore, mailSender, config }: BackendDependencies,
  noticeId: string,
): Promise<void> {
  const notice = await dataStore.notices.findNotice(noticeId);
  if (!notice) return;
  const [user] = await dataStore.users.listUsers([notice.userId]);
  if (user) await mailSender.send(await renderNoticeMail(user, notice.content, config));
  await dataStore.notices.deleteNotice(noticeId);
}
