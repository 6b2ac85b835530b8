import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { buildGazetteerIndex } from "../gazetteer/build/build-index";
import { listPostcodePlaces, readPostalFiles } from "../gazetteer/build/postal-files";
import { createSourcePlace } from "../gazetteer/build/source-place";
import { addVillages } from "../gazetteer/build/villages";
import { createGazetteer } from "../gazetteer/gazetteer";

const POSTAL_FILE = [
  ["999 01", "Hroznová", "South", 48.85, 16.6],
  ["999 01", "Révov", "South", 48.8, 16.6],
  ["999 01", "Révov-Hroznová", "South", 48.85, 16.6],
  ["999 02", "Révov", "North", 50.7, 13.7],
  ["999 02", "Hroznová", "North", 50.75, 13.7],
  ["999 03", "Bezpolohy", "North", "", ""],
]
  .map(([postcode, name, county, lat, lng]) =>
    ["CZ", postcode, name, "Region", "78", county, "1", "", "", lat, lng, "\n"].join("\t"),
  )
  .join("");

function createDirectory(textByFileName: Record<string, string>) {
  const directory = mkdtempSync(join(tmpdir(), "postal-"));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [fileName, text] of Object.entries(textByFileName)) {
    writeFileSync(join(directory, fileName), text);
  }
  return directory;
}

it("adds the villages and postcodes of a postal file, without repeating a known town", () => {
  const divisions = { country: "CZ", regionCode: "CZ.78", countyCode: "CZ.78.0644" };
  const town = createSourcePlace("settlement", { name: "Révov", lat: 48.8, lng: 16.6 }, divisions);
  const places = [{ ...town, population: 7000 }];
  const rows = readPostalFiles(createDirectory({ "CZ.txt": POSTAL_FILE, "readme.txt": "Readme" }));
  const postcodes = listPostcodePlaces(addVillages(places, rows, "locality"));
  const index = buildGazetteerIndex([...places, ...postcodes]);
  const gazetteer = createGazetteer(() => index);

  expect(gazetteer.searchPlaces({ q: "Révov" })).toMatchObject([{ lat: 48.8 }, { lat: 50.7 }]);
  expect(gazetteer.searchPlaces({ q: "Hroznová u Břeclavi" })).toMatchObject([{ lat: 48.85 }]);
  for (const q of ["999 01", "99901", "999 01, Česko"]) {
    expect(gazetteer.searchPlaces({ q })).toMatchObject([
      { name: "999 01", region: "Révov", lat: 48.8, isFuzzyMatch: false },
    ]);
  }
  expect(gazetteer.locateTown({ town: "Hroznová" })).toMatchObject({ isDoubtful: true });
  expect(gazetteer.locateTown({ town: "Hroznová", postcode: "99902" })).toMatchObject({
    lat: 50.75,
    isDoubtful: false,
  });
  expect(gazetteer.findTownAt({ country: "CZ", lat: 48.85, lng: 16.6 })?.slug).toBe("revov");
});

it.each([
  [{ "CZ.zip": "" }, "has no unpacked file"],
  [{ "CZ.txt": `${POSTAL_FILE}3067696\tPrague\n` }, "CZ.txt:7 is not a row"],
])("refuses a directory without a valid postal file (%#)", (textByFileName, expectedMessage) => {
  expect(() => readPostalFiles(createDirectory(textByFileName))).toThrow(expectedMessage);
});
