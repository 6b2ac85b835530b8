import { createTransport } from "nodemailer";
import type { MailSender } from "../dependencies";

/** Below the app's 10 s request timeout, so that a sign-in request can report the failure. */
const DEFAULT_TIMEOUT_MS = 6000;

type SmtpOptions = { url: string; from: string; timeoutMs?: number };

export function createSmtpMailSender({
  url,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpOptions): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    // The transport's timeouts close a stalled socket, but each covers only one protocol step.
    send: (message) =>
      new Promise((resolve, reject) => {
        const timeoutError = new Error(`SMTP delivery exceeded the timeout of ${timeoutMs} ms`);
        const timer = setTimeout(reject, timeoutMs, timeoutError);
        transport
          .sendMail({ ...message, from })
          .finally(() => clearTimeout(timer))
          .then(() => resolve(), reject);
      }),
  };
}
