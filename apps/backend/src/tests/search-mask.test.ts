import fc from "fast-check";
import { expect, it } from "vitest";
import { calculateSearchMask } from "../derived-data/search-mask";

function passesMask(text: string, substring: string) {
  const mask = BigInt(calculateSearchMask(substring));
  return (BigInt(calculateSearchMask(text)) & mask) === mask;
}

it("passes every substring of a text", () => {
  const part = fc.string({ unit: fc.constantFrom(..." ab+ß𝔞\ue000\ue001") });
  fc.assert(
    fc.property(part, part, part, (prefix, substring, suffix) => {
      expect(passesMask(prefix + substring + suffix, substring)).toBe(true);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.for([" merlot", "\ue001"])("rejects %j, which the text lacks", (substring) => {
  expect(passesMask(" riesling 2021 \ue000", substring)).toBe(false);
});
