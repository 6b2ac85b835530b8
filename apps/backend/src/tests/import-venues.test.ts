import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect } from "vitest";
import { importVenuesCommand } from "../commands/import-venues";
import { createWorkbook } from "./spreadsheets/create-workbook";
import {
  ACTIVE_FILTER_XML,
  appendSheetXml,
  editWorkbook,
  hideColumns,
  hideRow,
  hideSheet,
  type WorkbookEdit,
} from "./spreadsheets/edit-workbook";
import { it } from "./support/fixtures";
import type { TestBackend } from "./support/test-backend";

const HEADER = "name,address,lat,lng,country,phone,website,monday,tuesday";
const temporaryDirectory = mkdtempSync(join(tmpdir(), "import-venues-"));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

async function runImport(backend: TestBackend, file: string[] | Buffer, ...flags: string[]) {
  const filePath = join(temporaryDirectory, "venues");
  writeFileSync(filePath, Array.isArray(file) ? file.join("\n") : file);
  const lines: string[] = [];
  const exitCode = await importVenuesCommand.run([filePath, ...flags], {
    openDataStore: async () => backend.dataStore,
    loadGazetteer: () => backend.dependencies.gazetteer,
    writeLine: (line) => lines.push(line),
  });
  const { items: venues } = await backend.dataStore.venues.listPage({});
  return { exitCode, lines, venues };
}

it("creates a pending venue from values as people type them", async ({ backend }) => {
  const result = await runImport(backend, [
    "Vinárny k oslovení",
    "Název;Adresa;Zeměpisná šířka;Zeměpisná délka;Země;Telefon;Web;Po;Út;St;Čt;Pá;So;Ne;Poznámka",
    "U Lisu;Kozí 3, Brno;49,1962;16,6101;Česko;602 123 456;ulisu.example;zavřeno;11-14, 17.30–1:00;x;x;x;x;x;zavolat",
  ]);

  expect(result).toMatchObject({
    exitCode: 0,
    lines: ['ignored unknown column "Poznámka"', "1 created, 0 updated, 0 unchanged, 0 skipped"],
    venues: [
      {
        name: "U Lisu",
        address: "Kozí 3, Brno",
        lat: 49.1962,
        lng: 16.6101,
        country: "CZ",
        status: "pending",
        timeZone: "Europe/Prague",
        phone: "+420602123456",
        website: "https://ulisu.example",
        hours: [
          { weekday: 0, closed: true },
          { weekday: 1, closed: true },
          { weekday: 2, opens: "11:00", closes: "14:00" },
          { weekday: 2, opens: "17:30", closes: "01:00" },
          ...[3, 4, 5, 6].map((weekday) => ({ weekday, closed: true })),
        ],
      },
    ],
  });
});

it("reads XLSX, and the code page of the venues' country", async ({ backend }) => {
  await runImport(
    backend,
    createWorkbook({
      Venues: [HEADER.split(","), ["Pod Łabędziem", "Kraków", 50.06, 19.94, "PL", 512345678]],
    }),
  );
  const { venues } = await runImport(
    backend,
    Buffer.from(`${HEADER}\nSão João,Lisboa,38.71,-9.14,PT`, "latin1"),
  );

  expect(venues).toMatchObject([
    { name: "Pod Łabędziem", phone: "+48512345678" },
    { name: "São João", timeZone: "Europe/Lisbon" },
  ]);
});

it("detects the code page of a file with venues in several countries", async ({ backend }) => {
  const encodeFile = (name: string) =>
    Buffer.from(`${HEADER}\nU Lisu,Kozí 3,50,14,CZ\n${name},Lisboa,38.71,-9.14,PT`, "latin1");

  expect((await runImport(backend, encodeFile("São João"))).venues).toMatchObject([
    { name: "São João" },
    { address: "Kozí 3" },
  ]);
});

it("updates the namesake within 100 m, keeps values for empty cells and never demotes", async ({
  backend,
}) => {
  const {
    venues: [original],
  } = await runImport(
    backend,
    [
      `${HEADER},wed,thu,fri,sat,sun`,
      `U Lisu,Kozí 3,50,14,CZ,602123456,ulisu.example${",16-22".repeat(7)}`,
    ],
    "--approve",
  );
  const file = [HEADER, "u lisu,Kozí 5,49.9992,14,CZ,,,,17-23"];

  expect((await runImport(backend, file)).venues).toMatchObject([
    {
      id: original!.id,
      name: "U Lisu",
      address: "Kozí 5",
      status: "approved",
      phone: "+420602123456",
      website: "https://ulisu.example",
      hours: [16, 16, 17, 16, 16, 16, 16].map((hour, weekday) => ({
        weekday,
        opens: `${hour}:00`,
      })),
    },
  ]);
  expect((await runImport(backend, [...file, "U Lisu,Kozí 90,50.0002,14,CZ"])).lines).toEqual([
    "1 created, 0 updated, 1 unchanged, 0 skipped",
  ]);
});

