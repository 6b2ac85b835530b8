import { APP_RESOURCES } from "@decivino/locales";
import type { Page } from "@playwright/test";
import { createInstance } from "i18next";
import type { AppDriver } from "../support/app-driver";
import type { Step, StepContext } from "./flow";

type Role = Parameters<Page["getByRole"]>[0];
/** A translation key, or a pattern for text from the sample data. */
type Label = string | RegExp;

const KEY_SUFFIXES = ["", "_one", "_few", "_many", "_other"];

const i18n = createInstance({ resources: APP_RESOURCES, initAsync: false });
void i18n.init();

/** Matches text that starts with any plural form of the message, whatever its variables hold. */
function createPattern(label: Label, { language }: StepContext) {
  if (label instanceof RegExp) return label;
  const alternatives = KEY_SUFFIXES.flatMap<string>(
    (suffix) => i18n.getResource(language, "translation", label + suffix) ?? [],
  ).map((message) =>
    message
      .replace(/[.?*+()[\]]/g, "\\$&")
      .replace(/{{.+?}}/g, ".+")
      .replace(/\s/g, "\\s"),
  );
  if (alternatives.length === 0) throw new Error(`key ${label} has no message in ${language}`);
  return new RegExp(`^(${alternatives.join("|")})`);
}

/** Returns the first match in the topmost sheet, or on the screen when no sheet is open. */
async function findControl(context: StepContext, label: Label, role: Role = "button") {
  const dialog = context.page.getByRole("dialog").last();
  const scope = (await dialog.isVisible()) ? dialog : context.page;
  return scope.getByRole(role, { name: createPattern(label, context) }).first();
}

export function pressControl(label: Label, role?: Role): Step {
  return async (context) => (await findControl(context, label, role)).click();
}

export function fillField(label: Label, text: string, role: Role = "textbox"): Step {
  return async (context) => (await findControl(context, label, role)).fill(text);
}

export function waitForText(label: Label, state: "visible" | "hidden" = "visible"): Step {
  return (context) =>
    context.page
      .getByText(createPattern(label, context))
      .filter({ visible: true })
      .first()
      .waitFor({ state });
}

export function setNetworkMode(mode: Parameters<AppDriver["setNetworkMode"]>[0]): Step {
  return ({ app }) => app.setNetworkMode(mode);
}

export function enterMailedCode(email: string): Step {
  return async (context) =>
    fillField("auth.code.label", await context.backend.getLatestCode(email))(context);
}

export const closeSheet = pressControl("common.close");
export const goBack = pressControl("common.back");
export const goOffline = setNetworkMode("offline");
export const restartApp: Step = ({ page }) => page.reload();
