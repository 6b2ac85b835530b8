import type { Database } from "../database/tables";
import type { NoticeRecord } from "../models/notice.model";

export type NoticeRepository = {
  findNotice: (noticeId: string) => Promise<NoticeRecord | undefined>;
  insertNotice: (notice: NoticeRecord) => Promise<void>;
  deleteNotice: (noticeId: string) => Promise<void>;
  deleteCreatedBefore: (cutoff: Date) => Promise<void>;
};

export function createNoticeRepository(database: Database): NoticeRepository {
  return {
    findNotice: (noticeId) =>
      database.selectFrom("notices").selectAll().where("id", "=", noticeId).executeTakeFirst(),

    async insertNotice(notice) {
      await database.insertInto("notices").values(notice).execute();
    },

    async deleteNotice(noticeId) {
      await database.deleteFrom("notices").where("id", "=", noticeId).execute();
    },

    async deleteCreatedBefore(cutoff) {
      await database.deleteFrom("notices").where("createdAt", "<", cutoff.toISOString()).execute();
    },
  };
}
