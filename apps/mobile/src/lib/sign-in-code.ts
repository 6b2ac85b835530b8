import { SIGN_IN_CODE_LENGTH } from "@decivino/validators";

const CODE_PATTERN = new RegExp(`\\b\\d(?:[\\s-]?\\d){${SIGN_IN_CODE_LENGTH - 1}}\\b`);

/** Returns the code's digits from typed or pasted text, such as `123 456` or a line of the e-mail. */
export function extractSignInCode(text: string): string {
  const codeText = CODE_PATTERN.exec(text)?.[0] ?? text;
  return codeText.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
