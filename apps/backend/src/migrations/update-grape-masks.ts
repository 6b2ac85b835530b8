import { listVarietyIndexes } from "@decivino/common";
import { sql, type Kysely } from "kysely";
import { encodeGrapeMask } from "../derived-data/grape-mask";

const BATCH_SIZE = 5000;

type WineRow = { id: string; searchText: string };

/** Recalculates every wine's mask. A migration calls it whenever `GRAPE_VARIETIES` has changed. */
export async function updateGrapeMasks(
  database: Kysely<unknown>,
  batchSize = BATCH_SIZE,
): Promise<void> {
  let rows: WineRow[] = [];
  do {
    const lastId: string | undefined = rows.at(-1)?.id;
    ({ rows } = await sql<WineRow>`
      select id, "searchText" from wines where ${lastId ? sql`id > ${lastId}` : true}
      order by id limit ${batchSize}
    `.execute(database));
    const masks = rows.map(({ searchText }) => encodeGrapeMask(listVarietyIndexes(searchText)));
    await sql`
      update wines set "grapeMask" = batch.mask
      from unnest(${rows.map(({ id }) => id)}::uuid[], ${masks}::bigint[]) batch (id, mask)
      where wines.id = batch.id and "grapeMask" <> batch.mask
    `.execute(database);
  } while (rows.length === batchSize);
}
