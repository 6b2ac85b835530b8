import { RequestError } from "../../errors";

const SIGNATURE_BYTE_COUNT = 12;
/** Each pattern matches the first bytes in hexadecimal. */
const SIGNATURE_PATTERNS = {
  /** XLSX, ODS or DOCX. */
  zip: /^504b0304/,
  /** XLS or DOC. */
  compound: /^d0cf11e0/,
  pdf: /^255044462d/,
  /** JPEG, PNG, GIF, TIFF, WebP or HEIC. */
  image: /^(?:ffd8ff|89504e47|47494638|49492a00|4d4d002a|52494646.{8}57454250|0000.{4}66747970)/,
};

type BinaryFormat = keyof typeof SIGNATURE_PATTERNS;

export function findBinaryFormat(bytes: Uint8Array): BinaryFormat | undefined {
  const signature = Buffer.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).toString("hex");
  const formats = Object.keys(SIGNATURE_PATTERNS) as BinaryFormat[];
  return formats.find((format) => SIGNATURE_PATTERNS[format].test(signature));
}

/** Converts an error of a parser library. */
export function throwUnreadableFile(cause: unknown): never {
  if (cause instanceof RequestError) throw cause;
  const message = "file is damaged, encrypted or in an unsupported format";
  throw new RequestError("unsupported_media_type", message, { cause });
}
