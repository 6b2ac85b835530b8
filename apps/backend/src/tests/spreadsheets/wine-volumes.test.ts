import { describe, expect, it } from "vitest";
import { planImport } from "./plan-import";

describe("fractions", () => {
  it.each([
    ["titles", ["Víno;Barva;1/8 l;Cena ¼ l;3/4 l", "Veltlín;bílé;60;110;320"]],
    ["titles without a unit", ["Víno;Barva;⅛;1/4", "Veltlín;bílé;60;110"]],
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
