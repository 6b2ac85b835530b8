import fc from "fast-check";
import pg from "pg";
import { describe, expect, onTestFinished } from "vitest";
import { openPostgresDataStore } from "../data-store/postgres-data-store";
import { calculateSearchMasks } from "../derived-data/search-masks";
import { createLogger } from "../logger";
import { it } from "./support/fixtures";
import { PRAGUE } from "./support/record-factories";

describe.each(["searchMask", "venueMask"])("%s", (maskName) => {
  function passesMask(text: string, substring: string) {
    const [textMask, substringMask] = [text, substring].map((value) =>
      BigInt(calculateSearchMasks(value)[maskName].replace("x", "0x")),
    );
    return (textMask & substringMask) === substringMask;
  }

  it("passes every substring of a text", () => {
    const part = fc.string({ unit: fc.constantFrom(..." ab+ß𝔞\ue000\ue001") });
    fc.assert(
      fc.property(part, part, part, (prefix, substring, suffix) => {
        expect(passesMask(prefix + substring + suffix, substring)).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.for([" merlot", " rieder", " red ", "\ue001"])("rejects %j, which the text lacks", (text) => {
    expect(passesMask(" riesling 2021 \ue000", text)).toBe(false);
  });
});

describe("a venue's aggregates", () => {
  const AGGREGATES_SQL = `select "venueMask", "minPricePerMl" from venues`;

  it("follow its active wines", async ({ backend, database: { executeSql } }) => {
    const venue = await backend.createVenue();
    const { operator } = await backend.createOperator(venue.id);
    const pour = { glassMl: 100, extraPours: [] };
    const wine = await backend.createWine(venue.id, { ...pour, name: "Merlot", priceMinor: 900 });
    const initialAggregates = await executeSql(AGGREGATES_SQL);
    const other = await backend.createWine(venue.id, { ...pour, name: "Barolo", priceMinor: 500 });

    await operator.updateWine(other.id, { name: "Retsina" });
    expect((await backend.guest.wines.searchWines({ ...PRAGUE, q: "retsina" })).items).toHaveLength(
      1,
    );
    await operator.updateWine(other.id, { glassMl: 100, priceMinor: 400 });
    expect(await executeSql(AGGREGATES_SQL)).toMatchObject([{ minPricePerMl: 4 }]);

    await operator.updateWine(other.id, { active: false });
    expect(await executeSql(AGGREGATES_SQL)).toEqual(initialAggregates);
    await operator.updateWine(wine.id, { active: false });
    expect(await executeSql(AGGREGATES_SQL)).toEqual([{ venueMask: null, minPricePerMl: null }]);
  });

  it("include the wines of concurrent transactions", async ({ backend, database }) => {
    const venue = await backend.createVenue();
    const [first, second] = await backend.createWines(venue.id, [
      { name: "Merlot", active: false },
      { name: "Barolo", active: false },
    ]);
    const client = new pg.Client(database.databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    const activateWine = "update wines set active = true where id = $1";

    await database.executeSql("begin");
    await database.executeSql(activateWine, [first.id]);
    const secondUpdate = client.query(activateWine, [second.id]);
    await expect
      .poll(() =>
        database.executeSql("select from unnest(pg_blocking_pids($1))", [client.processID]),
      )
      .toHaveLength(1);
    await database.executeSql("commit");
    await secondUpdate;

    for (const q of ["merlot", "barolo"])
      expect((await backend.guest.wines.searchWines({ ...PRAGUE, q })).items).toHaveLength(1);
  });

  it("make neither a rating nor a rebuild wait for the venue's lock", async ({
    backend,
    database: { databaseUrl, executeSql },
  }) => {
    const venue = await backend.createVenue();
    const [rated, outdated] = await backend.createWines(venue.id, [{}, {}]);
    const member = await backend.createMember();
    await executeSql(
      `update wines set "derivedDataVersion" = 0, "venueMask" = default where id = $1`,
      [outdated.id],
    );
    await executeSql("begin; select from venues for no key update");
    onTestFinished(async () => void (await executeSql("rollback")));

    await member.wines.upsertRating(rated.id, { stars: 4 });
    await (await openPostgresDataStore({ databaseUrl, logger: createLogger("silent") })).close();

    expect(
      await executeSql(`select id, "ratingCount" from wines order by "derivedDataVersion"`),
    ).toEqual([
      { id: outdated.id, ratingCount: 0 },
      { id: rated.id, ratingCount: 1 },
    ]);
  });
});
