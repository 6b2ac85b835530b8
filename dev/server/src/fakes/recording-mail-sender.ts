import type { MailMessage, MailSender } from "@decivino/backend/dependencies";
import { SIGN_IN_CODE_LENGTH } from "@decivino/validators";

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`, "m");

export type RecordedMail = MailMessage & { signInCode: string | null; sentAt: string };

export type RecordingMailSender = MailSender & {
  /** Oldest first. */
  messages: RecordedMail[];
  findLatestSignInCode: (email: string) => string | null;
};

/** Records each message instead of sending it, and passes it to `onSend`. */
export function createRecordingMailSender(
  onSend?: (mail: RecordedMail) => void,
): RecordingMailSender {
  const messages: RecordedMail[] = [];
  return {
    messages,
    findLatestSignInCode: (email) =>
      messages.findLast(({ to, signInCode }) => to === email && signInCode)?.signInCode ?? null,
    send(message) {
      const signInCode = SIGN_IN_CODE_PATTERN.exec(message.text)?.[0] ?? null;
      const mail = { ...message, signInCode, sentAt: new Date().toISOString() };
      messages.push(mail);
      onSend?.(mail);
      return Promise.resolve();
    },
  };
}
