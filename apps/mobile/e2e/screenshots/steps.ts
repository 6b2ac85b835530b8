import type { NetworkMode } from "@decivino/dev-preview/src/device/fake-device";
import { APP_RESOURCES } from "@decivino/locales";
import { SERVER_RESOURCES } from "@decivino/locales/server";
import { createInstance } from "i18next";
import type { Step, StepContext } from "./flow";
import type { Role, SceneFile, TextState } from "./scene-driver";

/** A translation key, or a pattern for text from the sample data. */
type Label = string | RegExp;

const KEY_SUFFIXES = ["", "_one", "_few", "_many", "_other"];

const i18n = createInstance({ resources: APP_RESOURCES, initAsync: false });
void i18n.init();
const serverI18n = createInstance({ resources: SERVER_RESOURCES, initAsync: false });
void serverI18n.init();

/** Matches text that starts with any plural form of the message, whatever its variables hold. */
function createPattern(label: Label, { language }: StepContext) {
  if (label instanceof RegExp) return label;
  const source = label.startsWith("pages.") ? serverI18n : i18n;
  const alternatives = KEY_SUFFIXES.flatMap<string>(
    (suffix) => source.getResource(language, "translation", label + suffix) ?? [],
  ).map((message) =>
    message
      .replace(/[.?*+()[\]]/g, "\\$&")
      .replace(/{{.+?}}/g, ".+")
      .replace(/\s/g, "\\s"),
  );
  if (alternatives.length === 0) throw new Error(`key ${label} has no message in ${language}`);
  return new RegExp(`^(${alternatives.join("|")})`);
}

function createSelector(context: StepContext, label: Label, role: Role = "button") {
  return { role, name: createPattern(label, context) };
}

export function pressControl(label: Label, role?: Role): Step {
  return (context) => context.driver.pressControl(createSelector(context, label, role));
}

export function chooseOption(groupLabel: Label, label: Label): Step {
  return (context) =>
    context.driver.pressControl({
      ...createSelector(context, label, "radio"),
      radioGroupName: createPattern(groupLabel, context),
    });
}

export function fillField(label: Label, text: string, role: Role = "textbox"): Step {
  return (context) => context.driver.fillField(createSelector(context, label, role), text);
}

export function pickFile(buttonLabel: Label, file: SceneFile): Step {
  return (context) => context.driver.pickFile(createSelector(context, buttonLabel), file);
}

export function waitForText(label: Label, state: TextState = "visible"): Step {
  return (context) => context.driver.waitForText(createPattern(label, context), state);
}

export function setNetworkMode(networkMode: NetworkMode): Step {
  return ({ driver }) => driver.updateDevice({ networkMode });
}

export function restartAppAt(path: string): Step {
  return ({ driver }) => driver.restartApp(path);
}

export function enterMailedCode(email: string): Step {
  return async (context) =>
    fillField("auth.code.label", await context.backend.getLatestCode(email))(context);
}

export const closeSheet = pressControl("common.close");
export const goBack = pressControl("common.back");
export const goOffline = setNetworkMode("offline");
export const pressMapPin: Step = ({ driver }) => driver.pressMapPin();
export const restartApp: Step = ({ driver }) => driver.restartApp();
