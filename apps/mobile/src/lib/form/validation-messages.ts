import type { AppMessages } from "@decivino/locales";
import type { TFunction } from "i18next";
import type { z } from "zod";

type ReasonKey = keyof AppMessages["validation"]["reason"];

/** Returns the text that the user sees for a Zod issue. A custom issue names its text in `params.reason`. */
export function translateIssue(issue: z.core.$ZodIssue, t: TFunction): string {
  switch (issue.code) {
    case "too_small":
      return issue.origin === "string"
        ? t("validation.required")
        : t("validation.tooSmall", { minimum: Number(issue.minimum) });
    case "too_big":
      return issue.origin === "string"
        ? t("validation.tooLong", { maximum: Number(issue.maximum) })
        : t("validation.tooBig", { maximum: Number(issue.maximum) });
    case "invalid_format":
      return issue.format === "email" ? t("validation.invalidEmail") : t("validation.invalid");
    case "custom":
      return issue.params?.reason
        ? t(`validation.reason.${issue.params.reason as ReasonKey}`)
        : t("validation.invalid");
    default:
      return t("validation.invalid");
  }
}
