import { calculateDistanceKm } from "@decivino/common";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { startMailServer } from "@decivino/dev-server/production/mail-server";
import type { VenueImportOptions } from "@decivino/validators";
import { describe, expect } from "vitest";
import { createSmtpMailSender } from "../adapters/smtp-mail-sender";
import { parseFirstEmail, parseFirstPhone } from "../spreadsheets/venues/cell-parsers";
import { it, STORES } from "./support/fixtures";
import { getPointNorthOfPrague, PRAGUE, VENUE_FIELDS } from "./support/record-factories";
import { getOutcome } from "./support/results";
import { createTestBackend, type TestBackend } from "./support/test-backend";

const HEADER = "Název;Ulice;PSČ;Město;E-mail";
const SHEET = [HEADER, "U Sudu;Dlouhá 1;110 00;Praha 1;jana@example.com"];
const LAUNCH = { approve: true, invite: true };
const PIN = getPointNorthOfPrague(1);

async function importSheet(
  backend: TestBackend,
  lines: string[],
  options: Partial<VenueImportOptions> = {},
) {
  const { admin } = await backend.createAdmin();
  const result = await admin.importVenues(new TextEncoder().encode(lines.join("\n")), options);
  return { ...result, venues: (await admin.listVenues()).items, admin };
}

async function acceptInvitation(backend: TestBackend, email: string) {
  const owner = await backend.createMember({ email });
  const [{ id, venueId }] = (await owner.teams.listInvitations()).items;
  await owner.teams.acceptInvitation(id);
  return { ...owner, venueId };
}

describe("a sheet of 300 rows", () => {
  const emails = Array.from({ length: 300 }, (_, index) => `owner${index}@example.com`);
  const sheet = [
    HEADER,
    ...emails.map((email, index) => `Vinárna ${index % 100};Dlouhá ${index + 1};;Praha;${email}`),
  ];

  it("invites each owner once through SMTP", async ({ backend: { dataStore }, onTestFinished }) => {
    const mailServer = await startMailServer();
    onTestFinished(mailServer.close);
    const mailSender = createSmtpMailSender({
      url: mailServer.url,
      from: "hello@decivino.example",
    });
    const backend = createTestBackend(dataStore, { mailSender });

    await importSheet(backend, sheet, LAUNCH);
    await importSheet(backend, sheet, LAUNCH);
    await Promise.all(Array.from({ length: 20 }, backend.runDueJobs));

    expect(mailServer.listRecipients().sort()).toEqual([...emails].sort());
  });

  it("lists each venue when its owner has placed the pin", async () => {
    const backend = createTestBackend(createMemoryDataStore());
    const countListedVenues = async () =>
      (await backend.guest.venues.listNearby({ ...PRAGUE, radiusKm: 10 })).items.length;
    await importSheet(backend, sheet, LAUNCH);

    const owners = await Promise.all(emails.map((email) => acceptInvitation(backend, email)));
    expect(await countListedVenues()).toBe(0);

    await Promise.all(
      owners.map(({ operator, venueId }, index) =>
        operator.updateVenue(venueId, getPointNorthOfPrague(index / 100)),
      ),
    );
    expect(await countListedVenues()).toBe(300);
  });
});

