import { crc32 } from "node:zlib";
import fc from "fast-check";
import sharp from "sharp";
import { expect } from "vitest";
import { z } from "zod";
import { createWorkbook } from "../spreadsheets/create-workbook";
import { it } from "../support/fixtures";
import { buildVenueScores } from "../support/record-factories";
import type { TestBackend } from "../support/test-backend";
import { listOperations, type JsonSchema, type Operation } from "./openapi-document";
import { createRequestArbitrary } from "./request-arbitrary";

const SEED = 1;
const RUNS_PER_PARAMETER = 10;
const RUNS_PER_BODY = 60;
const MIN_RUN_COUNT = 5;

const WINE_ROWS = [
  ["Name", "Colour", "Glass", "Price"],
  ["Pálava", "white", "100 ml", "95"],
];
const image = sharp({ create: { width: 8, height: 8, channels: 3, background: "maroon" } });
const FILES = [
  await image.jpeg().toBuffer(),
  await image.png().toBuffer(),
  Buffer.from(WINE_ROWS.join("\n")),
  createWorkbook({ Wines: WINE_ROWS }),
];

async function createRecords(backend: TestBackend) {
  const { id: venueId } = await backend.createVenue();
  const member = await backend.createMember();
  const { operator, userId } = await backend.createOperator(venueId);
  const { photoUrl } = await operator.uploadPhoto(venueId, FILES[0]);
  const report = { targetType: "venue", targetId: venueId, reason: "wrong_hours" } as const;
  return {
    venue: venueId,
    user: userId,
    photo: photoUrl!.split("/")[2],
    wine: (await backend.createWine(venueId)).id,
    event: (await backend.createEvent(venueId)).id,
    rating: (await member.venues.upsertRating(venueId, buildVenueScores(4))).id,
    report: (await member.reports.createReport(report)).id,
    claim: (await member.claims.createClaim({ venueId, message: "My bar" })).id,
  };
}

const validatorsBySchema = new Map<JsonSchema, z.ZodType>();

async function expectDocumentedResponse({ responses }: Operation, response: Response) {
  const documentedResponse =
    responses[response.status] ?? (response.ok ? undefined : responses.default);
  expect(documentedResponse, `status ${response.status}`).toBeDefined();
  const { content } = documentedResponse;
  if (!content) return expect(await response.text()).toBe("");

  const [mediaType] = response.headers.get("Content-Type")!.split(";");
  expect(Object.keys(content), `status ${response.status}`).toContain(mediaType);
  if (mediaType !== "application/json") return;
  const { schema } = content[mediaType];
  if (!validatorsBySchema.has(schema)) validatorsBySchema.set(schema, z.fromJSONSchema(schema));
  expect(validatorsBySchema.get(schema)!.safeParse(await response.json()).error).toBeUndefined();
}

function expectSecurityHeaders({ path }: Operation, { ok, headers }: Response) {
  const canBeFramed = ok && path === "/venue/{id}/embed";
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-security-policy": expect.stringMatching(
      canBeFramed ? /^default-src 'none';/ : /^default-src 'none';.*frame-ancestors 'none'/,
    ),
    "referrer-policy": "no-referrer",
    "strict-transport-security": "max-age=31536000",
    "x-content-type-options": "nosniff",
  });
  expect(headers.get("Content-Security-Policy")).not.toMatch(/unsafe-|\*/);
}

it.for(await listOperations())(
  "answers malformed and boundary input to $method $path as documented",
  async (operation, { backend }) => {
    const requestArbitrary = createRequestArbitrary(operation, await createRecords(backend), FILES);
    const { sendRequest } = await backend.createAdmin();
    const { parameters = [], requestBody } = operation;
    const numRuns =
      MIN_RUN_COUNT + parameters.length * RUNS_PER_PARAMETER + (requestBody ? RUNS_PER_BODY : 0);

    await fc.assert(
      fc.asyncProperty(requestArbitrary, async ({ url, ...init }) => {
        const response = await sendRequest(url, init);

        expect(response.status, backend.logLines.at(-2)).toBeLessThan(500);
        expectSecurityHeaders(operation, response);
        await expectDocumentedResponse(operation, response);
      }),
      // Routes with the same parameters receive different values.
      {
        seed: crc32(operation.method + operation.path, SEED),
        numRuns,
        unbiased: true,
        endOnFailure: true,
        includeErrorInReport: true,
      },
    );

    // Values that were accepted must not break the jobs that they caused.
    await backend.runDueJobs();
    expect(backend.logLines.filter((line) => line.includes("job failed"))).toEqual([]);
  },
);
