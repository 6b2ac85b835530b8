import { isUtf8 } from "node:buffer";
import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { RequestError } from "../../errors";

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

/** Returns text whose lines end with `\n`. */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const encoding = isUtf8(bytes)
    ? "utf-8"
    : (await import("jschardet")).detect(bytes, DETECTION_OPTIONS).encoding;
  const text = encoding && legacyHookDecode(bytes, encoding);
  if (text === null || text.includes("\0")) {
    throw new RequestError("unsupported_media_type", "file is binary data of an unknown format");
  }
  return text.replace(/\r\n?/g, "\n");
}
