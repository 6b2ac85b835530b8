import { i18n } from "@/runtime/i18n";

it.each([
  ["cs", ["one", "few", "other", "other"]],
  ["pl", ["one", "few", "many", "few"]],
  ["en", ["one", "other", "other", "other"]],
])("selects the plural forms of %s without the engine's Intl.PluralRules", (language, forms) => {
  for (const form of forms) i18n.addResource(language, "plurals", `form_${form}`, form);
  const t = i18n.getFixedT(language, "plurals");

  expect([1, 3, 5, 22].map((count) => t("form", { count }))).toEqual(forms);
});
