import type { Database } from "../database/tables";
import type { ImportHistoryRecord } from "../models/import-history.model";

export type ImportHistoryRepository = {
  findByVenue: (venueId: string) => Promise<ImportHistoryRecord | undefined>;
  saveHistory: (record: ImportHistoryRecord) => Promise<void>;
};

export function createImportHistoryRepository(database: Database): ImportHistoryRepository {
  return {
    findByVenue: (venueId) =>
      database
        .selectFrom("importHistories")
        .selectAll()
        .where("venueId", "=", venueId)
        .executeTakeFirst(),

    async saveHistory(record) {
      await database
        .insertInto("importHistories")
        .values(record)
        .onConflict((conflict) =>
          conflict
            .column("venueId")
            .doUpdateSet((builder) => ({ history: builder.ref("excluded.history") })),
        )
        .execute();
    },
  };
}
