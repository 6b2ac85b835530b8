import { createTransport, type NodemailerError } from "nodemailer";
import type { MailMessage, MailSender } from "../dependencies";
import { RequestError } from "../errors";
import { waitUntilSettled } from "../promise-timeout";

/** Below the app's 10 s request timeout, so that a sign-in request can report a failure. */
const REQUEST_TIMEOUT_MS = 6000;
/** Below the job expiry, so that a slow delivery fails before its job is handed out again. */
const JOB_TIMEOUT_MS = 20_000;
const LATE_DELIVERY_TIMEOUT_MS = 60_000;

/** The short idle timeout discards connections that a gateway could drop silently. */
const POOL_OPTIONS = { pool: true, maxConnections: 5, idleTimeout: 10_000 } as const;

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/** Replies to `RCPT TO`: an unknown mailbox or domain (RFC 3463), or a malformed address. */
const BAD_RECIPIENT_PATTERN = /^(501|55[0136]|\d{3}[ -][45]\.1\.[123])\b/;
/** The same reply codes also refuse the sender, which only the deployer can correct. */
const BAD_SENDER_PATTERN = /[ -](5\.7\.\d+|sender|relay(ing)? (not|denied|access))(?!\S)/i;

type SmtpMailSender = MailSender & {
  /** Resolves once the deliveries in progress have ended. */
  close: () => Promise<void>;
};

function isRecipientRefusal({ command, response = "" }: NodemailerError): boolean {
  return (
    command === "RCPT TO" &&
    BAD_RECIPIENT_PATTERN.test(response) &&
    !BAD_SENDER_PATTERN.test(response)
  );
}

export function createSmtpMailSender({ url, from }: { url: string; from: string }): SmtpMailSender {
  const requireTLS = !LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
  const transport = createTransport({ ...POOL_OPTIONS, url, requireTLS });
  const deliveries = new Set<Promise<unknown>>();
  /** Identifies the messages that the server has received in full but has not answered. */
  const unansweredSignals = new Set<AbortSignal | undefined>();
  let lastAcceptanceTime = 0;

  transport.use("stream", ({ message, data }, callback) => {
    message.processFunc((stream) => stream.once("end", () => unansweredSignals.add(data.signal)));
    callback();
  });

  async function deliverMessage(
    message: MailMessage,
    timeoutMs: number,
    abortController = new AbortController(),
  ): Promise<void> {
    const { signal } = abortController;
    const delivery = transport.sendMail({ ...message, from, signal });
    deliveries.add(delivery);
    try {
      if (!(await waitUntilSettled(delivery, timeoutMs))) {
        abortController.abort(new Error(`SMTP delivery exceeded the timeout of ${timeoutMs} ms`));
      }
      await delivery;
      lastAcceptanceTime = performance.now();
    } catch (error) {
      if (!isRecipientRefusal(error as NodemailerError)) throw error;
      throw new RequestError("email_undeliverable", "the mail server refused the recipient");
    } finally {
      deliveries.delete(delivery);
      unansweredSignals.delete(signal);
    }
  }

  return {
    async send(message, onLateFailure) {
      if (!onLateFailure) return deliverMessage(message, JOB_TIMEOUT_MS);

      const startTime = performance.now();
      const abortController = new AbortController();
      const delivery = deliverMessage(message, LATE_DELIVERY_TIMEOUT_MS, abortController);
      if (await waitUntilSettled(delivery, REQUEST_TIMEOUT_MS)) return delivery;

      const isServerReceiving = unansweredSignals.size > 0 || lastAcceptanceTime > startTime;
      if (isServerReceiving) return void delivery.catch(onLateFailure);
      // The server has not received this message, so it cannot arrive after the failure.
      abortController.abort(new Error(`SMTP received no message in ${REQUEST_TIMEOUT_MS} ms`));
      return delivery;
    },

    async close() {
      await Promise.allSettled(deliveries);
      transport.close();
    },
  };
}
