import { LIMITS } from "@decivino/validators";
import sharp from "sharp";
import { describe, expect } from "vitest";
import { it, STORES } from "./support/fixtures";
import { getOutcome } from "./support/results";

function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "maroon" } });
}

/** Rewrites the dimensions in the frame header, which is all that the size check reads. */
async function createOversizedJpeg() {
  const jpeg = await createImage(8, 8).jpeg().toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(8000, frameOffset + 5);
  jpeg.writeUInt16BE(8000, frameOffset + 7);
  return jpeg;
}

describe.each(STORES)("photos on $storeName", ({ it }) => {
  it("serves an upload in two sizes, upright, without metadata and cacheable for a day", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const { operator } = await backend.createOperator(id);
    const upload = await createImage(2000, 1000)
      .withExif({ IFD0: { Artist: "Anna" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const venue = await operator.uploadPhoto(id, upload);

    const [summary] = (await operator.listVenues()).items;
    for (const [{ photoUrl }, width, height] of [
      [venue, 800, 1600],
      [summary, 240, 480],
    ] as const) {
      const response = await backend.guest.sendRequest(photoUrl!);
      const metadata = await sharp(await response.arrayBuffer()).metadata();
      expect(response.headers.get("Cache-Control")).toBe("public, max-age=86400, must-revalidate");
      expect(metadata).toMatchObject({ format: "jpeg", width, height });
      expect(metadata.exif).toBeUndefined();
    }
  });

  it("stops serving a photo that is replaced, deleted or, except to its operator, of a hidden venue", async ({
    backend,
  }) => {
    const { id } = await backend.createVenue();
    const { admin, operator } = await backend.createAdmin();
    const getStatus = async (photoUrl: string | null) =>
      (await backend.guest.sendRequest(photoUrl!)).status;
    const { photoUrl: firstUrl } = await operator.uploadPhoto(
      id,
      await createImage(8, 8).png().toBuffer(),
    );
    const { photoUrl: secondUrl } = await operator.uploadPhoto(
      id,
      await createImage(8, 8).webp().toBuffer(),
    );
    expect([await getStatus(firstUrl), await getStatus(secondUrl)]).toEqual([404, 200]);

    await admin.setVenueStatus(id, { status: "hidden" });
    expect(await getStatus(secondUrl)).toBe(404);
    const otherOperator = await backend.createOperator((await backend.createVenue()).id);
    expect((await otherOperator.sendRequest(secondUrl!)).status).toBe(404);
    const { status, headers } = await (await backend.createOperator(id)).sendRequest(secondUrl!);
    expect([status, headers.get("Cache-Control")]).toEqual([200, "no-store"]);

    await admin.setVenueStatus(id, { status: "approved" });
    await operator.deletePhoto(id);
    expect(await getStatus(secondUrl)).toBe(404);
    expect((await operator.getVenue(id)).photoUrl).toBeNull();
  });
});

it.for([
  ["an empty body", "unsupported_media_type", () => Buffer.alloc(0)],
  [
    "an SVG image",
    "unsupported_media_type",
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'),
  ],
  [
    "a truncated JPEG",
    "unsupported_media_type",
    async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000),
  ],
  ["64 megapixels", "payload_too_large", createOversizedJpeg],
  ["more than 15 MB", "payload_too_large", () => Buffer.alloc(LIMITS.photoBytes + 1)],
] as const)("refuses %s with %s", async ([, expectedCode, createUpload], { backend }) => {
  const { id } = await backend.createVenue();
  const { operator } = await backend.createOperator(id);

  expect(await getOutcome(operator.uploadPhoto(id, await createUpload()))).toBe(expectedCode);
});
