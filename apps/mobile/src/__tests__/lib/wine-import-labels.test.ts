import type { WineFields } from "@decivino/validators";
import { listFieldChanges, translateRowError } from "@/lib/wine-import-labels";
import { i18n } from "@/runtime/i18n";

const t = i18n.getFixedT("en");

const WINE: WineFields = {
  name: "Riesling",
  producer: "",
  vintage: 2022,
  colour: "white",
  sparkling: false,
  glassMl: 125,
  priceMinor: 650,
  currency: "EUR",
  extraPours: [{ glassMl: 50, priceMinor: 300 }],
  description: "",
  active: false,
};

it("lists only what differs between the old and the new wine", () => {
  const next = { ...WINE, active: true, extraPours: [{ glassMl: 175, priceMinor: 900 }] };

  expect(listFieldChanges(WINE, next, "en", t)).toEqual([
    { label: "Status", previous: "Off the list", next: "On the list" },
    { label: "175\u00a0ml", next: "€9" },
    { label: "50\u00a0ml", previous: "€3" },
  ]);
});

it("lists the pours of a new wine, and that it starts inactive", () => {
  expect(listFieldChanges(undefined, WINE, "en", t).map(({ next }) => next)).toEqual([
    "Off the list",
    "€6.50",
    "€3",
  ]);
});

it("gives an unknown row error code a general message", () => {
  const error = { sheet: null, row: 2, column: null, code: "added_later", value: "x", message: "" };

  expect(translateRowError(error, t)).toBe("We can’t read “x”. Type the cell again.");
});
