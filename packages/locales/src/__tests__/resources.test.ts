import { LANGUAGES } from "@decivino/validators";
import { describe, expect, it } from "vitest";
import { APP_RESOURCES } from "..";
import { SERVER_RESOURCES } from "../server";

const PLURAL_SUFFIX_PATTERN = /_(one|two|few|many|other)$/;

function flattenMessages(messages: object, keyPrefix = ""): [key: string, text: string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

/** Returns the sorted variable names. A singular form may spell out `count` as a word. */
function listVariables(key: string, text: string) {
  const names = Array.from(text.matchAll(/\{\{-?\s*([\w.]+)[^{}]*\}\}/g), ([, name]) => name);
  return [
    ...new Set(key.endsWith("_one") ? names.filter((name) => name !== "count") : names),
  ].sort();
}

describe.each([
  ["app", APP_RESOURCES],
  ["server", SERVER_RESOURCES],
])("%s resources", (_name, resources) => {
  const englishMessages = new Map(flattenMessages(resources.en.translation));

  describe.each(LANGUAGES)("in %s", (language) => {
    const messages = new Map(flattenMessages(resources[language].translation));

    it("have exactly the English keys, in each plural form of the language", () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const expectedKeys = new Set(
        [...englishMessages.keys()].flatMap((key) =>
          pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
        ),
      );

      expect({
        missingKeys: [...expectedKeys].filter((key) => !messages.has(key)),
        unexpectedKeys: [...messages.keys()].filter((key) => !expectedKeys.has(key)),
      }).toEqual({ missingKeys: [], unexpectedKeys: [] });
    });

    it("interpolate the same variables as in English", () => {
      for (const [key, text] of messages) {
        const englishText = englishMessages.get(key.replace(PLURAL_SUFFIX_PATTERN, "_other")) ?? "";

        expect.soft(listVariables(key, text), key).toEqual(listVariables(key, englishText));
      }
    });

    it("have no blank message and no malformed placeholder", () => {
      const invalidMessages = [...messages].filter(
        ([, text]) => text.trim() === "" || /[{}]/.test(text.replace(/\{\{[^{}]+\}\}/g, "")),
      );

      expect(invalidMessages).toEqual([]);
    });

    it("use only typographic apostrophes and quotation marks", () => {
      expect([...messages].filter(([, text]) => /['"]/.test(text))).toEqual([]);
    });
  });
});
