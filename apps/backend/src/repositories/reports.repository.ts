import type { Page, Report } from "@decivino/validators";
import { sql, type SelectQueryBuilder } from "kysely";
import type { Database, Tables } from "../database/tables";
import type { ReportRecord } from "../models/records";
import { matchAnyValue } from "./conditions";
import { countRows } from "./count-rows";
import { selectChronologicalPage } from "./pagination";

/** The oldest of the open reports that share a target and a reason. */
export type ReportGroup = ReportRecord & {
  reportCount: number;
  /** The first `MAX_LISTED_REPORTERS` reporters. */
  reporterIds: string[];
};

export const MAX_LISTED_REPORTERS = 5;

type ReportFilter =
  | (Pick<Report, "targetType" | "targetId"> & Partial<Pick<Report, "reason">>)
  | Pick<ReportRecord, "userId">;

export type ReportRepository = {
  findReport: (reportId: string) => Promise<ReportRecord | undefined>;
  /** Open and resolved reports, of any target unless `targetIds` is given. */
  listByUser: (userId: string, targetIds?: string[]) => Promise<ReportRecord[]>;
  /** Oldest first. */
  listGroupsByVenues: (venueIds: string[]) => Promise<ReportGroup[]>;
  /** Oldest first. */
  listGroupPage: (cursor: string | undefined) => Promise<Page<ReportGroup>>;
  countGroups: () => Promise<number>;
  saveReport: (report: ReportRecord) => Promise<void>;
  resolveReports: (filter: ReportFilter) => Promise<void>;
};

const OPEN_GROUP_MEMBERS = sql`
  reports as sibling
  where not sibling.resolved
    and (sibling."targetType", sibling."targetId", sibling.reason)
      = (reports."targetType", reports."targetId", reports.reason)`;

const IS_OLDEST_OF_OPEN_GROUP = sql<boolean>`
  not reports.resolved and not exists (
    select from ${OPEN_GROUP_MEMBERS}
      and (sibling."createdAt", sibling.id) < (reports."createdAt", reports.id)
  )`;

const REPORTER_IDS = sql<string[]>`
  array(
    select sibling."userId" from ${OPEN_GROUP_MEMBERS}
    order by sibling."createdAt", sibling.id limit ${sql.lit(MAX_LISTED_REPORTERS)}
  )`;

export function createReportRepository(database: Database): ReportRepository {
  const reports = database.selectFrom("reports");
  const selectGroups = (): SelectQueryBuilder<Tables, "reports", ReportGroup> =>
    reports
      .selectAll()
      .select(sql<number>`(select count(*) from ${OPEN_GROUP_MEMBERS})`.as("reportCount"))
      .select(REPORTER_IDS.as("reporterIds"))
      .where(IS_OLDEST_OF_OPEN_GROUP);

  return {
    findReport: (reportId) => reports.selectAll().where("id", "=", reportId).executeTakeFirst(),

    listByUser(userId, targetIds) {
      const query = reports.selectAll().where("userId", "=", userId);
      return (targetIds ? query.where(matchAnyValue("targetId", targetIds)) : query).execute();
    },

    listGroupsByVenues: (venueIds) =>
      selectGroups()
        .where(matchAnyValue("venueId", venueIds))
        .orderBy("createdAt")
        .orderBy("id")
        .execute(),

    listGroupPage: (cursor) => selectChronologicalPage(selectGroups(), "asc", cursor),

    countGroups() {
      const groups = reports
        .select(["targetId", "reason", "targetType"])
        .distinct()
        .where(sql<boolean>`not resolved`);
      return countRows(database.selectFrom(groups.as("groups")));
    },

    async saveReport(report) {
      await database
        .insertInto("reports")
        .values(report)
        .onConflict((conflict) => conflict.column("id").doUpdateSet(report))
        .execute();
    },

    async resolveReports(filter) {
      await database
        .updateTable("reports")
        .set({ resolved: true })
        .where((builder) => builder.and({ ...filter, resolved: false }))
        .execute();
    },
  };
}
