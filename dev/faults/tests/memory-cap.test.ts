import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { constants, deflateRawSync } from "node:zlib";
import { MAX_XML_BYTES } from "@decivino/backend/spreadsheets/extraction/archive";
import { createPdfFromStream } from "@decivino/backend/tests/spreadsheets/create-document";
import { createWorkbook } from "@decivino/backend/tests/spreadsheets/create-workbook";
import {
  buildEventFields,
  buildVenueScores,
  VENUE_FIELDS,
} from "@decivino/backend/tests/support/record-factories";
import { countOutcomes, getOutcome, repeatRequest } from "@decivino/backend/tests/support/results";
import { LIMITS } from "@decivino/validators";
import { describe, expect } from "vitest";
import type { BackendProcess } from "./support/backend-process";
import { it as baseTest } from "./support/fixtures";
import { IS_LONG_RUN } from "./support/run-mode";
import * as uploads from "./support/uploads";

const MEMORY_CAP_KIB = 512 * 1024;

/**
 * Sets RLIMIT_DATA, past which the kernel refuses writable memory. It applies to each process
 * separately and does not count mapped files, so the peak resident size is checked as well.
 */
const COMMAND_PREFIX = ["prlimit", `--data=${MEMORY_CAP_KIB * 1024}`];

/** A PDF of 2 MB whose page expands to 2 GB in a buffer, which the heap limit does not count. */
function createExpandingPdf() {
  const block = deflateRawSync(Buffer.alloc(1024 * 1024, " "), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const zlibHeader = Buffer.from([0x78, 0x9c]);
  return createPdfFromStream(
    Buffer.concat([zlibHeader, ...Array(2048).fill(block)]),
    "/Filter/FlateDecode",
  );
}

/** Returns 0 for a process that has exited. */
function readStatusValue(pid: number, name: "PPid" | "VmRSS" | "RssAnon" | "VmData") {
  try {
    return Number(
      new RegExp(`${name}:\\s+(\\d+)`).exec(readFileSync(`/proc/${pid}/status`, "utf8"))![1],
    );
  } catch {
    return 0;
  }
}

function findDecoderPid(backend: BackendProcess) {
  return readdirSync("/proc")
    .map(Number)
    .find((pid) => pid > 0 && readStatusValue(pid, "PPid") === backend.pid);
}

const it = baseTest.extend<{ backend: BackendProcess; getPeakResidentKib: () => number }>({
  backend: async ({ deployment }, provide) =>
    provide(await deployment.startBackend(COMMAND_PREFIX)),
  getPeakResidentKib: async ({ backend }, provide) => {
    let peakKib = readStatusValue(backend.pid, "VmRSS");
    let decoderPid = 0;
    expect(peakKib).toBeGreaterThan(0);
    const timer = setInterval(() => {
      if (readStatusValue(decoderPid, "VmRSS") === 0) decoderPid = findDecoderPid(backend) ?? 0;
      // Most of the decoder's mapped files are the Node binary, which the server's figure includes.
      const totalKib =
        readStatusValue(backend.pid, "VmRSS") + readStatusValue(decoderPid, "RssAnon");
      peakKib = Math.max(peakKib, totalKib);
    }, 25);
    await provide(() => peakKib);
    clearInterval(timer);
  },
});

/** A request's timeout starts when it is sent, so a long queue would time the machine. */
function repeatWithConcurrency(
  count: number,
  concurrency: number,
  sendRequest: () => Promise<unknown>,
) {
  const requests: Promise<unknown>[] = [];
  for (let index = 0; index < count; index++)
    requests.push(Promise.allSettled([requests[index - concurrency]]).then(sendRequest));
  return countOutcomes(requests);
}

describe.runIf(process.platform === "linux")("under a 512 MiB memory cap", () => {
  it("refuses each upload past a limit, and names the limit", async ({
    data,
    backend,
    getPeakResidentKib,
  }) => {
    const { id } = await data.createVenue();
    const { operator, wineImport } = backend.createClient(
      (await data.createUser({ isAdmin: true })).token,
    );

    for (const [sendUpload, bytes, expectedStatus, expectedMessage] of [
      [operator.uploadPhoto, Buffer.alloc(LIMITS.photoBytes + 1), 413, "15728640 bytes"],
      [operator.uploadPhoto, await uploads.createJpegHeader(10_000, 6001), 413, "60000000 pixels"],
      [operator.uploadPhoto, await uploads.createJpegHeader(65_000, 900), 413, "16384 on a side"],
      [
        operator.uploadPhoto,
        await uploads.createJpegHeader(10_000, 6000, { progressive: true }),
        413,
        "16666666 pixels",
      ],
      [
        operator.uploadPhoto,
        await uploads.createImage(10_001, 1).png().toBuffer(),
        413,
        "10000 on a side",
      ],
      [operator.uploadPhoto, await uploads.createWebpHeader(10_000, 6000), 413, "16666666 pixels"],
      [operator.uploadPhoto, uploads.createCompressedSvg(), 415, "JPEG, PNG or WebP"],
      [wineImport.importWines, Buffer.alloc(LIMITS.spreadsheetBytes + 1), 413, "5242880 bytes"],
      [wineImport.importWines, uploads.createUnderstatedArchive(1, 4096), 413, "20971520"],
      [wineImport.importWines, uploads.createUnderstatedArchive(400, 10), 413, "52428800"],
      [
        wineImport.importWines,
        createWorkbook({ Wines: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
        413,
        "10001 rows",
      ],
      [wineImport.importWines, createExpandingPdf(), 413, "bytes of memory"],
      [
        wineImport.importWines,
        uploads.createWineCsv(LIMITS.spreadsheetRowCount + 1),
        413,
        "row 10001",
      ],
      [
        wineImport.importWines,
        uploads.createWineCsv(LIMITS.winesPerVenue + 1),
        409,
        "limit is 2000",
      ],
    ] as const) {
      await expect(sendUpload(id, bytes)).rejects.toMatchObject({
        status: expectedStatus,
        message: expect.stringContaining(expectedMessage),
      });
    }
    expect(getPeakResidentKib()).toBeLessThan(MEMORY_CAP_KIB);
  });

  it("refuses each request past a length, count or rate limit", async ({
    data,
    backend,
    getPeakResidentKib,
  }) => {
    const { id } = await data.createVenue();
    const wine = await data.createWine(id);
    const client = backend.createClient((await data.createUser({ isAdmin: true })).token);
    const member = backend.createClient((await data.createUser()).token);
    const email = "anna@example.com";
    const rateWine = (length: number) =>
      client.wines.upsertRating(wine.id, { stars: 4, note: "🍷".repeat(length) });
    const rateVenue = (length: number) =>
      client.venues.upsertRating(id, { ...buildVenueScores(4), comment: "🍷".repeat(length) });

    expect({
      jsonBody: await getOutcome(rateWine(LIMITS.jsonBodyBytes / 4)),
      notes: await repeatRequest(2, (index) => rateWine(LIMITS.wineNoteLength + index)),
      comments: await repeatRequest(2, (index) => rateVenue(LIMITS.commentLength + index)),
      claims: await repeatRequest(11, () =>
        client.claims.createClaim({ venue: VENUE_FIELDS, message: "My bar" }),
      ),
      events: await repeatWithConcurrency(31, 1, () =>
        client.operator.createEvent(id, buildEventFields()),
      ),
      codeRequests: await repeatRequest(6, () => client.auth.requestCode({ email })),
      verifications: await repeatRequest(6, () =>
        client.auth.verifyCode({ email, code: "000000" }),
      ),
      writes: await repeatWithConcurrency(301, 50, () => member.operator.deletePhoto(id)),
    }).toEqual({
      jsonBody: "payload_too_large",
      notes: { ok: 1, validation_failed: 1 },
      comments: { ok: 1, validation_failed: 1 },
      claims: { ok: 10, claim_limit_reached: 1 },
      events: { ok: 30, rate_limited: 1 },
      verifications: { invalid_code: 5, code_expired: 1 },
      codeRequests: { ok: 5, rate_limited: 1 },
      writes: { forbidden: 300, rate_limited: 1 },
    });
    expect(getPeakResidentKib()).toBeLessThan(MEMORY_CAP_KIB);
  });

  it("does not report a failed allocation or a killed decoder as a bad photo", async ({
    data,
    backend,
  }) => {
    const { id } = await data.createVenue();
    const { operator } = backend.createClient((await data.createUser({ isAdmin: true })).token);
    const photo = await uploads
      .createImage(4000, 3000)
      .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
      .toBuffer();
    const uploadPhoto = () => getOutcome(operator.uploadPhoto(id, photo));
    expect(await uploadPhoto()).toBe("ok");

    // Leaves the decoder 30 MB of the 72 MB that this photo needs.
    const decoderPid = findDecoderPid(backend)!;
    const dataKib = readStatusValue(decoderPid, "VmData");
    execFileSync("prlimit", [`--pid=${decoderPid}`, `--data=${(dataKib + 30_000) * 1024}`]);
    expect(await uploadPhoto()).toBe("ok");
    expect(findDecoderPid(backend)).not.toBe(decoderPid);

    process.kill(findDecoderPid(backend)!, "SIGKILL");
    expect(await uploadPhoto()).toBe("ok");
  });

  it("accepts the largest legal uploads of each kind at once", async ({
    data,
    backend,
    getPeakResidentKib,
    annotate,
  }) => {
    const createClient = async () =>
      backend.createClient((await data.createUser({ isAdmin: true })).token);
    const images = await Promise.all([
      uploads.createImage(10_000, 6000).jpeg({ optimiseCoding: false }).toBuffer(),
      uploads.createImage(10_000, 6000, 4).png({ compressionLevel: 1 }).toBuffer(),
      uploads
        .createImage(5000, 3333)
        .jpeg({ progressive: true, chromaSubsampling: "4:4:4" })
        .toBuffer(),
      uploads.createPngWithLargeComments(),
    ]);
    const photos = images.map(uploads.padToPhotoLimit);
    const spreadsheets = [
      uploads.createWineCsv(LIMITS.winesPerVenue, 1290),
      uploads.createPaddedWorkbook(0.95 * MAX_XML_BYTES),
    ];
    async function uploadPhoto(photo: Buffer<ArrayBuffer>) {
      const { operator } = await createClient();
      await operator.uploadPhoto((await data.createVenue()).id, photo);
    }
    async function importWines(spreadsheet: Buffer<ArrayBuffer>) {
      const { wineImport } = await createClient();
      const { created } = await wineImport.importWines((await data.createVenue()).id, spreadsheet);
      expect(created).toHaveLength(LIMITS.winesPerVenue);
    }
    const sendUploads = () => [
      ...photos.slice(0, 2).map(uploadPhoto),
      // These are parsed while the following photos are buffered, which is the peak.
      ...spreadsheets.map(importWines),
      ...photos.slice(2).map(uploadPhoto),
    ];

    const requests = Array.from({ length: IS_LONG_RUN ? 2 : 1 }, sendUploads).flat();

    expect(await countOutcomes(requests)).toEqual({ ok: requests.length });
    const peakResidentKib = getPeakResidentKib();
    expect(peakResidentKib).toBeLessThan(MEMORY_CAP_KIB);
    await annotate(`peak resident size ${Math.round(peakResidentKib / 1024)} MiB`);
  });
});
