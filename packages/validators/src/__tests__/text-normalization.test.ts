import { expect, it, onTestFinished, vi } from "vitest";
import { createTextSchema } from "../primitives.validator";

const schema = createTextSchema(120);

it.for([
  ["64 KB of accents", `a${"\u0301\u0316".repeat(16_000)}`, "too_big"],
  ["64 KB of decomposed letters", "a\u0301".repeat(20_000), "too_big"],
  ["31 accents in a row", `a${"\u0301".repeat(31)}`, "custom"],
  ["31 accents between zero-width spaces", `a${"\u0301\u200b".repeat(31)}`, "custom"],
])("refuses %s without normalizing them", ([, text, expectedCode]) => {
  const normalizeSpy = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalizeSpy.mockRestore());

  expect(schema.safeParse(text).error?.issues[0].code).toBe(expectedCode);
  expect(normalizeSpy).not.toHaveBeenCalled();
});

it("accepts decomposed and padded text of the maximum length", () => {
  const text = "ệ".repeat(120);

  expect(schema.parse(text.normalize("NFD").padEnd(1000))).toBe(text);
});
