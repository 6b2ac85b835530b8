import { LIMITS } from "@decivino/validators";
import { Unzip, UnzipInflate, zipSync } from "fflate";
import { RequestError } from "../../errors";

/** Deflate expands at most about 1,000 times, so one chunk adds about 4 MB before it is counted. */
const CHUNK_BYTES = 4096;
const MAX_ENTRY_COUNT = 500;
/** A parser holds about four times the size of all XML entries together. */
export const MAX_XML_BYTES = 20 * 1024 * 1024;

/** By path. */
export type ArchiveEntries = Map<string, Buffer>;

/** Counts the real size of the entries, whatever size they declare. */
export function unpackArchive(archive: Uint8Array): ArchiveEntries {
  const entries = new Map<string, Buffer>();
  let entryCount = 0;
  let unpackedBytes = 0;
  let xmlBytes = 0;

  function assertWithinLimits(declaredBytes = 0): void {
    if (
      unpackedBytes + declaredBytes > LIMITS.spreadsheetUnpackedBytes ||
      xmlBytes > MAX_XML_BYTES ||
      entryCount > MAX_ENTRY_COUNT
    ) {
      throw new RequestError(
        "payload_too_large",
        `archive must unpack to at most ${LIMITS.spreadsheetUnpackedBytes} bytes in ${MAX_ENTRY_COUNT} entries, with at most ${MAX_XML_BYTES} bytes of XML`,
      );
    }
  }

  const unzip = new Unzip((entry) => {
    entryCount += 1;
    assertWithinLimits(entry.originalSize);
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal): void => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      if (entry.name.includes(".xml")) xmlBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) entries.set(entry.name, Buffer.concat(chunks.splice(0)));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    assertWithinLimits();
  }
  return entries;
}

/** A parser gets this copy, so that a false ZIP directory cannot give it unchecked data. */
export function packArchive(entries: ArchiveEntries): Buffer {
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }).buffer);
}
