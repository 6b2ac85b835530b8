// Writes a Brotli and a gzip copy of each exported asset, so that no request pays for compression.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

const OUTPUT_DIRECTORY = join(import.meta.dirname, "../dist");
const COMPRESSIBLE_FILE_PATTERN = /\.(css|js|svg|ttf)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

for (const fileName of readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: "utf8" })) {
  if (!COMPRESSIBLE_FILE_PATTERN.test(fileName)) continue;
  const filePath = join(OUTPUT_DIRECTORY, fileName);
  const bytes = readFileSync(filePath);
  writeFileSync(`${filePath}.br`, brotliCompressSync(bytes, BROTLI_OPTIONS));
  writeFileSync(`${filePath}.gz`, gzipSync(bytes));
}