describe.each(STORES)("a sheet without coordinates on $storeName", ({ it }) => {
  it("keeps an approved venue from guests until its position changes", async ({ backend }) => {
    const { venues, admin } = await importSheet(backend, SHEET, LAUNCH);
    const { operator, venueId } = await acceptInvitation(backend, "jana@example.com");
    const [{ lat, lng }] = venues;

    expect(venues).toMatchObject([
      {
        address: "Dlouhá 1, 110 00 Praha 1",
        country: "CZ",
        status: "approved",
        invitedEmails: ["jana@example.com"],
      },
    ]);
    expect(calculateDistanceKm({ lat, lng }, PRAGUE)).toBeLessThan(2);
    expect(await admin.getCounts()).toMatchObject({ pendingVenueCount: 0 });
    expect((await admin.listVenues({ missing: "position" })).items).toHaveLength(1);
    expect(await operator.updateVenue(venueId, { lat, lng, name: "U Lisu" })).toMatchObject({
      status: "pending",
      isPositionApproximate: true,
    });
    expect((await backend.guest.venues.searchByName({ q: "lisu" })).items).toEqual([]);

    await operator.updateVenue(venueId, PIN);
    expect((await backend.guest.venues.searchByName({ q: "lisu" })).items).toMatchObject([PIN]);
  });

  it("lists a venue that is approved after its owner has renamed and pinned it", async ({
    backend,
  }) => {
    await importSheet(backend, SHEET, { invite: true });
    const { operator, venueId } = await acceptInvitation(backend, "jana@example.com");
    await operator.updateVenue(venueId, { ...PIN, name: "U Lisu", address: "Kozí 3, Praha" });
    expect(await getOutcome(backend.guest.venues.getVenue(venueId))).toBe("not_found");

    const { venues } = await importSheet(backend, SHEET, LAUNCH);

    expect(venues).toHaveLength(1);
    expect(await backend.guest.venues.getVenue(venueId)).toMatchObject({ ...PIN, name: "U Lisu" });
  });

  it("keeps a hidden venue hidden, with its reason, when its pin is placed", async ({
    backend,
  }) => {
    const { admin } = await importSheet(backend, SHEET, LAUNCH);
    const { operator, venueId } = await acceptInvitation(backend, "jana@example.com");
    await admin.setVenueStatus(venueId, { status: "hidden", reason: "Closed." });

    expect(await operator.updateVenue(venueId, PIN)).toMatchObject({
      status: "hidden",
      hiddenReason: "Closed.",
    });
  });

  it("mails an address once for all its branches, even after it declines", async ({ backend }) => {
    const sheet = [...SHEET, "U Sudu;Kozí 3;;Praha;Jana@example.com", "U Lisu;Kozí 5;;Brno;"];
    await Promise.all([importSheet(backend, sheet, LAUNCH), importSheet(backend, sheet, LAUNCH)]);
    await backend.runDueJobs();
    const { teams } = await backend.createMember({ email: "jana@example.com" });
    for (const { id } of (await teams.listInvitations()).items) await teams.declineInvitation(id);

    const { rows, venues } = await importSheet(backend, sheet, LAUNCH);
    await backend.runDueJobs();

    expect(venues).toHaveLength(3);
    expect(rows.map(({ outcome, notes }) => [outcome, ...notes])).toEqual([
      ["unchanged"],
      ["unchanged"],
      ["unchanged", "missing_email"],
    ]);
    expect(backend.mailSender.messages).toMatchObject([
      { text: expect.stringMatching(/^(?=.*Dlouhá 1)(?=.*Kozí 3)/s) },
    ]);
  });
});

it("matches a stored venue by its house, keeps its pin, and flags a namesake", async ({
  backend,
}) => {
  await backend.createVenue({ ...PIN, address: "Dlouhá 705/1, Praha" });
  await backend.createVenue({ name: "U Lisu" });

  const { rows, venues } = await importSheet(backend, [...SHEET, "U Lisu;Dlouhá 11;;Praha;"]);

  expect(rows).toMatchObject([
    { outcome: "updated" },
    { outcome: "created", notes: ["possible_duplicate"] },
  ]);
  expect(venues.at(-1)).toMatchObject({ ...PIN, status: "approved", isPositionApproximate: false });
});

it.for([
  [
    "Název;Jméno;Ulice;Č.p.;Obec;Kraj;Země",
    "U Lisu;Jan Novák;Kozí;3;Brno;Jihomoravský;ČR",
    "Kozí 3, Brno",
    "CZ",
  ],
  ["Název;Ulice;Město;Kraj", "U Lisu;Kozí 3;Brno;Jihomoravský kraj", "Kozí 3, Brno", "CZ"],
  [
    "Nazwa;Ulica;Kod pocztowy;Miasto;Kraj",
    "U Lisu;ul. Długa 5;31-147;Kraków;Polska",
    "ul. Długa 5, 31-147 Kraków",
    "PL",
  ],
  [
    "name,address_1,address_2,city,website_url",
    "U Lisu,Nowy Świat 5,lok. 2,Warszawa,lis.example",
    "Nowy Świat 5, lok. 2, Warszawa",
    "PL",
  ],
  ["name;address", "U Lisu;Kozí 3, 602 00 Brno, Česko", "Kozí 3, 602 00 Brno, Česko", "CZ"],
  ["name;address;city", "U Lisu;Kozí 3, Brno;Brno", "Kozí 3, Brno", "CZ"],
])("reads the columns %s", async ([header, row, address, country], { backend }) => {
  const { errors, venues } = await importSheet(backend, [header, row]);

  expect({ errors, venues }).toMatchObject({
    errors: [],
    venues: [{ name: "U Lisu", address, country }],
  });
});

