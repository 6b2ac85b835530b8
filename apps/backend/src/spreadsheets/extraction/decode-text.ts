import { isUtf8 } from "node:buffer";
import { findWineTerms } from "@decivino/common";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { RequestError } from "../../errors";

const SAMPLE_BYTE_COUNT = 10_000;
const DETECTION_OPTIONS = {
  detectEncodings: [
    "windows-1250",
    "iso-8859-2",
    "windows-1251",
    "windows-1252",
    "windows-1253",
    "utf-16",
  ],
  minimumThreshold: 0,
};

/** Polish has no `ń` before a vowel, so that is a Spanish `ñ`. */
function scoreDecoding(bytes: Uint8Array, encoding: string): number {
  const text = legacyHookDecode(bytes.subarray(0, SAMPLE_BYTE_COUNT), encoding);
  return findWineTerms(text).length - (text.match(/ń[aeiou]/gi)?.length ?? 0);
}

/** A short list has too little text for the detector, but its wine terms are known in only one reading. */
async function detectLegacyEncoding(bytes: Uint8Array): Promise<string | undefined> {
  const { encoding } = (await import("jschardet")).detect(bytes, DETECTION_OPTIONS);
  const encodings = encoding ? [encoding, "windows-1250", "windows-1252"] : [];
  const scores = encodings.map((candidate) => scoreDecoding(bytes, candidate));
  return encodings[scores.indexOf(Math.max(...scores))];
}

/** Returns text whose lines end with `\n`. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const encoding = isUtf8(bytes) ? "utf-8" : await detectLegacyEncoding(bytes);
  const text = encoding && legacyHookDecode(bytes, encoding);
  if (text === undefined || text.includes("\0")) {
    throw new RequestError("unsupported_media_type", "file is binary data of an unknown format");
  }
  return text.replace(/\r\n?/g, "\n");
}
