import { API } from "@decivino/common";
import { createNewMember } from "../../screenshots/accounts";
import { enterMailedCode, fillField, pressControl, waitForText } from "../../screenshots/steps";
import type { WriteCase } from "../write-case";

const EMAIL = "guest@decivino.test";

const enterEmail = [pressControl("common.signIn"), fillField("auth.email.label", EMAIL)];
const sendCode = pressControl("auth.email.submit");

const readSessionStatus: WriteCase["readState"] = ({ account }) =>
  account.account.getUser().catch(({ status }) => status);

const countMailedCodes: WriteCase["readState"] = async ({ backend }) =>
  (await backend.getMessages()).mail.filter(({ to }) => to === EMAIL).length;

export const ACCOUNT_CASES: WriteCase[] = [
  {
    name: "requesting a code",
    endpoint: API.auth.requestCode,
    path: "/profile",
    steps: [...enterEmail, sendCode],
    recoverySteps: [sendCode, enterMailedCode(EMAIL), waitForText("auth.name.title")],
    readState: countMailedCodes,
    expectedState: 2,
  },
  {
    name: "entering a code",
    endpoint: API.auth.verifyCode,
    path: "/profile",
    steps: [...enterEmail, sendCode, enterMailedCode(EMAIL)],
    recoverySteps: [pressControl("common.signIn"), waitForText("errors.code_expired")],
    readState: countMailedCodes,
    expectedState: 1,
  },
  {
    name: "signing out",
    endpoint: API.auth.revokeSession,
    path: "/profile",
    login: createNewMember,
    steps: [pressControl("profile.signOut")],
    failureText: null,
    recoverySteps: [waitForText("profile.invitation.title")],
    readState: readSessionStatus,
    expectedState: 401,
  },
  {
    name: "changing the display name",
    endpoint: API.account.updateUser,
    path: "/account/name",
    login: createNewMember,
    steps: [fillField("profile.displayName", "Jan"), pressControl("common.save")],
    recoverySteps: [fillField("profile.displayName", "Jana"), pressControl("common.save")],
    readState: ({ account }) => account.account.getUser(),
    expectedState: { displayName: "Jana" },
  },
  {
    name: "turning notifications on",
    endpoint: API.account.registerPushToken,
    path: "/account/notifications",
    login: createNewMember,
    steps: [pressControl("notifications.enable")],
    failureText: null,
    recoverySteps: [waitForText("notifications.undetermined", "hidden")],
    readState: async ({ account }) => (await account.account.exportData()).pushTokens,
    expectedState: [{ token: expect.any(String) }],
  },
  {
    name: "deleting the account",
    endpoint: API.account.deleteAccount,
    path: "/account/deletion",
    login: createNewMember,
    steps: [pressControl("profile.deletion.submit"), pressControl("profile.deletion.confirm")],
    failureText: "profile.deletion.unconfirmed",
    recoverySteps: [
      waitForText("profile.deletion.done"),
      waitForText("auth.email.expiredTitle", "hidden"),
    ],
    readState: readSessionStatus,
    expectedState: 401,
  },
];