it("imports the valid rows only on request, and lists the rest", async ({ backend }) => {
  const sheet = [
    "name;street;postcode;town;lat;lng;country",
    "Valid;Kozí 1;;Brno;;;",
    "Swapped;Kozí 2;;Brno;16.6101;49.1962;CZ",
    "Zero;Kozí 3;;Brno;0;0;",
    "Abroad;Kozí 4;;Brno;48.2082;16.3738;CZ",
    "Half;Kozí 5;;Brno;49.1962;;CZ",
    "Unknown;Kozí 8;;Xqzzyv;;;CZ",
  ];
  expect(await importSheet(backend, sheet)).toMatchObject({ isWritten: false, venues: [] });

  const { errors, venues } = await importSheet(backend, sheet, { skipInvalid: true });

  expect(venues).toMatchObject([{ name: "Valid" }]);
  expect(errors.map(({ row, code }) => `${row} ${code}`)).toEqual([
    "3 outside_country",
    "4 outside_country",
    "5 outside_country",
    "6 missing_value",
    "7 unknown_town",
  ]);
});

it("reports a doubtful town, and takes its country only from the other rows", async ({
  backend,
}) => {
  const buildSheet = (...towns: string[]) => [
    HEADER,
    ...towns.map((town, index) => `Vinárna ${index};Kozí 3;;${town};`),
  ];

  const { rows } = await importSheet(
    backend,
    buildSheet("Brno", "Praha - Kolovraty", "Kolín", "Olomuoc"),
  );

  expect(rows.map(({ approximatePlace, notes }) => [approximatePlace, ...notes])).toEqual([
    ["Brno, CZ"],
    ["Prague, CZ"],
    ["Kolín, CZ", "doubtful_town"],
    ["Olomouc, CZ", "doubtful_town"],
  ]);
  expect((await importSheet(backend, buildSheet("Kolín"))).errors).toMatchObject([
    { code: "ambiguous_town" },
  ]);
});

it("publishes nothing that a claimant entered, before or after the rejection", async ({
  backend,
}) => {
  const { claims } = await backend.createMember();
  const venue = { ...VENUE_FIELDS, phone: "777 123 456", website: "unchecked.example" };
  const claim = await claims.createClaim({ venue, message: "Mine." });

  const { rows, admin } = await importSheet(backend, SHEET, LAUNCH);
  expect(rows).toMatchObject([
    { outcome: "skipped", notes: ["has_pending_claim"], invitedEmail: null },
  ]);
  expect(await getOutcome(backend.guest.venues.getVenue(claim.venueId))).toBe("not_found");

  await admin.rejectClaim(claim.id, { reason: "Not verified." });
  await importSheet(backend, SHEET, LAUNCH);
  const result = await importSheet(backend, SHEET, LAUNCH);

  expect(result).toMatchObject({ errors: [], rows: [{ outcome: "unchanged" }] });
  expect(result.venues.filter(({ status }) => status !== "hidden")).toMatchObject([
    { phone: null, website: null },
  ]);
});

it("prefers a listed venue to its hidden duplicate", async ({ backend }) => {
  await backend.createVenue();
  await backend.createVenue({ status: "hidden" });

  expect(await importSheet(backend, SHEET)).toMatchObject({
    errors: [],
    rows: [{ outcome: "updated" }],
  });
});

it("locks no venue on a dry run, and none that it skips or leaves unchanged", async ({
  backend,
}) => {
  const sheet = [...SHEET, "U Lisu;Dlouhá 1;;Praha;"];
  await backend.createOperator((await backend.createVenue({ name: "U Lisu" })).id);
  const { venues } = await importSheet(backend, sheet);

  const outcomes = await backend.dataStore.runTransaction(async (transaction) => {
    await transaction.venues.lockVenues(venues.map(({ id }) => id));
    const dryRun = await importSheet(backend, sheet, { approve: true, dryRun: true });
    const realRun = await importSheet(backend, [...sheet, "Nová;Kozí 3;;Brno;"]);
    return [dryRun, realRun].map(({ rows }) => rows.map(({ outcome }) => outcome));
  });

  expect(outcomes).toEqual([
    ["updated", "skipped"],
    ["unchanged", "skipped", "created"],
  ]);
});

it.for([
  "602 123 456, 603 123 456",
  "602123456;603123456",
  "602 123 456 / 603 123 456",
  "602123456/603123456",
  "602 123 456 603 123 456",
  "+420 602 123 456 +420 603 123 456",
  "(+420) 602 123 456\n(+420) 603 123 456",
  "tel. 602 123 456 nebo 603 123 456",
  "602 123 456 (bar), 603 123 456 (majitel)",
])("takes the first phone number of %j", (text) => {
  expect(parseFirstPhone(text, "CZ")).toBe("+420602123456");
});

it.for([
  "Jana@example.com; bar@example.com",
  "jana@example.com bar@example.com",
  "Nováková, Jana <jana@example.com>",
  "mailto:jana@example.com",
])("takes the first e-mail address of %j", (text) => {
  expect(parseFirstEmail(text)).toBe("jana@example.com");
});