it("leaves out hours that would publish an uncovered day as closed", async ({ backend }) => {
  expect(await runImport(backend, [HEADER, "U Lisu,Kozí 3,50,14,CZ,,,16-22,16-22"])).toMatchObject({
    lines: [
      'line 2: created "U Lisu", which gets no opening hours, because the row does not cover all seven days',
      "1 created, 0 updated, 0 unchanged, 0 skipped",
    ],
    venues: [{ hours: [] }],
  });
});

it("offers to import the valid rows, and then invites their owners", async ({ backend }) => {
  const file = [
    "name,street,town,email",
    "U Lisu,Kozí 3,Brno,jana@example.com",
    "U Sudu,Kozí 5,Brno,jana",
  ];

  expect((await runImport(backend, file)).lines.at(-1)).toBe(
    "errors: 1; nothing was written; --skip-invalid imports the valid rows (1)",
  );
  expect(await runImport(backend, file, "--skip-invalid", "--invite")).toMatchObject({
    exitCode: 0,
    lines: [
      'line 3, column "email": Invalid email address, received "jana"',
      "venues that guests will not see until their pin is placed: 1",
      "1 created, 0 updated, 0 unchanged, 0 skipped, 1 invalid, 1 invited",
    ],
  });
});

it("skips and reports hidden and operated venues", async ({ backend }) => {
  const hiddenVenue = await backend.createVenue({
    name: "Hidden",
    lat: 50,
    lng: 14,
    status: "hidden",
  });
  const operatedVenue = await backend.createVenue({ name: "Operated", lat: 50, lng: 14 });
  await backend.createOperator(operatedVenue.id);

  expect(
    await runImport(
      backend,
      [HEADER, "Hidden,Kozí 3,50,14,CZ", "Operated,Kozí 3,50,14,CZ"],
      "--approve",
    ),
  ).toEqual({
    exitCode: 0,
    lines: [
      'line 2: skipped "Hidden", which is hidden',
      'line 3: skipped "Operated", which has an operator',
      "0 created, 0 updated, 0 unchanged, 2 skipped",
    ],
    venues: [hiddenVenue, operatedVenue],
  });
});

it("publishes nothing that a workbook hides", async ({ backend }) => {
  const rows = [
    HEADER.split(","),
    ["U Lisu", "Kozí 3", 50, 14, "CZ", 602123456],
    ["U Sudu", "Kozí 5", 50, 15, "CZ"],
  ];
  const workbook = editWorkbook(createWorkbook({ New: rows, Old: rows }), [
    hideSheet("Old"),
    hideRow(3),
  ]);
  const listOutputLines = async (...edits: WorkbookEdit[]) =>
    (await runImport(backend, editWorkbook(workbook, edits))).lines;

  expect(await listOutputLines(hideColumns(6))).toContain(
    'sheet "New", line 1, column "phone": column is hidden; unhide it to publish its values, or delete it',
  );
  expect(await listOutputLines(appendSheetXml(ACTIVE_FILTER_XML))).toContain(
    'sheet "New", line 3: row is hidden in a sheet with an active filter; clear the filter',
  );
  expect(await listOutputLines(hideColumns(3, 4))).toEqual([
    'line 3: skipped "U Sudu", which is hidden in the file',
    "1 created, 0 updated, 0 unchanged, 1 skipped",
  ]);
});

it("writes nothing on a dry run", async ({ backend }) => {
  expect(await runImport(backend, [HEADER, "U Lisu,Kozí 3,50,14,CZ"], "--dry-run")).toEqual({
    exitCode: 0,
    lines: ["1 created, 0 updated, 0 unchanged, 0 skipped (dry run; nothing was written)"],
    venues: [],
  });
});

it("reports every bad row with its line and column, and writes nothing", async ({ backend }) => {
  const { exitCode, lines, venues } = await runImport(backend, [
    HEADER,
    "Valid,Kozí 1,50,14,CZ",
    "Latitude,Kozí 2,95,14,CZ",
    "Address,,50,14,CZ",
    "Phone,Kozí 4,50,14,CZ,123",
    "Overlap,Kozí 5,50,14,CZ,,,18-3,2-10",
    "VALID,Kozí 6,50,14.001,CZ",
  ]);

  expect(lines.map((line) => line.split(":")[0])).toEqual([
    'line 3, column "lat"',
    'line 4, column "address"',
    'line 5, column "phone"',
    'line 6, column "tuesday"',
    'line 7, column "name"',
    "errors",
  ]);
  expect({ exitCode, venues }).toEqual({ exitCode: 1, venues: [] });
});

it("names a missing required column", async ({ backend }) => {
  const { lines } = await runImport(backend, ["name,address,lat", "U Lisu,Kozí 3,50"]);

  expect(lines[0]).toBe("line 1: column lng is required");
});

it("refuses an administrator's upload of more than 2,000 rows", async ({ backend }) => {
  const { admin } = await backend.createAdmin();
  const bytes = Buffer.from(`name,street,town\n${"U Lisu,Kozí 3,Brno\n".repeat(2001)}`);

  expect(await admin.importVenues(bytes, { skipInvalid: true })).toMatchObject({
    errors: [{ code: "too_many_rows" }],
    rows: [],
    isWritten: false,
  });
});
