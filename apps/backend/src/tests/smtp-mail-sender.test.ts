import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { expect, it, onTestFinished } from "vitest";
import { createSmtpMailSender } from "../adapters/smtp-mail-sender";
import { getOutcome } from "./support/results";
import { createTestBackend } from "./support/test-backend";

const email = "anna@example.com";

async function createSmtpBackend(serverOptions: SMTPServerOptions, timeoutMs?: number) {
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _, callback) =>
      callback(null, { user: `${username}:${password}` }),
    ...serverOptions,
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const url = `smtp://decivino:p%40ss@127.0.0.1:${(listener.address() as AddressInfo).port}`;
  const mailSender = createSmtpMailSender({
    url,
    from: "Decivino <mail@decivino.example>",
    timeoutMs,
  });
  return createTestBackend(createMemoryDataStore(), { mailSender });
}

function decodeQuotedPrintable(text: string) {
  const octets = text
    .replaceAll("=\r\n", "")
    .replace(/=([\dA-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(octets, "latin1").toString();
}

it.for([
  ["cs", "Váš ověřovací kód"],
  ["pl", "Twój kod weryfikacyjny"],
  ["en", "Your verification code"],
] as const)(
  "delivers a working code in %s as text and HTML",
  async ([language, expectedHeading]) => {
    const deliveries: { session: unknown; message: string }[] = [];
    const { guest } = await createSmtpBackend({
      async onData(stream, { user, envelope }, callback) {
        deliveries.push({
          session: { user, envelope },
          message: decodeQuotedPrintable(await readText(stream)),
        });
        callback();
      },
    });

    await guest.auth.requestCode({ email, language });

    const [{ session, message }] = deliveries;
    const [textPart, htmlPart] = message.split("Content-Type: text/html");
    const code = /^\d{6}$/m.exec(textPart)![0];
    expect(session).toMatchObject({
      user: "decivino:p@ss",
      envelope: { mailFrom: { address: "mail@decivino.example" }, rcptTo: [{ address: email }] },
    });
    expect(textPart).toContain(expectedHeading);
    expect(htmlPart).toMatch(
      new RegExp(`<html lang="${language}">.*>${expectedHeading}</h1>.*>${code}</p>`),
    );
    expect((await guest.auth.verifyCode({ email, code })).user).toMatchObject({ email, language });
  },
);

it("answers mail_unavailable when the server refuses the recipient, and logs no address", async () => {
  const { guest, logLines } = await createSmtpBackend({
    onRcptTo: ({ address }, _, callback) => callback(new Error(`<${address}> is over quota`)),
  });

  await expect(guest.auth.requestCode({ email })).rejects.toMatchObject({
    status: 503,
    code: "mail_unavailable",
  });
  expect(logLines.join()).toContain("<[email]> is over quota");
  expect(logLines.join()).not.toContain(email);
});

it("answers mail_unavailable when the server never answers", async () => {
  const { guest } = await createSmtpBackend({ onConnect: () => undefined }, 50);

  expect(await getOutcome(guest.auth.requestCode({ email }))).toBe("mail_unavailable");
});
