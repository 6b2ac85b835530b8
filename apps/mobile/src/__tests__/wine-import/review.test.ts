import type { DraftRow, StoredWine } from "@decivino/validators";
import { listFieldChanges } from "@/lib/wine-import/labels";
import { listSharedQuestions } from "@/lib/wine-import/questions";
import {
  createWineReview,
  getRowStatus,
  listReviewRows,
  rebaseEdits,
  type ReviewState,
} from "@/lib/wine-import/review";
import { i18n } from "@/runtime/i18n";

const WINE: StoredWine = {
  id: "riesling",
  name: "Riesling",
  producer: "",
  vintage: 2022,
  colour: "white",
  sparkling: false,
  sweetness: null,
  designation: "",
  country: null,
  region: "",
  tags: [],
  glassMl: 125,
  priceMinor: 650,
  currency: "EUR",
  extraPours: [{ glassMl: 50, priceMinor: 300 }],
  description: "Lime",
  active: true,
};

function buildRow(sourceKey: string, fields: Partial<DraftRow> = {}): DraftRow {
  const { id, glassMl, priceMinor, extraPours, active, ...details } = WINE;
  const pours = [{ glassMl, priceMinor }, ...extraPours];
  return {
    ...details,
    sheet: null,
    row: 1,
    sourceText: "",
    sourceKey,
    wineId: id,
    pours,
    isIncluded: true,
    exclusionReason: null,
    questions: [],
    ...fields,
  };
}

function buildState(
  rows: DraftRow[],
  editsBySourceKey: ReviewState["editsBySourceKey"] = {},
): ReviewState {
  return {
    draft: { rows, columns: [], storedWines: [WINE], listVersion: "1" },
    columns: {},
    editsBySourceKey,
    keptWines: {},
  };
}

it("lists the changed, added and removed pours of a stored wine", () => {
  const pours = [
    { glassMl: 125, priceMinor: 700 },
    { glassMl: 175, priceMinor: 900 },
  ];
  const [row] = listReviewRows(buildState([buildRow("a", { pours })]));

  expect(listFieldChanges(row!, "en", i18n.getFixedT("en"))).toEqual([
    { label: "125\u00a0ml", previous: "€6.50", next: "€7" },
    { label: "175\u00a0ml", next: "€9" },
    { label: "50\u00a0ml", previous: "€3" },
  ]);
  expect([row!, ...listReviewRows(buildState([buildRow("a")]))].map(getRowStatus)).toEqual([
    "updated",
    "unchanged",
  ]);
});

it("takes what the source lacks from the wine whose link is confirmed", () => {
  const row = buildRow("a", {
    description: null,
    pours: [{ glassMl: null, priceMinor: 700 }],
    questions: [
      { field: "wineId", code: "possible_match" },
      { field: "glassMl", code: "missing_volume" },
    ],
  });
  const answerLink = (wineId: string | null) =>
    listReviewRows(buildState([row], { a: { values: { wineId }, answeredFields: ["wineId"] } }));

  expect(answerLink(WINE.id)).toMatchObject([
    {
      description: "Lime",
      pours: [{ glassMl: 125, priceMinor: 700 }, { glassMl: 50 }],
      questions: [],
    },
  ]);
  expect(answerLink(null)).toMatchObject([
    { description: null, questions: [{ code: "missing_volume" }] },
  ]);
});

it("asks about a wine that two rows update, and about a code of a later server", () => {
  const rows = listReviewRows(
    buildState([
      buildRow("a", { questions: [{ field: "name", code: "added_later" }] }),
      buildRow("b"),
    ]),
  );

  expect(listSharedQuestions(rows).map(({ code }) => code)).toEqual([
    "multiple_matches",
    "invalid_value",
  ]);
});

it("takes a sold-out wine off the list, but not one that is only absent", () => {
  const soldOutRow = buildRow("a", { isIncluded: false, exclusionReason: "unavailable" });

  expect(createWineReview(buildState([soldOutRow])).deactivatedWineIds).toEqual([WINE.id]);
  expect(createWineReview(buildState([])).deactivatedWineIds).toEqual([]);
});

it("does not declare a row new again once an unanswered save has created its wine", () => {
  const state = buildState([buildRow("a")], {
    a: { values: { wineId: null, vintage: 2023 }, answeredFields: ["wineId"] },
  });

  expect(rebaseEdits(state, buildState([buildRow("a", { wineId: "created" })]).draft)).toEqual({
    a: { values: { vintage: 2023 }, answeredFields: [] },
  });
});
