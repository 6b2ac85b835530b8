import { convertDraftRow } from "@decivino/common";
import { LIMITS, type DraftRow, type WineDraft } from "@decivino/validators";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import { getOutcome } from "./support/results";
import type { TestBackend } from "./support/test-backend";

const MENU = ["Bílá vína", "Palava 55 Kč", "Kerner 50 Kč", "NOVINKY!", "Cuvée Alfa 65 Kč"];

async function createImporter(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  const { operator, wineImport } = await backend.createOperator(venueId);
  return {
    venueId,
    operator,
    createDraft: (lines: string[], columns?: string) =>
      wineImport.createDraft(venueId, Buffer.from(lines.join("\n")), { columns }),
    applyRows: ({ listVersion }: WineDraft, rows: DraftRow[], options = {}) =>
      wineImport.applyReview(venueId, {
        listVersion,
        wines: rows.filter(({ isIncluded }) => isIncluded).map((row) => convertDraftRow(row)!),
        excludedSourceKeys: rows
          .filter(({ isIncluded }) => !isIncluded)
          .map(({ sourceKey }) => sourceKey),
        ...options,
      }),
    listWines: () => backend.dataStore.wines.listByVenue(venueId),
  };
}

/** Gives every glass 150 ml, renames the first wine, excludes the second and makes the third red. */
function answerMenu({ rows }: WineDraft) {
  const corrections = [
    { name: "Pálava Sonberk" },
    { isIncluded: false },
    { colour: "red" },
  ] as const;
  return rows.map((row, index) => ({
    ...row,
    ...corrections[index],
    pours: row.pours.map((pour) => ({ ...pour, glassMl: 150 })),
  }));
}

describe.each(STORES)("on $storeName", ({ it }) => {
  it("writes nothing until the review, and asks nothing of next week's menu", async ({
    backend,
  }) => {
    const { createDraft, applyRows, listWines } = await createImporter(backend);
    const draft = await createDraft(MENU);
    expect(draft.rows[2]).toMatchObject({
      sourceText: "Cuvée Alfa 65 Kč",
      isIncluded: true,
      pours: [{ glassMl: null, priceMinor: 6500 }],
    });
    expect(draft.rows[2]!.questions).toEqual([
      { field: "colour", code: "missing_colour" },
      { field: "glassMl", code: "missing_volume" },
    ]);
    expect(await listWines()).toEqual([]);
    await applyRows(draft, answerMenu(draft));

    const nextDraft = await createDraft(MENU.map((line) => line.replace(/5(\d) Kč/, "6$1 Kč")));

    expect(nextDraft.rows).toMatchObject([
      { name: "Pálava Sonberk", pours: [{ glassMl: 150, priceMinor: 6500 }], questions: [] },
      { isIncluded: false, exclusionReason: "declined", questions: [] },
      { colour: "red", pours: [{ glassMl: 150, priceMinor: 6500 }], questions: [] },
    ]);
    expect(await applyRows(nextDraft, nextDraft.rows)).toEqual({
      createdCount: 0,
      updatedCount: 1,
      deactivatedCount: 0,
    });
    expect(await listWines()).toMatchObject([
      { name: "Cuvée Alfa" },
      { name: "Pálava Sonberk", priceMinor: 6500 },
    ]);
  });
});

it("answers a repeated or concurrent review with its first result", async ({ backend }) => {
  const { createDraft, applyRows, listWines } = await createImporter(backend);
  const draft = await createDraft(MENU);

  const results = await Promise.all([1, 2, 3].map(() => applyRows(draft, answerMenu(draft))));

  expect(results.map(({ createdCount }) => createdCount)).toEqual([2, 2, 2]);
  expect(await listWines()).toHaveLength(2);
});

it("refuses a review after a colleague's edit, but not after a guest's rating", async ({
  backend,
}) => {
  const { venueId, operator, createDraft, applyRows, listWines } = await createImporter(backend);
  const wine = await backend.createWine(venueId, { name: "Merlot" });
  const outdatedDraft = await createDraft(MENU);
  await operator.updateWine(wine.id, { priceMinor: 12300 });
  const draft = await createDraft(MENU);
  await (await backend.createMember()).wines.upsertRating(wine.id, { stars: 5 });

  expect(await getOutcome(applyRows(outdatedDraft, answerMenu(outdatedDraft)))).toBe(
    "edit_conflict",
  );
  expect(await listWines()).toHaveLength(1);
  await applyRows(draft, answerMenu(draft), { deactivatedWineIds: [wine.id] });
  expect((await listWines())[1]).toMatchObject({ name: "Merlot", active: false, ratingCount: 1 });
});

it("changes no wine of another venue, and links no wine twice", async ({ backend }) => {
  const { venueId, createDraft, applyRows } = await createImporter(backend);
  const ownWine = await backend.createWine(venueId);
  const otherWine = await backend.createWine((await backend.createVenue()).id);
  const draft = await createDraft(MENU);
  const linkRows = (wineId: string) => answerMenu(draft).map((row) => ({ ...row, wineId }));

  expect(await getOutcome(applyRows(draft, linkRows(otherWine.id).slice(0, 1)))).toBe(
    "validation_failed",
  );
  expect(await getOutcome(applyRows(draft, linkRows(ownWine.id)))).toBe("validation_failed");
  await applyRows(draft, [], { deactivatedWineIds: [otherWine.id] });
  expect(await backend.dataStore.wines.findWine(otherWine.id)).toMatchObject({
    name: otherWine.name,
    active: true,
  });
});

it("remembers the field of a column, and a corrected price until its cell changes", async ({
  backend,
}) => {
  const { createDraft, applyRows } = await createImporter(backend);
  const table = ["Název;Dodal;0,1 l", "Merlot;Sonberk;1.250"];
  expect((await createDraft(table)).columns[1]).toEqual({
    key: "dodal",
    title: "Dodal",
    field: null,
    example: "Sonberk",
  });
  const draft = await createDraft(table, "dodal:producer");
  const pours = [{ glassMl: 100, priceMinor: 125000 }];
  await applyRows(draft, [{ ...draft.rows[0]!, pours }], { columns: "dodal:producer" });

  expect((await createDraft(table)).rows).toMatchObject([
    { producer: "Sonberk", pours, questions: [] },
  ]);
  expect(
    (await createDraft(table.map((line) => line.replace("1.250", "2.250")))).rows,
  ).toMatchObject([{ questions: [{ field: "priceMinor", code: "ambiguous_price" }] }]);
});

it("does not count inactive wines toward the limit", async ({ backend }) => {
  const { venueId, createDraft, applyRows } = await createImporter(backend);
  await backend.createWines(
    venueId,
    Array.from({ length: LIMITS.winesPerVenue }, (_, index) => ({
      name: `Old ${index}`,
      active: false,
    })),
  );
  const draft = await createDraft(MENU);

  expect(draft.storedWines).toEqual([]);
  expect(await applyRows(draft, answerMenu(draft))).toMatchObject({ createdCount: 2 });
});
