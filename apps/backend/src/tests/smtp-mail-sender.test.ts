import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { createMemoryDataStore } from "@decivino/dev-server/memory-store/memory-data-store";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { expect, it, onTestFinished, vi } from "vitest";
import { createSmtpMailSender } from "../adapters/smtp-mail-sender";
import { getOutcome, repeatRequest } from "./support/results";
import { createTestBackend } from "./support/test-backend";

const email = "anna@example.com";

async function createSmtpBackend(serverOptions: SMTPServerOptions, host = "127.0.0.1") {
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _, callback) =>
      callback(null, { user: `${username}:${password}` }),
    ...serverOptions,
  });
  smtpServer.on("error", () => undefined);
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const url = `smtp://decivino:p%40ss@${host}:${(listener.address() as AddressInfo).port}`;
  const mailSender = createSmtpMailSender({
    url,
    from: "Decivino <mail@decivino.example>",
  });
  onTestFinished(mailSender.close);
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

it.for([
  [550, `5.1.1 <${email}>: User unknown in relay recipient table`, "email_undeliverable"],
  [550, "No such user", "email_undeliverable"],
  [450, `4.1.2 <${email}>: Domain not found`, "email_undeliverable"],
  [550, "5.7.1 Unable to relay", "mail_unavailable"],
  [550, "relay not permitted", "mail_unavailable"],
  [550, "Sender verify failed", "mail_unavailable"],
  [452, `<${email}> is over quota`, "mail_unavailable"],
] as const)(
  "answers the refusal %i %s with %s, and logs no address",
  async ([responseCode, reply, expectedOutcome]) => {
    const { guest, logLines } = await createSmtpBackend({
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error(reply), { responseCode })),
    });

    expect(await getOutcome(guest.auth.requestCode({ email }))).toBe(expectedOutcome);
    expect(logLines.filter((line) => line.includes('"level":50'))).toEqual(
      expectedOutcome === "mail_unavailable"
        ? [expect.stringContaining(reply.replace(email, "[email]"))]
        : [],
    );
    expect(logLines.join()).not.toContain(email);
  },
);

it("ends a mail job without an alert when the mailbox is unknown", async () => {
  const backend = await createSmtpBackend({
    onRcptTo: (_address, _session, callback) => callback(new Error("No such user")),
  });
  const { id: venueId } = await backend.createVenue();
  const claim = await (
    await backend.createMember()
  ).claims.createClaim({ venueId, message: "Mine." });
  await (await backend.createAdmin()).admin.approveClaim(claim.id);

  await backend.runDueJobs();

  expect(backend.logLines.join()).toContain("job has no deliverable recipient");
  expect(backend.logLines.join()).not.toContain("job failed");
});

it("sends 60 codes at once through a server that allows 10 connections", async () => {
  const { guest } = await createSmtpBackend({ maxClients: 10 });

  expect(
    await repeatRequest(60, (index) => guest.auth.requestCode({ email: `${index}${email}` })),
  ).toEqual({ ok: 60 });
});

it("sends neither the password nor the code to a remote host without STARTTLS", async () => {
  const onAuth = vi.fn();
  // The unspecified address reaches the local server, but is not a loopback address.
  const { guest, logLines } = await createSmtpBackend({ onAuth }, "0.0.0.0");

  expect(await getOutcome(guest.auth.requestCode({ email }))).toBe("mail_unavailable");
  expect(logLines.join()).toContain('"code":"ETLS"');
  expect(onAuth).not.toHaveBeenCalled();
});
