import { describe, expect, it } from "vitest";
import { planImport } from "./plan-import";

describe("fractions", () => {
  it.each([
    ["titles", ["Víno;Barva;1/8 l;Cena ¼ l;3/4 l", "Veltlín;bílé;60;110;320"]],
    ["titles without a unit", ["Víno;Barva;⅛;1/4", "Veltlín;bílé;60;110"]],
    [
      "titles with millilitres",
      ["Víno;Barva;125 ml (1/8);1 / 4 l (250 ml)", "Veltlín;bílé;60;110"],
    ],
    ["subtitles", ["Víno;Barva;Cena;", ";;1/8;1/4", "Veltlín;bílé;60;110"]],
    ["one title", ["Víno;Barva;1/8 / 1/4 / 0,75 l", "Veltlín;bílé;60 / 110 / 320"]],
    ["cells", ["Víno;Barva;Objem;Cena", "Veltlín;bílé;1/8 l;60", ";;sklenka ¼ l;110", ";;3/4;320"]],
    ["one cell", ["Víno;Barva;Objem;Cena", "Veltlín;bílé;1/8 l / 1/4 l;60/110"]],
    ["prices", ["Víno;Barva;Cena", "Veltlín;bílé;60 Kč / 1/8 l", "Veltlín;bílé;110 (¼ l)"]],
    ["a note", ["Ceny za 1/8 l", "Víno;Barva;Cena;0,25 l", "Veltlín;bílé;60;110"]],
  ])("reads them in %s", async (_, lines) => {
    expect((await planImport(lines)).created).toMatchObject([
      { glassMl: 125, priceMinor: 6000, extraPours: [{ glassMl: 250, priceMinor: 11000 }] },
    ]);
  });

  it.each([
    [["Víno;Barva;1/2 dl", "Veltlín;bílé;45/90"]],
    [["Víno;Barva;Objem (dl);Cena", "Veltlín;bílé;1/2;45/90"]],
  ])("reads two sizes in decilitres from %j", async (lines) => {
    expect((await planImport(lines)).created).toMatchObject([
      { glassMl: 100, priceMinor: 4500, extraPours: [{ glassMl: 200, priceMinor: 9000 }] },
    ]);
  });
});

describe("a volume in the name", () => {
  const header = "Víno;Barva;Cena";

  it.each([
    ["Ryzlink rýnský 0,1 l", "Ryzlink rýnský", 100],
    ["Ryzlink rýnský (1,5dcl)", "Ryzlink rýnský", 150],
    ["0,1L – Pálava", "Pálava", 100],
    ["Pálava 2022 / 0,1 l", "Pálava 2022", 100],
    ["Pálava 0,1 l, suché", "Pálava, suché", 100],
    ["Pálava (suché, 10 cl)", "Pálava (suché)", 100],
    ["Solaris - kieliszek 150 ml", "Solaris", 150],
    ["Pálava 1 ½ dl", "Pálava", 150],
    ["Cuvée 3 ⅛ l", "Cuvée 3", 125],
    ["Cuvée 1 L'Ancien 1/8 l", "Cuvée 1 L'Ancien", 125],
  ])("reads %s", async (cell, name, glassMl) => {
    expect((await planImport([header, `${cell};bílé;55`])).created).toMatchObject([
      { name, glassMl, priceMinor: 5500 },
    ]);
  });

  it("combines the pours of one wine and omits carafes and bottles", async () => {
    const result = await planImport([
      header,
      "Pálava 0,1 l;bílé;55",
      "Pálava 0,2 l;bílé;110",
      "Pálava karafa 0,5 l;bílé;260",
      "Pálava 0,75 l;bílé;390",
      "Sekt 0,75 l;bílé;450",
    ]);

    expect(result).toMatchObject({
      created: [
        { name: "Pálava", glassMl: 100, extraPours: [{ glassMl: 200, priceMinor: 11000 }] },
      ],
      skippedRows: [{ row: 4 }, { row: 5 }, { row: 6 }],
    });
  });

  it.each([
    [["Víno;Barva;0,1 l", "Tokaji 0,5 l;bílé;150"]],
    [["Víno;Barva;Objem;Cena", "Tokaji 0,5 l;bílé;0,1;150"]],
    [[header, "Tokaji 0,5 l;bílé;150 Kč/dcl", "Porto 5 cl;červené;90"]],
  ])("keeps the size of the packaging in %j", async (lines) => {
    expect((await planImport(lines)).created[0]).toMatchObject({
      name: "Tokaji 0,5 l",
      glassMl: 100,
    });
  });

  it.each(["Pálava šarže 1/16", "Pálava 0,1 l nebo 0,2 l"])(
    "reports no volume for %s",
    async (cell) => {
      expect((await planImport([header, `${cell};bílé;55`])).errors).toMatchObject([
        { code: "missing_volume", row: 2 },
      ]);
    },
  );

  it.each(["Pálava", "Pálava 0,1 l"])("updates the stored wine named %s", async (name) => {
    const { created } = await planImport(["Víno;Barva;0,1 l", "Pálava;bílé;55"]);
    const storedWines = created.map((wine) => ({ ...wine, name, id: "stored" }));

    expect((await planImport([header, "Pálava 0,1 l;bílé;60"], storedWines)).updated).toMatchObject(
      [{ id: "stored", name, priceMinor: 6000 }],
    );
  });
});
