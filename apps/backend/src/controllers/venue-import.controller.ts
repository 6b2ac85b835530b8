import type { StoreDependencies } from "../dependencies";
import type { ImportReport } from "../spreadsheets/import-report";
import { planVenueImport, type VenueImportPlan } from "../spreadsheets/venues/plan-venue-import";
import { readVenueList } from "../spreadsheets/venues/read-venue-list";

export type VenueImportResult = { plan: VenueImportPlan; report: ImportReport };

/** Writes nothing on a dry run or when the report has an error. */
export async function importVenues(
  { dataStore, clock }: StoreDependencies,
  bytes: Uint8Array,
  { approve, dryRun }: { approve: boolean; dryRun: boolean },
): Promise<VenueImportResult> {
  const list = await readVenueList(bytes);

  return dataStore.runTransaction(async (transaction) => {
    const storedVenues = await transaction.venues.lockVenuesByName(
      list.venues.map(({ fields }) => fields.name),
    );
    const operatorLinks = await transaction.operators.listByVenues(
      storedVenues.map(({ id }) => id),
    );
    const operatedVenueIds = new Set(operatorLinks.map(({ venueId }) => venueId));
    const plan = planVenueImport(list, storedVenues, {
      operatedVenueIds,
      approve,
      now: clock.now(),
    });

    if (!dryRun && list.report.errors.length === 0) {
      await transaction.venues.saveVenues([...plan.created, ...plan.updated]);
    }
    return { plan, report: list.report };
  });
}
