import { extractSignInCode } from "@/lib/sign-in-code";

it.each([
  ["04", "04"],
  ["042917", "042917"],
  [" 042 917\n", "042917"],
  ["042\u00a0917", "042917"],
  ["042-917", "042917"],
  ["0429175", "042917"],
  ["Valid for 10 minutes: 042917.", "042917"],
  ["no digits", ""],
])("reads %j as the sign-in code %j", (text, expectedCode) => {
  expect(extractSignInCode(text)).toBe(expectedCode);
});
