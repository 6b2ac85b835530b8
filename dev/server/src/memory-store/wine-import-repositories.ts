import type { ImportHistoryRepository } from "@decivino/backend/repositories/import-histories.repository";
import { createAsyncRepository } from "./async-repository";
import type { OpenTable } from "./memory-tables";

export function createImportHistoryRepository(openTable: OpenTable): ImportHistoryRepository {
  const histories = openTable("importHistories");

  return createAsyncRepository({
    findByVenue: (venueId) => histories.findRow({ venueId }),
    saveHistory: (record) => histories.replaceRows({ venueId: record.venueId }, record),
  });
}
